import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useFeedback } from '../../../../context/FeedbackContext';
import { useStore } from '../../../../hooks/useStore';
import type { ClassSession } from '../../../../modules/liveMedia/ClassSession';

export const BROADCAST_TIMEOUT_MS = 20_000;

/**
 * Stops a screen share that sends no frame within the timeout. iOS returns the screen track before
 * its broadcast picker opens, and does not report that the picker was dismissed.
 */
export function useBroadcastTimeout(session: ClassSession): void {
  const { showToast } = useFeedback();
  const screenTrack = useStore(session.localMedia.state).tracks.screen;

  useEffect(() => {
    if (Platform.OS !== 'ios' || !screenTrack) {
      return undefined;
    }
    // The count includes the frames of earlier shares.
    const initialFrameCount = session.countScreenFrames();
    const timer = setTimeout(async () => {
      const frameCount = await session.countScreenFrames();
      if (frameCount !== undefined && frameCount === (await initialFrameCount)) {
        session.localMedia.stopSource('screen');
        showToast('Screen sharing didn’t start. Share again, then tap Start Broadcast.', 'error');
      }
    }, BROADCAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [screenTrack, session, showToast]);
}
