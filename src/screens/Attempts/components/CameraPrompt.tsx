import CameraOff from 'lucide-react-native/icons/camera-off';
import { EmptyState } from '../../../components';

export function CameraPrompt({ isBlocked, onAllow }: { isBlocked: boolean; onAllow(): unknown }) {
  const instruction = isBlocked
    ? 'Turn it on for Chalkline in Settings, then come back.'
    : 'Allow it to go on.';
  return (
    <EmptyState
      icon={CameraOff}
      title="This test needs your camera"
      message={`It’s proctored, so it can’t run without the camera. ${instruction}`}
      action={{ label: 'Allow camera', onPress: onAllow }}
    />
  );
}
