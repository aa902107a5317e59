import type { Schemas } from '../../../api/types';
import type { BadgeProps, Choice } from '../../../components';
import { formatSignedMarks } from '../../../utils/text';

type Outcome = Schemas['Outcome'];

export type NumberedQuestion = Schemas['ResultQuestion'] & { number: number };

const OUTCOME_BADGES: Record<Outcome, BadgeProps> = {
  wrong: { label: 'Wrong', tone: 'danger' },
  partial: { label: 'Partial', tone: 'warning' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  correct: { label: 'Correct', tone: 'success' },
  full_marks: { label: 'Full marks for all', tone: 'info' },
  dropped: { label: 'Dropped', tone: 'info' },
};

export function getOutcomeBadge({ outcome, score, marks }: NumberedQuestion): BadgeProps {
  const { label, tone } = OUTCOME_BADGES[outcome];
  const detail = outcome === 'dropped' ? 'not counted' : `${formatSignedMarks(score)} of ${marks}`;
  return { label: `${label} · ${detail}`, tone };
}

/** "All" and each outcome that occurs, with their counts. */
export function createOutcomeChoices(questions: NumberedQuestion[]): Choice<Outcome | undefined>[] {
  const outcomeChoices = Object.entries(OUTCOME_BADGES).flatMap(([outcome, { label }]) => {
    const count = questions.filter(question => question.outcome === outcome).length;
    return count > 0 ? { value: outcome as Outcome, label: `${label} ${count}` } : [];
  });
  return [{ value: undefined, label: `All ${questions.length}` }, ...outcomeChoices];
}
