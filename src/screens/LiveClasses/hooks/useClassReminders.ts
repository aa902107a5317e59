import { useMemo } from 'react';
import { LIVE_CLASSES_KEY, useLiveClasses } from '../../../api/liveClasses';
import { useSession } from '../../../context/MemberContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTakingExam } from '../../../hooks/useIsTakingExam';
import { useReminders } from '../../../hooks/useReminders';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useJitteredInvalidation } from '../../Notifications/hooks/useJitteredInvalidation';

const REMINDER_LEAD_MS = 10 * 60_000;

/** Schedules a reminder before each class that the member attends or teaches. */
export function useClassReminders(): void {
  const { id: memberId, role } = useSession().member;
  const isTakingExam = useIsTakingExam();
  const { data } = useLiveClasses({ view: 'upcoming' }, { subscribed: !isTakingExam });
  const { formatTime } = useFormatters();
  const invalidateWithJitter = useJitteredInvalidation();

  const reminders = useMemo(
    () =>
      data?.items
        .filter(({ status }) => status === 'scheduled')
        .filter(({ teacherId }) => role === 'student' || teacherId === memberId)
        .map(({ id, title, startsAt }) => ({
          targetId: id,
          title: `Live class soon: ${title}`,
          body: `It starts at ${formatTime(startsAt)}.`,
          showAt: Date.parse(startsAt) - REMINDER_LEAD_MS,
        })),
    [data, formatTime, memberId, role],
  );

  useReminders('class_starting', reminders);
  useSocketEvent('class:changed', () => invalidateWithJitter(LIVE_CLASSES_KEY));
}
