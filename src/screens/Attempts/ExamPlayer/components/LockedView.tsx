import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { EmptyState, Header, Notice, Screen, ScrollBody } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { MAX_BACKGROUND_COUNT } from '../../../../modules/answerQueue/proctorEvents';
import type { PlayerViewProps } from '../types';

const POLL_INTERVAL_MS = 5000;

export function LockedView({ session, state }: PlayerViewProps) {
  useAnnouncement('Your test is locked');

  // Polling finds a readmit whose `attempt:readmitted` event was lost.
  useEffect(() => {
    const timer = setInterval(() => session.synchronizeState(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <Screen header={<Header title={session.paper.exam.title} subtitle="Locked" isDark />}>
      <ScrollBody>
        <EmptyState
          icon={Lock}
          title="Your test is locked"
          message={`You left the app ${MAX_BACKGROUND_COUNT} times. Your answers are kept and your clock has stopped.`}
        />
        {state.sendError === undefined ? (
          <Notice
            tone="info"
            title="Stay on this screen."
            message="Your teacher can see the lock. When they readmit you, the test reopens by itself."
          />
        ) : (
          <Notice
            title="Reconnect now."
            message="Your teacher can’t readmit you while this phone is offline."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
