import { matchQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getResultKey, useAttemptSession } from '../../../api/attempts';
import { Header, QueryPlaceholder, Screen, ScrollBody } from '../../../components';
import { useStore } from '../../../hooks/useStore';
import type { AttemptSession } from '../../../modules/answerQueue/AttemptSession';
import type { ScreenProps } from '../../../navigation/types';
import { hasErrorCode } from '../../../services/errors';
import { AnsweringView } from './components/AnsweringView';
import { LockedView } from './components/LockedView';
import { OTHER_DEVICE_CODE, OtherDeviceView } from './components/OtherDeviceView';
import { ProctoredView } from './components/ProctoredView';
import { SubmittingView } from './components/SubmittingView';

interface PlayerProps extends Pick<ScreenProps<'ExamPlayer'>, 'navigation'> {
  session: AttemptSession;
}

function Player({ session, navigation }: PlayerProps) {
  const queryClient = useQueryClient();
  const state = useStore(session.store);
  const { phase } = session;

  useEffect(() => {
    if (phase === 'graded') {
      queryClient.invalidateQueries({
        // The submit's response has just cached this result.
        predicate: query => !matchQuery({ queryKey: getResultKey(session.id) }, query),
        refetchType: 'none',
      });
      navigation.replace('Result', { attemptId: session.id });
    }
  }, [phase, navigation, queryClient, session]);

  if (hasErrorCode(state.sendError, OTHER_DEVICE_CODE)) {
    return <OtherDeviceView onRetry={() => session.synchronizeState()} />;
  }
  const PhaseView = {
    answering: session.paper.exam.proctored ? ProctoredView : AnsweringView,
    locked: LockedView,
    submitting: SubmittingView,
    graded: SubmittingView,
  }[phase];
  return <PhaseView session={session} state={state} />;
}

export function ExamPlayerScreen({ navigation, route }: ScreenProps<'ExamPlayer'>) {
  const { data: session, error, refetch } = useAttemptSession(route.params.attemptId);
  if (session) {
    return <Player session={session} navigation={navigation} />;
  }
  if (hasErrorCode(error, OTHER_DEVICE_CODE)) {
    return <OtherDeviceView onRetry={refetch} />;
  }
  return (
    <Screen header={<Header title="Opening your test" isDark />}>
      <ScrollBody>
        <QueryPlaceholder error={error} onRetry={refetch} skeleton="rows" />
      </ScrollBody>
    </Screen>
  );
}
