import type { Schemas } from '../../../../api/types';
import { AppText, Badge, Card, Column, IconTile, Row } from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import { capitalizeFirst } from '../../../../utils/text';
import { getKindDefinition } from '../../notificationKinds';

interface Props {
  notification: Schemas['NotificationResponse'];
  onPress(): void;
}

export function NotificationCard({ notification, onPress }: Props) {
  const { kind, title, body, isRead, createdAt } = notification;
  const { icon, tone } = getKindDefinition(kind);
  const { formatDateTime } = useFormatters();
  return (
    <Card padding="md" borderColor={isRead ? 'border' : 'accent'} onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={isRead ? 'neutral' : tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText color="textSecondary">{body}</AppText>
          <Row>
            <AppText variant="caption" color="textSecondary" isFlexible>
              {capitalizeFirst(formatDateTime(createdAt))}
            </AppText>
            {!isRead && <Badge label="New" tone="accent" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
