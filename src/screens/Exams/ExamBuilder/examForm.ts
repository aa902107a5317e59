import * as v from 'valibot';
import type { Schemas } from '../../../api/types';
import { useAppServices } from '../../../context/AppContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireDecimal, requireInteger, requireText } from '../../../utils/formSchemas';

const MINUTE_MS = 60_000;
const DEFAULT_WINDOW_MS = 24 * 60 * MINUTE_MS;

// An empty field keeps each question's own value.
const overrideSchema = v.pipe(
  v.string(),
  v.transform(text => text.trim() || null),
  v.nullable(requireDecimal('Enter a number, or leave it empty.')),
);

export const paperSchema = v.object({
  questionIds: v.pipe(v.array(v.string()), v.nonEmpty('Add at least one question.')),
  shuffleQuestions: v.boolean(),
  shuffleOptions: v.boolean(),
  marksOverride: overrideSchema,
  negativeOverride: overrideSchema,
  partialOverride: v.nullable(v.boolean()),
});

const schema = v.object({
  ...paperSchema.entries,
  title: requireText('Give the test a title.'),
  kind: v.picklist(['exam', 'practice']),
  batchIds: v.pipe(v.array(v.string()), v.nonEmpty('Choose at least one batch.')),
  opensAt: v.string(),
  closesAt: v.string(),
  durationMin: requireInteger('Enter the minutes.'),
  proctored: v.boolean(),
  maxAttempts: requireInteger('Enter a number.'),
  alertLeadMin: requireInteger('Enter the minutes.'),
});

export function useExamForm(exam: Partial<Schemas['ExamResponse']>) {
  const { clock } = useAppServices();
  const currentMinute = Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS;
  const opensAt = exam.opensAt ?? new Date(currentMinute).toISOString();
  return useAppForm(schema, {
    title: exam.title ?? '',
    kind: exam.kind ?? 'exam',
    batchIds: exam.batchIds ?? [],
    opensAt,
    closesAt: exam.closesAt ?? new Date(Date.parse(opensAt) + DEFAULT_WINDOW_MS).toISOString(),
    durationMin: String(exam.durationMin ?? 60),
    questionIds: exam.questionIds ?? [],
    shuffleQuestions: exam.shuffleQuestions ?? true,
    shuffleOptions: exam.shuffleOptions ?? true,
    marksOverride: String(exam.marksOverride ?? ''),
    negativeOverride: String(exam.negativeOverride ?? ''),
    partialOverride: exam.partialOverride ?? null,
    proctored: exam.proctored ?? false,
    maxAttempts: String(exam.maxAttempts ?? 1),
    alertLeadMin: String(exam.alertLeadMin ?? 60),
  });
}

export type ExamFormControl = ReturnType<typeof useExamForm>['control'];
