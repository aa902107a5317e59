import { useEffect } from 'react';
import { useFeedback } from '../../../../context/FeedbackContext';
import type { AttemptSession } from '../../../../modules/answerQueue/AttemptSession';
import { countStatuses, listQuestionStatuses } from '../questionStatus';

/** Returns a function that shows the counts and, if the student confirms, submits. */
export function useSubmitConfirmation(session: AttemptSession) {
  const { dialog, requestConfirmation } = useFeedback();
  // The time can run out, or the attempt lock, while the dialog is open.
  useEffect(() => () => dialog.getState()?.resolve(false), [dialog]);

  return async function confirmSubmit() {
    const statuses = listQuestionStatuses(session.paper, session.progress);
    const answeredCount = countStatuses(statuses, 'answered', 'answeredReview');
    const message = [
      `Answered: ${answeredCount} of ${statuses.length}`,
      `Not answered: ${statuses.length - answeredCount}`,
      `Marked for review: ${countStatuses(statuses, 'review', 'answeredReview')}`,
      '',
      'You can’t change your answers after this.',
    ].join('\n');
    const options = {
      title: 'Submit your test?',
      message,
      confirmLabel: 'Submit',
      cancelLabel: 'Keep going',
    };
    if (await requestConfirmation(options)) {
      session.requestSubmit();
    }
  };
}
