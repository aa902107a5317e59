import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useResult } from '../../../api/attempts';
import type { Schemas } from '../../../api/types';
import {
  ChipBar,
  EmptyState,
  Header,
  List,
  QueryPlaceholder,
  Screen,
  StaleDataNotice,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScreenProps } from '../../../navigation/types';
import { useSession } from '../../../context/MemberContext';
import { hasErrorCode } from '../../../services/errors';
import { joinDetails } from '../../../utils/text';
import { LateAnswersNotice } from './components/LateAnswersNotice';
import { QuestionResultCard } from './components/QuestionResultCard';
import { ResultSummary } from './components/ResultSummary';
import { SolutionSheet } from './components/SolutionSheet';
import { createOutcomeChoices, type NumberedQuestion } from './outcomes';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>) {
  const { attemptId } = route.params;
  const { data: result, error, refetch } = useResult(attemptId);
  const isStudent = useSession().member.role === 'student';
  const { formatDate } = useFormatters();
  const [outcome, setOutcome] = useState<Schemas['Outcome']>();
  const [openQuestionId, setOpenQuestionId] = useState(route.params.questionId);
  const questions = (result?.questions ?? []).map((question, index) => ({
    ...question,
    number: index + 1,
  }));
  const openQuestion = questions.find(question => question.id === openQuestionId);
  const loadingState = <QueryPlaceholder error={error} onRetry={refetch} skeleton="detail" />;

  function raiseDoubt({ id, text }: NumberedQuestion) {
    setOpenQuestionId(undefined);
    navigation.navigate('RaiseDoubt', {
      targetId: id,
      attemptId,
      sourceTitle: result?.exam.title ?? '',
      questionText: text,
    });
  }
  const onRaiseDoubt = isStudent ? raiseDoubt : undefined;

  if (isStudent && hasErrorCode(error, 'attempt_not_graded')) {
    return (
      <Screen header={<Header title="Result" />}>
        <EmptyState
          icon={LockOpen}
          title="Your test is open again"
          message="Your teacher gave you more time. Your answers are kept, and the clock is running."
          action={{
            label: 'Resume test',
            onPress: () => navigation.replace('ExamPlayer', { attemptId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title={result?.studentName ?? 'Result'}
          subtitle={result && joinDetails(result.exam.title, formatDate(result.startedAt))}
        />
      }
    >
      <List
        items={questions.filter(question => !outcome || question.outcome === outcome)}
        getKey={question => question.id}
        renderItem={question => (
          <QuestionResultCard
            question={question}
            onOpenSolution={() => setOpenQuestionId(question.id)}
            onRaiseDoubt={onRaiseDoubt}
          />
        )}
        header={
          result && (
            <>
              {error && <StaleDataNotice onRetry={refetch} />}
              <LateAnswersNotice attemptId={attemptId} />
              <ResultSummary result={result} />
              {questions.length > 0 && (
                <ChipBar
                  choices={createOutcomeChoices(questions)}
                  value={outcome}
                  onChange={setOutcome}
                />
              )}
            </>
          )
        }
        placeholder={result ? undefined : loadingState}
        onRefresh={refetch}
      />
      {openQuestion && (
        <SolutionSheet
          question={openQuestion}
          onRaiseDoubt={onRaiseDoubt}
          onClose={() => setOpenQuestionId(undefined)}
        />
      )}
    </Screen>
  );
}
