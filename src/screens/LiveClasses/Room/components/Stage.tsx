import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minimize from 'lucide-react-native/icons/minimize';
import { StyleSheet, View } from 'react-native';
import { Badge, IconButton, Row } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useStore } from '../../../../hooks/useStore';
import { colors, radii, spacing } from '../../../../theme';
import { LIVE_BADGE } from '../../classStatus';
import { getHostMessage, getViewerMessage } from '../stageMessages';
import type { RoomProps } from '../types';
import { StageFrame, StageMessage } from './StageFrame';

/** The host's screen or camera. While the screen is shared, the camera is a thumbnail. */
export function Stage({
  session,
  room,
  onExitFullScreen,
}: RoomProps & { onExitFullScreen?(): void }) {
  const { VideoView } = usePlatform().liveMedia;
  const link = useStore(session.hostLink);
  const localMedia = useStore(session.localMedia.state);
  const isAudioOnly = useStore(session.isAudioOnly);

  const hostFeed = room.feeds.find(feed => feed.isHost);
  const remoteTracks = {
    camera: hostFeed?.isCameraOn ? link?.remoteTracks.camera : undefined,
    screen: hostFeed?.isSharingScreen ? link?.remoteTracks.screen : undefined,
  };
  const tracks = session.isHost ? localMedia.tracks : remoteTracks;
  const getMessage = session.isHost ? getHostMessage : getViewerMessage;
  const message = getMessage({ room, link, tracks, isAudioOnly });
  const speakerNames = room.feeds
    .filter(feed => !feed.isHost && feed.isMicrophoneOn)
    .map(feed => feed.name);

  const exitButton = onExitFullScreen && (
    <IconButton icon={Minimize} label="Exit full screen" onPress={onExitFullScreen} />
  );

  return (
    <StageFrame topLeft={exitButton ?? <Badge {...LIVE_BADGE} />}>
      {message && <StageMessage {...message} />}
      {!message && tracks.screen && <VideoView track={tracks.screen} label="Shared screen" />}
      {!message && tracks.camera && (
        <View style={tracks.screen ? styles.thumbnail : StyleSheet.absoluteFill}>
          <VideoView
            // Android fixes a video's stacking order when its view is attached.
            key={tracks.screen ? 'thumbnail' : 'main'}
            track={tracks.camera}
            label={session.isHost ? 'Your camera' : 'Teacher’s camera'}
            isThumbnail={tracks.screen !== undefined}
            isMirrored={session.isHost && localMedia.facing === 'user'}
          />
        </View>
      )}
      <Row canWrap gap="xs" style={styles.names}>
        {hostFeed && !hostFeed.isMicrophoneOn && room.isHostPresent && (
          <Badge icon={MicOff} label={session.isHost ? 'You’re muted' : 'Teacher is muted'} />
        )}
        {speakerNames.length > 0 && (
          <Badge icon={Mic} tone="accent" label={speakerNames.join(', ')} />
        )}
      </Row>
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 64,
    height: 84,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.onDarkSecondary,
    borderRadius: radii.control,
  },
  names: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, left: spacing.sm },
});
