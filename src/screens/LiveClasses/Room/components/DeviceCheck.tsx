import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getErrorMessage } from '../../../../api/errorMessages';
import { useLiveClassTransition, type LiveClass } from '../../../../api/liveClasses';
import {
  AppText,
  Button,
  Card,
  Column,
  Header,
  IconTile,
  Notice,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
} from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useStore } from '../../../../hooks/useStore';
import type { LocalMedia } from '../../../../modules/liveMedia/LocalMedia';
import { monitorMicrophoneLevel } from '../../../../modules/liveMedia/microphoneLevel';
import type { MediaTrack } from '../../../../platform/liveMedia';
import { colors, spacing } from '../../../../theme';
import { CaptureNotice } from './CaptureNotice';
import { DeviceControls } from './DeviceControls';
import { StageFrame, StageMessage } from './StageFrame';

function MicrophoneCard({ track }: { track?: MediaTrack }) {
  const { liveMedia } = usePlatform();
  const [level, setLevel] = useState(0);

  useEffect(() => track && monitorMicrophoneLevel(liveMedia, track, setLevel), [liveMedia, track]);

  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile icon={track ? Mic : MicOff} tone={track ? 'success' : 'warning'} />
        <Column gap="sm" isFlexible>
          <AppText variant="strong">
            {track ? 'Speak to test your microphone' : 'Your microphone is off'}
          </AppText>
          {/* The square root makes speech at an ordinary volume fill about half of the bar. */}
          <ProgressBar ratio={track ? Math.sqrt(level) : 0} label="Microphone level" />
        </Column>
      </Row>
    </Card>
  );
}

interface Props {
  liveClass: LiveClass;
  localMedia: LocalMedia;
  onStarted(hostId: string): void;
}

/** The host's private preview, before anything is sent. */
export function DeviceCheck({ liveClass, localMedia, onStarted }: Props) {
  const { VideoView } = usePlatform().liveMedia;
  const { tracks, facing } = useStore(localMedia.state);
  const { height } = useWindowDimensions();
  const startMutation = useLiveClassTransition(liveClass.id, 'start');
  const scheduledDay = useFormatters().formatDay(liveClass.startsAt);
  const isOtherDay = liveClass.status === 'scheduled' && scheduledDay !== 'today';

  useEffect(() => {
    localMedia.startSource('microphone');
    localMedia.startSource('camera');
  }, [localMedia]);

  return (
    <Screen
      header={<Header title={liveClass.title} subtitle="Check your camera and microphone" isDark />}
      footer={
        <>
          {isOtherDay && <Notice message={`This class is scheduled for ${scheduledDay}.`} />}
          {startMutation.error && (
            <Notice tone="danger" message={getErrorMessage(startMutation.error)} />
          )}
          <Button
            label={liveClass.status === 'live' ? 'Rejoin class' : 'Start class'}
            isBusy={startMutation.isPending}
            onPress={() =>
              startMutation.mutate(undefined, {
                onSuccess: ({ teacherId }) => onStarted(teacherId),
              })
            }
          />
        </>
      }
    >
      <ScrollBody>
        <Column style={[styles.preview, { height: height * 0.52 }]}>
          <StageFrame>
            {tracks.camera ? (
              <VideoView track={tracks.camera} label="Your camera" isMirrored={facing === 'user'} />
            ) : (
              <StageMessage icon={VideoOff} title="Your camera is off" />
            )}
          </StageFrame>
          <DeviceControls localMedia={localMedia} />
        </Column>
        <CaptureNotice localMedia={localMedia} />
        <MicrophoneCard track={tracks.microphone} />
        <AppText variant="caption" color="textSecondary" align="center">
          Nobody in {liveClass.classroomName} can see or hear you yet.
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 260,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.dark,
  },
});
