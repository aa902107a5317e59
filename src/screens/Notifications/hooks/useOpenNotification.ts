import { CommonActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMarkNotificationRead } from '../../../api/notifications';
import { isExamPlayerOpen } from '../../../hooks/useIsTakingExam';
import type { NotificationPress } from '../../../modules/notifications/NotificationTray';
import { getKindDefinition } from '../notificationKinds';

/** Returns a function that marks a notification read and opens its screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const markReadMutation = useMarkNotificationRead();

  return function openNotification({ kind, targetId, notificationId }: NotificationPress) {
    if (isExamPlayerOpen(navigation.getState())) {
      return;
    }
    if (notificationId) {
      markReadMutation.mutate(notificationId);
    }
    const { getRoute, queryKeys } = getKindDefinition(kind);
    queryKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    const route = getRoute?.(targetId);
    navigation.dispatch(CommonActions.navigate(route?.name ?? 'Notifications', route?.params));
  };
}
