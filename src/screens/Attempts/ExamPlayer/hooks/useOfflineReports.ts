import { useEffect } from 'react';
import { useConnectionStatus } from '../../../../context/ConnectionContext';
import type { AttemptSession } from '../../../../modules/answerQueue/AttemptSession';

/** Queues one `offline` event each time the connection is lost. */
export function useOfflineReports(session: AttemptSession): void {
  const isOffline = useConnectionStatus() !== 'online';
  useEffect(() => {
    if (isOffline) {
      session.reportEvent('offline');
    }
  }, [isOffline, session]);
}
