import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../../../../context/FeedbackContext';
import type { AttemptSession } from '../../../../modules/answerQueue/AttemptSession';

/** Asks before the player is left. A proctored attempt cannot be left, because nothing would watch it. */
export function useLeavePrompt(session: AttemptSession): void {
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useFeedback();

  usePreventRemove(true, async ({ data }) => {
    if (session.paper.exam.proctored) {
      showToast('Submit your test to leave this screen.', 'error');
    } else if (await requestConfirmation(LEAVE_DIALOG)) {
      navigation.dispatch(data.action);
    }
  });
}

const LEAVE_DIALOG = {
  title: 'Leave the test?',
  message: 'Your answers are kept, but the clock keeps running. You can resume from Tests.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};
