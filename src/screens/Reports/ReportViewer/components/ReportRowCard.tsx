import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { AppText, Card, Column, Icon, Row } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatPhoneNumber } from '../../../../utils/phoneNumbers';
import { useValueFormatter } from '../useValueFormatter';

interface Props {
  row: Schemas['ReportRow'];
  /** The first column is the card's title. */
  columns: Schemas['ReportColumnResponse'][];
}

export function ReportRowCard({
  row: { memberId, cells },
  columns: [titleColumn, ...otherColumns],
}: Props) {
  const navigation = useNavigation();
  const formatValue = useValueFormatter();

  function formatCell({ key, type }: Schemas['ReportColumnResponse']): string {
    const text = formatValue(type, cells[key]);
    return key === 'phone' ? formatPhoneNumber(text) : text;
  }

  return (
    <Card gap="sm" padding="md" onPress={() => navigation.navigate('MemberDetail', { memberId })}>
      <Row>
        <AppText variant="strong" numberOfLines={2} isFlexible>
          {titleColumn && formatCell(titleColumn)}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Row>
      {otherColumns.length > 0 && (
        <Row align="flex-start" canWrap>
          {otherColumns.map(column => (
            <Column key={column.key} gap="none" style={styles.cell}>
              <AppText variant="caption" color="textSecondary">
                {column.label}
              </AppText>
              <AppText variant="label" isTabular={column.type === 'money'}>
                {formatCell(column)}
              </AppText>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '31%', maxWidth: '100%', paddingRight: spacing.xs },
});
