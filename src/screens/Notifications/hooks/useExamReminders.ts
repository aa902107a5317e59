import { useMemo } from 'react';
import { useUpcomingExams } from '../../../api/alerts';
import { ASSIGNED_EXAMS_KEY } from '../../../api/attempts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsTakingExam } from '../../../hooks/useIsTakingExam';
import { useReminders } from '../../../hooks/useReminders';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { useJitteredInvalidation } from './useJitteredInvalidation';

/** Schedules a reminder at the alert time of each of the student's upcoming exams. */
export function useExamReminders(): void {
  const { data: exams } = useUpcomingExams({ subscribed: !useIsTakingExam() });
  const { formatPattern, formatTime } = useFormatters();
  const invalidateWithJitter = useJitteredInvalidation();

  const reminders = useMemo(
    () =>
      exams?.map(({ id, title, opensAt, alertLeadMin }) => ({
        targetId: id,
        title: `Upcoming test: ${title}`,
        // The text is written days ahead, so it cannot say "today".
        body: `It opens on ${formatPattern(opensAt, 'EEE d MMM')}, ${formatTime(opensAt)}.`,
        showAt: Date.parse(opensAt) - alertLeadMin * 60_000,
      })),
    [exams, formatPattern, formatTime],
  );

  useReminders('exam_alert', reminders);
  useSocketEvent('exam:changed', () => invalidateWithJitter(ASSIGNED_EXAMS_KEY));
}
