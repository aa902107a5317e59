import { useCallback, useEffect } from 'react';
import type { Schemas } from '../api/types';
import { useMemberServices } from '../context/MemberContext';
import type { Reminder } from '../modules/notifications/NotificationTray';
import { useAppStateListener } from './useAppStateListener';

/**
 * Keeps the phone's scheduled reminders of `kind` equal to `reminders`, which must be memoized.
 * Undefined, as while the data loads, leaves them unchanged.
 */
export function useReminders(kind: Schemas['NotificationKind'], reminders?: Reminder[]): void {
  const { notificationTray } = useMemberServices();
  const reconcileReminders = useCallback(() => {
    if (reminders) {
      notificationTray.reconcileReminders(kind, reminders);
    }
  }, [kind, notificationTray, reminders]);

  useEffect(reconcileReminders, [reconcileReminders]);
  // The permission or the phone's clock may have changed in the background.
  useAppStateListener(state => state === 'active' && reconcileReminders());
}
