import Mic from 'lucide-react-native/icons/mic';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../../../components';
import { useStore } from '../../../../hooks/useStore';
import type { RoomProps } from '../types';
import { CaptureNotice } from './CaptureNotice';

/** The highest-priority notice, if any. */
export function RoomNotices({
  session,
  room,
  isReconnecting,
}: RoomProps & { isReconnecting: boolean }) {
  const { tracks, failures } = useStore(session.localMedia.state);
  const isAudioOnly = useStore(session.isAudioOnly);
  const isVideoInterrupted = useStore(session.hostLink)?.status === 'reconnecting';

  if (isReconnecting) {
    return <Notice icon={WifiOff} title="Connection lost." message="Rejoining the class…" />;
  }
  if (!session.isHost && isVideoInterrupted && room.isHostPresent && !isAudioOnly) {
    return <Notice icon={WifiOff} title="Weak connection?" message="Try Audio only." />;
  }
  if (!session.canSpeak(room)) {
    return null;
  }
  if (!session.isHost && !tracks.microphone && !failures.microphone) {
    return (
      <Notice tone="success" icon={Mic} title="You can speak." message="Tap Unmute to talk." />
    );
  }
  return <CaptureNotice localMedia={session.localMedia} />;
}
