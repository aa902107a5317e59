import type { ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { Avatar, Badge, ListRow, RowGroup, type BadgeProps } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

type Attendance = Schemas['AttendanceResponse'];

function getBadge({ joinedAt, leftAt, minutes, isRemoved }: Attendance): BadgeProps {
  if (isRemoved) {
    return { label: 'Removed', tone: 'danger' };
  }
  if (!joinedAt) {
    return { label: 'Absent', tone: 'danger' };
  }
  return leftAt ? { label: `${minutes} min` } : { label: 'In class', tone: 'success' };
}

/** `controls` replaces the status badge. */
export function AttendanceRow({
  attendance,
  controls,
}: {
  attendance: Attendance;
  controls?: ReactNode;
}) {
  const { formatTime } = useFormatters();
  const { name, joinedAt, leftAt, minutes, isRemoved } = attendance;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(
          joinedAt && `Joined ${formatTime(joinedAt)}`,
          leftAt && `left ${formatTime(leftAt)}`,
          joinedAt && (!leftAt || isRemoved) && `${minutes} min`,
        )}
        trailing={controls ?? <Badge {...getBadge(attendance)} />}
      />
    </RowGroup>
  );
}
