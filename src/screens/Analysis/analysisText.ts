/** Statistics in teachers' words. docs/analysis-and-doubts.md lists the thresholds. */
import type { Schemas } from '../../api/types';
import type { BadgeProps } from '../../components';
import { getOptionLetter } from '../../utils/text';

type Question = Schemas['StaffQuestion'];
type QuestionAnalysis = Schemas['QuestionAnalysis'];

const HARD_FACILITY = 0.3;
const EASY_FACILITY = 0.7;
const CLEAR_DISCRIMINATION = 0.2;
const RELIABLE_ALPHA = 0.8;
const FAIR_ALPHA = 0.6;

const ADJUSTMENT_LABELS: Record<Schemas['Adjustment'], string> = {
  full_marks: 'Full marks for all',
  dropped: 'Dropped',
};

/** "A, C" for options, in the exam's order, or the number itself. */
export function formatValues(question: Question, values: readonly string[]): string {
  if (question.type === 'numeric') {
    return values.join(' or ');
  }
  return question.options
    .flatMap((option, index) => (values.includes(option.id) ? getOptionLetter(index) : []))
    .join(', ');
}

export function formatCoefficient(value: number | null): string {
  return value === null ? '–' : value.toFixed(2).replace('-', '−');
}

export function getDifficultyBadge({ question, facility }: QuestionAnalysis): BadgeProps {
  if (question.adjustment) {
    return { label: ADJUSTMENT_LABELS[question.adjustment], tone: 'info' };
  }
  if (facility === null) {
    return { label: 'No answers yet' };
  }
  if (facility < HARD_FACILITY) {
    return { label: 'Hard', tone: 'danger' };
  }
  return facility > EASY_FACILITY ? { label: 'Easy', tone: 'success' } : { label: 'Medium' };
}

/** Returns why the teacher should look at the question, if there is a reason. */
export function getKeyWarning({
  question,
  suspectedKey,
  discrimination,
}: QuestionAnalysis): string | undefined {
  if (suspectedKey) {
    const verb = question.type === 'numeric' ? 'answered' : 'chose';
    return `Strong students ${verb} ${formatValues(question, suspectedKey)}: check the key`;
  }
  if (discrimination !== null && discrimination <= -CLEAR_DISCRIMINATION) {
    return 'Weaker students did better: check the question';
  }
}

export function describeDiscrimination(discrimination: number | null): string {
  if (discrimination === null) {
    return 'Marks don’t differ enough to compare students';
  }
  if (discrimination <= -CLEAR_DISCRIMINATION) {
    return 'Weaker students did better than strong ones';
  }
  return discrimination >= CLEAR_DISCRIMINATION
    ? 'Tells strong and weak students apart'
    : 'Strong and weak students did about the same';
}

export function describeReliability(alpha: number | null): { badge: BadgeProps; message: string } {
  if (alpha === null) {
    return {
      badge: { label: 'Can’t tell' },
      message: 'This needs at least two questions and two different scores.',
    };
  }
  if (alpha >= RELIABLE_ALPHA) {
    return {
      badge: { label: 'High', tone: 'success' },
      message: 'A similar paper would rank these students in much the same order.',
    };
  }
  return alpha >= FAIR_ALPHA
    ? {
        badge: { label: 'Fair', tone: 'warning' },
        message: 'Trust large gaps between students, but not small ones.',
      }
    : {
        badge: { label: 'Low', tone: 'danger' },
        message: 'A similar paper could rank these students quite differently.',
      };
}

function formatKey(question: Question, correct: string[], tolerance: string | null): string {
  return formatValues(question, correct) + (tolerance === null ? '' : ` ± ${tolerance}`);
}

export function describeRegrade(question: Question, regrade: Schemas['RegradeResponse']): string {
  if (regrade.adjustment) {
    return ADJUSTMENT_LABELS[regrade.adjustment];
  }
  const key = formatKey(question, regrade.correct, regrade.tolerance);
  const previousKey = formatKey(question, regrade.previousCorrect, regrade.previousTolerance);
  return regrade.previousAdjustment
    ? `Marked by the key ${key} again`
    : `Key changed from ${previousKey} to ${key}`;
}
