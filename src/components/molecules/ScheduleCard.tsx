import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { capitalizeFirst, preventUnitBreaks } from '../../utils/text';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Column, Divider, Row } from '../atoms/Layout';

interface Props {
  badges: ReactNode;
  title: string;
  windowText: string;
  details: string;
  onPress?(): unknown;
}

/** An exam or a live class in a list. */
export function ScheduleCard({ badges, title, windowText, details, onPress }: Props) {
  return (
    <Card onPress={onPress}>
      {badges}
      <Column gap="xxs">
        <AppText variant="heading">{title}</AppText>
        <AppText color="textSecondary">{preventUnitBreaks(capitalizeFirst(windowText))}</AppText>
      </Column>
      <Divider />
      <Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={2} isFlexible>
          {details}
        </AppText>
        {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
      </Row>
    </Card>
  );
}
