import { useState } from 'react';
import { useAssignedExam, useStartAttempt } from '../../../api/attempts';
import { getErrorMessage } from '../../../api/errorMessages';
import { Header, Notice, QueryView, Screen, ScrollBody } from '../../../components';
import { usePlatform } from '../../../context/AppContext';
import type { ScreenProps } from '../../../navigation/types';
import { AttemptHistory } from './components/AttemptHistory';
import { ExamRules } from './components/ExamRules';
import { ExamStats } from './components/ExamStats';
import { IdentityCheck } from './components/IdentityCheck';
import { ProctoringDisclosure } from './components/ProctoringDisclosure';
import { StartButton } from './components/StartButton';

export function ExamStartScreen({ navigation, route }: ScreenProps<'ExamStart'>) {
  const { examId } = route.params;
  const { proctoring } = usePlatform();
  const examQuery = useAssignedExam(examId);
  const startMutation = useStartAttempt();
  const [isCheckingIdentity, setIsCheckingIdentity] = useState(false);
  const isProctored = examQuery.data?.proctored;

  const openPlayer = (attemptId: string) => navigation.replace('ExamPlayer', { attemptId });
  const startAttempt = () =>
    startMutation.mutate({ examId }, { onSuccess: ({ id }) => openPlayer(id) });

  async function openIdentityCheck() {
    if ((await proctoring.getCameraPermission()) === 'requestable') {
      await proctoring.requestCameraPermission();
    }
    setIsCheckingIdentity(true);
  }

  if (examQuery.data && isCheckingIdentity) {
    return (
      <IdentityCheck
        exam={examQuery.data}
        onStarted={openPlayer}
        onBack={() => setIsCheckingIdentity(false)}
      />
    );
  }
  return (
    <Screen
      header={
        <Header
          title={examQuery.data?.title ?? 'Test'}
          subtitle={isProctored ? 'Step 1 of 2 · Rules' : 'Before you start'}
          isDark
        />
      }
      footer={
        examQuery.data && (
          <>
            {startMutation.error && (
              <Notice tone="danger" message={getErrorMessage(startMutation.error)} />
            )}
            <StartButton
              exam={examQuery.data}
              label={isProctored ? 'Agree and continue' : 'Start test'}
              isBusy={startMutation.isPending}
              onPress={isProctored ? openIdentityCheck : startAttempt}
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
              {exam.proctored && <ProctoringDisclosure />}
              <ExamRules exam={exam} />
              <AttemptHistory exam={exam} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
