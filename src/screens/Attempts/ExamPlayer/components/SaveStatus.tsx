import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { AppText, Icon, Notice, Row } from '../../../../components';
import { useConnectionStatus } from '../../../../context/ConnectionContext';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import type { AttemptState } from '../../../../modules/answerQueue/AttemptSession';
import { listAnswers } from '../../../../modules/answerQueue/progress';
import { formatCount, joinDetails } from '../../../../utils/text';

function useDeliveryStatus({ progress, sendError }: AttemptState) {
  const isOffline = useConnectionStatus() === 'offline' || sendError !== undefined;
  return { isOffline, pendingCount: listAnswers(progress, 'pending').length };
}

/** One line in the player's header. */
export function SaveStatus({ state }: { state: AttemptState }) {
  const { isOffline, pendingCount } = useDeliveryStatus(state);
  useAnnouncement(isOffline ? 'You’re offline. You can keep answering.' : undefined);
  const onlineStatus =
    pendingCount > 0
      ? { icon: CloudUpload, text: 'Saving…' }
      : { icon: CloudCheck, text: 'All answers saved' };
  const { icon, text } = isOffline
    ? {
        icon: CloudOff,
        text: joinDetails('Offline', pendingCount > 0 && `${pendingCount} to send`),
      }
    : onlineStatus;
  return (
    <Row gap="xs">
      <Icon icon={icon} color="onDarkSecondary" size={14} />
      <AppText variant="caption" color="onDarkSecondary" numberOfLines={1} isFlexible>
        {text}
      </AppText>
    </Row>
  );
}

/** Explains where the unsent answers are. It renders nothing while answers reach the server. */
export function OfflineNotice({ state }: { state: AttemptState }) {
  const { isOffline, pendingCount } = useDeliveryStatus(state);
  if (!isOffline) {
    return null;
  }
  if (state.hasStorageError) {
    return (
      <Notice
        tone="danger"
        icon={CloudOff}
        title="Keep the app open."
        message="You’re offline and this phone’s storage is full. Reconnect to send your answers."
      />
    );
  }
  const location =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'answer is', 'answers are')} safe on this phone.`
      : 'You can keep answering.';
  return (
    <Notice
      icon={CloudOff}
      title="You’re offline."
      message={`${location} Reconnect before time runs out.`}
    />
  );
}
