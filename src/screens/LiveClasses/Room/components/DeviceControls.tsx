import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { Row } from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useStore } from '../../../../hooks/useStore';
import type { LocalMedia } from '../../../../modules/liveMedia/LocalMedia';
import { ControlButton } from './ControlButton';

export function MicrophoneButton({ localMedia }: { localMedia: LocalMedia }) {
  const isOn = useStore(localMedia.state).tracks.microphone !== undefined;
  return (
    <ControlButton
      icon={isOn ? Mic : MicOff}
      label={isOn ? 'Mute' : 'Unmute'}
      isActive={isOn}
      onPress={() => localMedia.toggleSource('microphone')}
    />
  );
}

/** The host's control bar. */
export function DeviceControls({
  localMedia,
  canShareScreen,
}: {
  localMedia: LocalMedia;
  canShareScreen?: boolean;
}) {
  const { ScreenCapturePicker } = usePlatform().liveMedia;
  const { camera, screen } = useStore(localMedia.state).tracks;
  return (
    <Row gap="none">
      <MicrophoneButton localMedia={localMedia} />
      <ControlButton
        icon={camera ? Video : VideoOff}
        label={camera ? 'Stop video' : 'Start video'}
        isActive={camera !== undefined}
        onPress={() => localMedia.toggleSource('camera')}
      />
      <ControlButton
        icon={SwitchCamera}
        label="Flip camera"
        isDisabled={!camera}
        onPress={() => localMedia.flipCamera()}
      />
      {canShareScreen && (
        <>
          <ControlButton
            icon={ScreenShare}
            label={screen ? 'Stop sharing' : 'Share screen'}
            isActive={screen !== undefined}
            onPress={() => localMedia.toggleSource('screen')}
          />
          <ScreenCapturePicker />
        </>
      )}
    </Row>
  );
}
