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
};

export function getOutcomeBadge({ outcome, score, marks }: NumberedQuestion): BadgeProps {
  const { label, tone } = OUTCOME_BADGES[outcome];
  return { label: `${label} · ${formatSignedMarks(score)} of ${marks}`, tone };
}

/** "All" and each outcome that occurs, with their counts. */
export function createOutcomeChoices(questions: NumberedQuestion[]): Choice<Outcome | undefined>[] {
  const outcomeChoices = Object.entries(OUTCOME_BADGES).flatMap(([outcome, { label }]) => {
    const count = questions.filter(question => question.outcome === outcome).length;
    return count > 0 ? { value: outcome as Outcome, label: `${label} ${count}` } : [];
  });
  return [{ value: undefined, label: `All ${questions.length}` }, ...outcomeChoices];
}
