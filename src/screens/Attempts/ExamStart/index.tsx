import { useAssignedExam, useStartAttempt } from '../../../api/attempts';
import { getErrorMessage } from '../../../api/errorMessages';
import { Header, Notice, QueryView, Screen, ScrollBody } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AttemptHistory } from './components/AttemptHistory';
import { ExamRules } from './components/ExamRules';
import { ExamStats } from './components/ExamStats';
import { StartButton } from './components/StartButton';

export function ExamStartScreen({ navigation, route }: ScreenProps<'ExamStart'>) {
  const { examId } = route.params;
  const examQuery = useAssignedExam(examId);
  const start = useStartAttempt();

  function startAttempt() {
    start.mutate(
      { examId },
      { onSuccess: attempt => navigation.replace('ExamPlayer', { attemptId: attempt.id }) },
    );
  }

  return (
    <Screen
      header={<Header title={examQuery.data?.title ?? 'Test'} subtitle="Before you start" isDark />}
      footer={
        examQuery.data && (
          <>
            {start.error && <Notice tone="danger" message={getErrorMessage(start.error)} />}
            <StartButton
              exam={examQuery.data}
              label="Start test"
              isBusy={start.isPending}
              onPress={startAttempt}
            />
          </>
        )
      }
    >
      <ScrollBody onRefresh={examQuery.refetch}>
        <QueryView query={examQuery} skeleton="rows">
          {exam => (
            <>
              <ExamStats exam={exam} />
              <ExamRules exam={exam} />
              <AttemptHistory exam={exam} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
