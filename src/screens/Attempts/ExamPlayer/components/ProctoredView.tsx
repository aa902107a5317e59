import { useEffect } from 'react';
import { Header, Screen, ScrollBody } from '../../../../components';
import { CameraPrompt } from '../../components/CameraPrompt';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import type { PlayerViewProps } from '../types';
import { AnsweringView } from './AnsweringView';

/**
 * Shows the questions only while the camera is allowed. Proctor is not mounted during the prompt,
 * so the permission dialog and Settings do not count as leaving the app.
 */
export function ProctoredView({ session, state }: PlayerViewProps) {
  const { permission, allowCamera } = useCameraPermission();
  const isRefused = permission !== undefined && permission !== 'granted';

  useEffect(() => {
    if (isRefused) {
      session.reportEvent('face_missing');
    }
  }, [isRefused, session]);

  if (permission === 'granted') {
    return <AnsweringView session={session} state={state} />;
  }
  return (
    <Screen
      header={<Header title={session.paper.exam.title} subtitle="Your clock is running" isDark />}
    >
      <ScrollBody>
        {isRefused && <CameraPrompt isBlocked={permission === 'blocked'} onAllow={allowCamera} />}
      </ScrollBody>
    </Screen>
  );
}
