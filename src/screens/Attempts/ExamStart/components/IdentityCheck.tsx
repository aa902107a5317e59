import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { getErrorMessage } from '../../../../api/errorMessages';
import type { Schemas } from '../../../../api/types';
import {
  Header,
  Icon,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../../../components';
import { usePlatform } from '../../../../context/AppContext';
import { MAX_BACKGROUND_COUNT } from '../../../../modules/answerQueue/proctorEvents';
import { CameraPrompt } from '../../components/CameraPrompt';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsDeviceCompromised } from '../../hooks/useIsDeviceCompromised';
import { useFaceChecks } from '../../hooks/useFaceChecks';
import { useProctoredStart } from '../hooks/useProctoredStart';
import { ExamStats } from './ExamStats';
import { SelfieFrame } from './SelfieFrame';
import { StartButton } from './StartButton';

const FACE_CHECK_INTERVAL_MS = 1000;

interface Props {
  exam: Schemas['AssignedExam'];
  onStarted(attemptId: string): void;
  onBack(): void;
}

export function IdentityCheck({ exam, onStarted, onBack }: Props) {
  const { proctoring } = usePlatform();
  const { permission, allowCamera } = useCameraPermission();
  const isCompromised = useIsDeviceCompromised();
  const [faceCount, setFaceCount] = useState<number>();
  const camera = useFaceChecks(FACE_CHECK_INTERVAL_MS, capture => {
    setFaceCount(capture?.faceCount);
    if (capture) {
      proctoring.deletePhoto(capture.photo);
    }
  });
  const startMutation = useProctoredStart(exam.id, camera);
  const isRefused = permission !== undefined && permission !== 'granted';
  const isReady = permission === 'granted' && isCompromised !== undefined;
  const passedMark = <Icon icon={CircleCheck} color="success" size={22} />;

  return (
    <Screen
      header={
        <Header
          title={exam.title}
          subtitle="Step 2 of 2 · Identity check"
          leading={<IconButton icon={ArrowLeft} label="Back" tone="onDark" onPress={onBack} />}
          isDark
        />
      }
      footer={
        isReady && (
          <>
            {startMutation.error && (
              <Notice tone="danger" message={getErrorMessage(startMutation.error)} />
            )}
            <StartButton
              exam={exam}
              label="Take selfie and start"
              isBusy={startMutation.isPending}
              onPress={() =>
                startMutation.mutate(undefined, { onSuccess: ({ id }) => onStarted(id) })
              }
            />
          </>
        )
      }
    >
      <ScrollBody>
        <ExamStats exam={exam} />
        {!isReady && !isRefused && <Skeleton shape="detail" itemCount={1} />}
        {isRefused && <CameraPrompt isBlocked={permission === 'blocked'} onAllow={allowCamera} />}
        {isReady && (
          <>
            <SelfieFrame faceCount={faceCount}>
              <proctoring.FaceCamera ref={camera} />
            </SelfieFrame>
            <RowGroup>
              <ListRow
                icon={Camera}
                title="Camera allowed"
                subtitle="It stays on during the test"
                trailing={passedMark}
              />
              {isCompromised ? (
                <ListRow
                  icon={Smartphone}
                  tone="warning"
                  title="This phone looks modified"
                  subtitle="You can go on, but your teacher will see a flag"
                />
              ) : (
                <ListRow
                  icon={Smartphone}
                  title="Phone check passed"
                  subtitle="No root or jailbreak found"
                  trailing={passedMark}
                />
              )}
              <ListRow
                icon={Lock}
                tone="warning"
                title="Stay in the app"
                subtitle={`Leaving ${MAX_BACKGROUND_COUNT} times locks your test`}
              />
            </RowGroup>
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
