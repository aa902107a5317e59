import { useIsFocused } from '@react-navigation/native';
import { useUnreadNotifications } from '../../../api/notifications';

export function useUnreadCount(): number {
  return useUnreadNotifications({ subscribed: useIsFocused() }).data?.totalCount ?? 0;
}
