import { useState } from 'react';
import type { Schemas } from '../../../../api/types';
import {
  Card,
  ChipBar,
  Column,
  Notice,
  OptionRow,
  QuestionCard,
  StatRow,
} from '../../../../components';
import { formatValues } from '../../../Analysis/analysisText';
import { RegradeSection } from '../../../Analysis/components/RegradeSection';

type Copy = Schemas['DoubtedQuestion'];

function hasDifferentWordings(copies: Copy[]): boolean {
  const wordings = copies.map(({ question }) =>
    JSON.stringify([question.text, question.imageUrl, question.options]),
  );
  return new Set(wordings).size > 1;
}

function AnswerKey({ question }: { question: Schemas['StaffQuestion'] }) {
  if (question.type === 'numeric') {
    return (
      <Card padding="md">
        <StatRow stats={[{ label: 'Key', value: formatValues(question, question.correct) }]} />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      {question.options.map((option, index) => {
        const isKey = question.correct.includes(option.id);
        return (
          <OptionRow
            key={option.id}
            {...{ option, index }}
            isMultiple={question.type === 'multi'}
            appearance={isKey ? 'correct' : 'plain'}
            note={isKey ? 'Key' : undefined}
          />
        );
      })}
    </Column>
  );
}

/** The question with its key. Each exam has its own copy, which is regraded separately. */
export function DoubtedQuestion({ copies }: { copies: Copy[] }) {
  const [examId, setExamId] = useState<string>();
  const copy = copies.find(candidate => candidate.examId === examId) ?? copies[0];
  if (!copy) {
    return null;
  }
  return (
    <>
      {copies.length > 1 && (
        <ChipBar
          choices={copies.map(item => ({ value: item.examId, label: item.examTitle }))}
          value={copy.examId}
          onChange={setExamId}
        />
      )}
      {hasDifferentWordings(copies) && (
        <Notice message="This question was edited between these tests. One answer goes to the students of all of them." />
      )}
      <QuestionCard question={copy.question} />
      <AnswerKey question={copy.question} />
      <RegradeSection {...copy} />
    </>
  );
}
