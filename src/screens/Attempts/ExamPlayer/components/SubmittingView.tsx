import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { ActivityIndicator } from 'react-native';
import { EmptyState, Header, Screen, ScrollBody } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { listAnswers } from '../../../../modules/answerQueue/progress';
import { colors } from '../../../../theme';
import { formatCount } from '../../../../utils/text';
import type { PlayerViewProps } from '../types';

/** Shown from the submit, or from zero on the clock, until the server has graded the attempt. */
export function SubmittingView({ session, state }: PlayerViewProps) {
  const subtitle = state.progress.isSubmitRequested ? 'Finished' : 'Time’s up';
  useAnnouncement(`${subtitle}. Submitting your test.`);
  const pendingCount = listAnswers(state.progress, 'pending').length;
  const waitingMessage =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'answer is', 'answers are')} safe on this phone. Reconnect now: answers only count if they arrive in time.`
      : 'All your answers are saved. Your result will appear when you reconnect.';

  return (
    <Screen header={<Header title={session.paper.exam.title} subtitle={subtitle} isDark />}>
      <ScrollBody>
        {state.sendError === undefined ? (
          <>
            <EmptyState
              icon={CloudUpload}
              title="Submitting your test"
              message="Keep the app open. When many students finish together, this can take half a minute."
            />
            <ActivityIndicator aria-label="Submitting" color={colors.primary} />
          </>
        ) : (
          <EmptyState
            icon={CloudOff}
            title="Waiting to send"
            message={waitingMessage}
            action={{ label: 'Try now', onPress: () => session.synchronizeState() }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
