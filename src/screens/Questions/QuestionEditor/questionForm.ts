import * as v from 'valibot';
import type { Schemas } from '../../../api/types';
import { useAppForm } from '../../../hooks/useAppForm';
import { requireDecimal, requireText } from '../../../utils/formSchemas';
import { generateId } from '../../../utils/ids';

// A null shuffle flag lets the server detect it from the options' text.
const optionSchema = v.object({
  id: v.string(),
  text: v.string(),
  imageUrl: v.nullable(v.string()),
  keepsPosition: v.nullable(v.boolean()),
});

export const toleranceSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d*\.?\d+)?$/, 'Enter a plain number, like 0.05.'),
  v.transform(text => text || null),
);

const schema = v.object({
  subjectId: requireText('Choose a subject.'),
  topic: v.string(),
  type: v.picklist(['single', 'multi', 'numeric']),
  text: v.string(),
  imageUrl: v.nullable(v.string()),
  options: v.array(optionSchema),
  keepsOptionOrder: v.nullable(v.boolean()),
  correct: v.array(v.string()),
  tolerance: toleranceSchema,
  marks: requireDecimal('Enter marks, like 4.'),
  negative: requireDecimal('Enter 0 or more.'),
  partial: v.boolean(),
  explanation: v.string(),
});

/** A new option gets a random id, so that ids do not reveal the order in which they were written. */
export function createOption(
  option: Partial<Schemas['OptionInput']> = {},
): v.InferInput<typeof optionSchema> {
  return { id: generateId().slice(0, 8), text: '', imageUrl: null, keepsPosition: null, ...option };
}

export function useQuestionForm(question: Partial<Schemas['QuestionCreate']>) {
  const options = question.options?.length ? question.options : [{}, {}, {}, {}];
  return useAppForm(schema, {
    subjectId: question.subjectId ?? '',
    topic: question.topic ?? '',
    type: question.type ?? 'single',
    text: question.text ?? '',
    imageUrl: question.imageUrl ?? null,
    options: options.map(option => createOption(option)),
    keepsOptionOrder: question.keepsOptionOrder ?? null,
    correct: question.correct ?? [],
    tolerance: String(question.tolerance ?? ''),
    marks: String(question.marks ?? 4),
    negative: String(question.negative ?? 0),
    partial: question.partial ?? true,
    explanation: question.explanation ?? '',
  });
}

export type QuestionForm = ReturnType<typeof useQuestionForm>;
