import { Avatar, Badge, Row, TitleBlock } from '../../../components';
import { useServerNow } from '../../../hooks/useServerNow';
import { formatMarks, formatTimeSpan, joinDetails } from '../../../utils/text';
import { getStatusBadge, ROW_FILTERS, type MonitorRow } from '../monitorRows';

function describeTiming(row: MonitorRow, now: number): string {
  if (row.score !== null) {
    return `scored ${formatMarks(row.score)}`;
  }
  const clockTime = row.lockedAt ? Date.parse(row.lockedAt) : now;
  return joinDetails(
    row.deadline && `${formatTimeSpan(Date.parse(row.deadline) - clockTime)} left`,
    ROW_FILTERS.Offline(row) &&
      row.lastSeenAt &&
      `last seen ${formatTimeSpan(now - Date.parse(row.lastSeenAt))} ago`,
  );
}

export function StudentStatus({ row, questionCount }: { row: MonitorRow; questionCount: number }) {
  const timing = describeTiming(row, useServerNow());
  const presence = row.isOnline ? 'Has the app open' : 'Not in the app';
  return (
    <Row gap="md">
      <Avatar name={row.name} tone={row.status === 'locked' ? 'danger' : 'neutral'} />
      <TitleBlock
        title={row.name}
        caption={
          row.attemptId ? joinDetails(`${row.answeredCount} of ${questionCount}`, timing) : presence
        }
        numberOfLines={2}
      />
      <Badge {...getStatusBadge(row)} />
    </Row>
  );
}
