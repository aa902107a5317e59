import type { PropsWithChildren } from 'react';
import { AppText, Avatar, Badge, Card, Column, Row, type BadgeProps } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Tone } from '../../../theme';
import { capitalizeFirst } from '../../../utils/text';

interface Props {
  authorName: string;
  sentAt: string;
  tone?: Tone;
  badge?: BadgeProps;
}

/** The frame of a doubt or an answer: its author and time above its content. */
export function MessageCard({
  authorName,
  sentAt,
  tone,
  badge,
  children,
}: PropsWithChildren<Props>) {
  const { formatDateTime } = useFormatters();
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={authorName} tone={tone} />
        <Column gap="none" isFlexible>
          <Row>
            <AppText variant="strong" numberOfLines={1} isFlexible>
              {authorName}
            </AppText>
            {badge && <Badge {...badge} />}
          </Row>
          <AppText variant="caption" color="textSecondary">
            {capitalizeFirst(formatDateTime(sentAt))}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
