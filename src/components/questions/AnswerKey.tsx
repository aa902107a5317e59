import type { Schemas } from '../../api/types';
import { joinDetails } from '../../utils/text';
import { Card } from '../atoms/Card';
import { Column } from '../atoms/Layout';
import { StatRow } from '../molecules/StatRow';
import { OptionRow } from './OptionRow';

const KEY_LABEL = 'Correct answer';

interface Props {
  question: Pick<Schemas['ResultQuestion'], 'type' | 'options' | 'correct'>;
  /** A student's answer, to show against the key. */
  answer?: { label: string; values: string[] };
}

export function AnswerKey({ question, answer }: Props) {
  if (question.type === 'numeric') {
    const answerStats = answer ? [{ label: answer.label, value: answer.values[0] ?? '–' }] : [];
    return (
      <Card>
        <StatRow
          stats={[...answerStats, { label: KEY_LABEL, value: question.correct.join(' or ') }]}
        />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      {question.options.map((option, index) => {
        const isCorrect = question.correct.includes(option.id);
        const isPicked = answer?.values.includes(option.id);
        const incorrectAppearance = isPicked ? 'wrong' : 'plain';
        return (
          <OptionRow
            key={option.id}
            option={option}
            index={index}
            isMultiple={question.type === 'multi'}
            appearance={isCorrect ? 'correct' : incorrectAppearance}
            note={joinDetails(isPicked && answer?.label, isCorrect && KEY_LABEL)}
          />
        );
      })}
    </Column>
  );
}
