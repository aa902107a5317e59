import { useCallback, useEffect } from 'react';
import { useContentServices } from '../../../../context/ContentContext';
import { useAppStateListener } from '../../../../hooks/useAppStateListener';
import { useLatest } from '../../../../hooks/useLatest';

const SAVE_INTERVAL_SECONDS = 5;

/** Stores the position as it advances, and sends it on opening, leaving and backgrounding. */
export function useViewTracking(contentId: string, positionSeconds = 0): void {
  const { viewHistory } = useContentServices();
  const latestPosition = useLatest(positionSeconds);
  const intervalIndex = Math.floor(positionSeconds / SAVE_INTERVAL_SECONDS);

  const sendPosition = useCallback(() => {
    viewHistory.savePosition(contentId, latestPosition.current);
    viewHistory.sendViews();
  }, [contentId, latestPosition, viewHistory]);

  useEffect(() => {
    viewHistory.savePosition(contentId, latestPosition.current);
  }, [contentId, intervalIndex, latestPosition, viewHistory]);

  useEffect(() => {
    sendPosition();
    return sendPosition;
  }, [sendPosition]);

  useAppStateListener(state => state === 'background' && sendPosition());
}
