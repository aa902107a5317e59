import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { addNotification, useUnreadNotifications } from '../../../api/notifications';
import { useMemberServices } from '../../../context/MemberContext';
import { useIsTakingExam } from '../../../hooks/useIsTakingExam';
import { useLatest } from '../../../hooks/useLatest';
import { useSocketEvent } from '../../../hooks/useSocketEvent';
import { getKindDefinition } from '../notificationKinds';
import { useJitteredInvalidation } from './useJitteredInvalidation';
import { useOpenNotification } from './useOpenNotification';

/** Shows new notifications in the phone's tray, except during an exam, and handles taps. */
export function useNotificationDelivery(): void {
  const { notificationTray } = useMemberServices();
  const queryClient = useQueryClient();
  const isTakingExam = useIsTakingExam();
  const { data: unread, dataUpdatedAt } = useUnreadNotifications({ subscribed: !isTakingExam });
  const openNotification = useLatest(useOpenNotification());
  const invalidateWithJitter = useJitteredInvalidation();

  useEffect(() => {
    notificationTray.requestPermissionOnce();
    return notificationTray.subscribeToPresses(press => openNotification.current(press));
  }, [notificationTray, openNotification]);

  useEffect(() => {
    if (unread && !isTakingExam) {
      notificationTray.displayNewNotifications(unread.items);
    }
  }, [dataUpdatedAt, isTakingExam, notificationTray, unread]);

  useSocketEvent('notification:created', notification => {
    addNotification(queryClient, notification);
    getKindDefinition(notification.kind).queryKeys.forEach(invalidateWithJitter);
  });
}
