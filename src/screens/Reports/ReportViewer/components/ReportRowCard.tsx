import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { AppText, Card, Column, Icon, Row } from '../../../../components';
import { spacing } from '../../../../theme';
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
  return (
    <Card gap="sm" padding="md" onPress={() => navigation.navigate('MemberDetail', { memberId })}>
      <Row>
        <AppText variant="strong" numberOfLines={2} isFlexible>
          {titleColumn && formatValue(titleColumn.type, cells[titleColumn.key])}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Row>
      {otherColumns.length > 0 && (
        <Row align="flex-start" canWrap>
          {otherColumns.map(({ key, label, type }) => (
            <Column key={key} gap="none" style={styles.cell}>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="label" isTabular={type === 'money'}>
                {formatValue(type, cells[key])}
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
