import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback, type DialogOptions } from '../context/FeedbackContext';

export const DISCARD_DIALOG: DialogOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen is left, by any gesture or button, while `isEnabled` is true. */
export function useDiscardPrompt(isEnabled: boolean, dialog = DISCARD_DIALOG): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  usePreventRemove(isEnabled, async ({ data }) => {
    if (await requestConfirmation(dialog)) {
      navigation.dispatch(data.action);
    }
  });
}
