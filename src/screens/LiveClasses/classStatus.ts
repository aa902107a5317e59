import type { LiveClass } from '../../api/liveClasses';
import type { BadgeProps } from '../../components';
import { formatTimeSpan } from '../../utils/text';

export const LIVE_BADGE: BadgeProps = { label: 'LIVE', tone: 'live' };

/** True for a class that has ended, or whose time has passed without a start. */
export function isPastClass({ status, endsAt }: LiveClass, now: number): boolean {
  return status === 'ended' || (status === 'scheduled' && Date.parse(endsAt) <= now);
}

export function getStatusBadge(liveClass: LiveClass, now: number): BadgeProps {
  if (liveClass.status === 'live') {
    return LIVE_BADGE;
  }
  if (isPastClass(liveClass, now)) {
    return { label: liveClass.status === 'ended' ? 'Ended' : 'Not held' };
  }
  const remainingMs = Date.parse(liveClass.startsAt) - now;
  return remainingMs > 0
    ? { label: `In ${formatTimeSpan(remainingMs)}` }
    : { label: 'Due now', tone: 'accent' };
}

export function getOwnAttendanceBadge({ ownAttendance }: LiveClass): BadgeProps | undefined {
  if (!ownAttendance) {
    return undefined;
  }
  return ownAttendance.joinedAt
    ? { label: `Attended ${ownAttendance.minutes} min`, tone: 'success' }
    : { label: 'Missed', tone: 'danger' };
}

export function getEntryLabel(liveClass: LiveClass, memberId: string): string {
  if (liveClass.status === 'scheduled') {
    return 'Start';
  }
  return liveClass.teacherId === memberId ? 'Rejoin' : 'Join';
}
