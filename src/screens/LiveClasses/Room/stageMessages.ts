import Headphones from 'lucide-react-native/icons/headphones';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Schemas } from '../../../api/types';
import type { MediaLinkState } from '../../../modules/liveMedia/MediaLink';
import type { TracksBySource } from '../../../platform/liveMedia';
import type { StageMessageProps } from './components/StageFrame';

interface StageState {
  room: Schemas['RoomState'];
  link: MediaLinkState | undefined;
  /** The host's tracks that are on. */
  tracks: TracksBySource;
  isAudioOnly: boolean;
}

const NO_MEDIA_MESSAGE: StageMessageProps = {
  icon: VideoOff,
  title: 'No audio or video',
  message: 'This server has no video service. Chat and attendance still work.',
};

function getLinkMessage(link: MediaLinkState | undefined): StageMessageProps | undefined {
  if (link?.status === 'reconnecting') {
    return {
      title: 'Reconnecting…',
      message: link.error ? getErrorMessage(link.error) : undefined,
    };
  }
  return link?.status === 'connected' ? undefined : { title: 'Connecting…' };
}

/** What the host's stage says in place of the camera, if anything. */
export function getHostMessage({ room, link, tracks }: StageState): StageMessageProps | undefined {
  const blockingMessage = room.relaysMedia ? getLinkMessage(link) : NO_MEDIA_MESSAGE;
  if (blockingMessage) {
    return blockingMessage;
  }
  if (tracks.screen) {
    return {
      icon: ScreenShare,
      title: 'You’re sharing your screen',
      message: 'Open what you want to show. Students see everything on this phone.',
    };
  }
  return tracks.camera ? undefined : { icon: VideoOff, title: 'Your camera is off' };
}

/** What a viewer's stage says in place of the video, if anything. */
export function getViewerMessage(state: StageState): StageMessageProps | undefined {
  const { room, link, tracks, isAudioOnly } = state;
  if (!room.isHostPresent) {
    return {
      icon: WifiOff,
      title: 'The teacher is disconnected',
      message: 'Stay here. The class ends if they aren’t back within 10 minutes.',
    };
  }
  const blockingMessage = room.relaysMedia ? getLinkMessage(link) : NO_MEDIA_MESSAGE;
  if (blockingMessage) {
    return blockingMessage;
  }
  if (isAudioOnly) {
    return { icon: Headphones, title: 'Listening only', message: 'Video is off to save data.' };
  }
  const hasVideo = tracks.camera ?? tracks.screen;
  return hasVideo ? undefined : { icon: VideoOff, title: 'The teacher’s camera is off' };
}
