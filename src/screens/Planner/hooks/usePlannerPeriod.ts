import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import { useMemo } from 'react';
import { usePlannedExams } from '../../../api/planner';
import type { Schemas } from '../../../api/types';
import { useAppServices } from '../../../context/AppContext';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Period } from '../periods';

const DEFAULT_OPENING_TIME = '10:00';
const DEFAULT_WINDOW_HOURS = 3;
const TIME_STEP_MS = 15 * 60_000;

export type DatedExam = Schemas['PlannedExam'] & { opensOn: string };

/** The exams of one month or semester, and the action that adds one. */
export function usePlannerPeriod({ startsOn, endsOn }: Period, batchId?: string) {
  const navigation = useNavigation();
  const { clock } = useAppServices();
  const { getDayKey, parseLocalTime } = useFormatters();
  const query = usePlannedExams({ startsOn, endsOn, batchId });

  const allExams = useMemo<DatedExam[]>(
    () => (query.data ?? []).map(exam => ({ ...exam, opensOn: getDayKey(exam.opensAt) })),
    [getDayKey, query.data],
  );

  /** Opens the builder on `dayKey`, or at the next quarter hour if its default time has passed. */
  function createExam(dayKey: string) {
    const defaultOpeningMs = parseLocalTime(dayKey, DEFAULT_OPENING_TIME).getTime();
    const nextStepMs = Math.ceil(clock.getNow() / TIME_STEP_MS) * TIME_STEP_MS;
    const opensAt = new Date(Math.max(defaultOpeningMs, nextStepMs));
    navigation.navigate('ExamBuilder', {
      initialValues: {
        opensAt: opensAt.toISOString(),
        closesAt: addHours(opensAt, DEFAULT_WINDOW_HOURS).toISOString(),
        batchIds: batchId ? [batchId] : [],
      },
    });
  }

  return {
    query,
    /** Includes exams that opened before the period and close in or after it. */
    allExams,
    openingExams: allExams.filter(exam => exam.opensOn >= startsOn),
    createExam,
  };
}
