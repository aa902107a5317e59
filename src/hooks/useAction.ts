import { useFeedback, type DialogOptions } from '../context/FeedbackContext';

interface ActionOptions {
  confirmation?: DialogOptions;
  successMessage?: string;
}

/** Returns a function that runs an action outside a form, and reports its outcome in a toast. */
export function useAction() {
  const { requestConfirmation, showError, showToast } = useFeedback();

  return async function runAction(
    action: () => Promise<unknown>,
    { confirmation, successMessage }: ActionOptions = {},
  ): Promise<void> {
    if (confirmation && !(await requestConfirmation(confirmation))) {
      return;
    }
    try {
      await action();
      if (successMessage) {
        showToast(successMessage);
      }
    } catch (error) {
      showError(error);
    }
  };
}
