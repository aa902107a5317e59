import { useFeedback } from '../../../../context/FeedbackContext';
import { useAppStateListener } from '../../../../hooks/useAppStateListener';
import type { AttemptSession } from '../../../../modules/answerQueue/AttemptSession';
import {
  countBackgroundEvents,
  MAX_BACKGROUND_COUNT,
} from '../../../../modules/answerQueue/proctorEvents';
import { formatCount } from '../../../../utils/text';

/** Reports each time the student leaves the app, and leaves a warning for their return. */
export function useBackgroundReports(session: AttemptSession): void {
  const { requestConfirmation } = useFeedback();

  useAppStateListener(state => {
    // iOS is `inactive` under a call banner or Control Centre, which is not leaving the app.
    if (state !== 'background') {
      return;
    }
    session.reportEvent('app_background');
    const remainingCount = MAX_BACKGROUND_COUNT - countBackgroundEvents(session.progress);
    if (remainingCount > 0) {
      requestConfirmation({
        title: remainingCount === 1 ? 'Last warning' : 'Stay in the app',
        message: `You left the app, and your teacher can see that. Leaving ${formatCount(remainingCount, 'more time')} locks your test.`,
        confirmLabel: 'Back to the test',
        cancelLabel: null,
      });
    }
  });
}
