import { useState } from 'react';
import type { Schemas } from '../../../../api/types';
import { AnswerKey, ChipBar, Notice, QuestionCard } from '../../../../components';
import { RegradeSection } from '../../../Analysis/components/RegradeSection';

type Copy = Schemas['DoubtedQuestion'];

function hasDifferentWordings(copies: Copy[]): boolean {
  const wordings = copies.map(({ question }) =>
    JSON.stringify([question.text, question.imageUrl, question.options]),
  );
  return new Set(wordings).size > 1;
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
