import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../../../../context/FeedbackContext';

const HOST_MESSAGE =
  'Students stay in the room without you. It ends by itself unless you rejoin within 10 minutes.';
const VIEWER_MESSAGE = 'You can join again while it’s live.';

/** Makes Back leave full screen if `exitFullScreen` is given, and otherwise ask before leaving. */
export function useBackAction(isHost: boolean, exitFullScreen?: () => void): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const dialog = {
    title: 'Leave the class?',
    message: isHost ? HOST_MESSAGE : VIEWER_MESSAGE,
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  };

  usePreventRemove(true, async ({ data }) => {
    if (exitFullScreen) {
      exitFullScreen();
    } else if (await requestConfirmation(dialog)) {
      navigation.dispatch(data.action);
    }
  });
}
