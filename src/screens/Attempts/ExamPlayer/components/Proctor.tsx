import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../../../context/AppContext';
import { useFeedback } from '../../../../context/FeedbackContext';
import type { AttemptSession } from '../../../../modules/answerQueue/AttemptSession';
import { FaceTracker } from '../../../../modules/proctoring/FaceTracker';
import { colors, radii, sizes } from '../../../../theme';
import { useIsDeviceCompromised } from '../../hooks/useIsDeviceCompromised';
import { useFaceChecks } from '../../hooks/useFaceChecks';
import { useBackgroundReports } from '../hooks/useBackgroundReports';

const FACE_CHECK_INTERVAL_MS = 4000;

const FACE_WARNINGS = {
  face_missing: 'Keep your face in view of the camera.',
  multiple_faces: 'Only you should be in view of the camera.',
};

/** The self-view. While it is mounted, it watches the camera, the device and the app's state. */
export function Proctor({ session }: { session: AttemptSession }) {
  const { proctoring } = usePlatform();
  const { showToast } = useFeedback();
  const [faceTracker] = useState(() => new FaceTracker());
  const isCompromised = useIsDeviceCompromised();
  useBackgroundReports(session);

  useEffect(() => {
    proctoring.setExamMode(true);
    return () => {
      proctoring.setExamMode(false);
    };
  }, [proctoring]);

  useEffect(() => {
    if (isCompromised) {
      session.reportEvent('rooted_device');
    }
  }, [isCompromised, session]);

  const camera = useFaceChecks(FACE_CHECK_INTERVAL_MS, capture => {
    const eventType = faceTracker.addFaceCount(capture?.faceCount ?? 0);
    if (eventType) {
      session.reportEvent(eventType, capture?.photo);
      showToast(FACE_WARNINGS[eventType], 'error');
    } else if (capture) {
      proctoring.deletePhoto(capture.photo);
    }
  });

  return (
    <View accessible role="img" aria-label="Your camera is on" style={styles.selfView}>
      <proctoring.FaceCamera ref={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  selfView: {
    width: 36,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.onDarkFill,
  },
});
