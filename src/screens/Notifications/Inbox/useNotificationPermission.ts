import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../../context/AppContext';

/** The permission is read again when the user returns from the phone's settings. */
export function useNotificationPermission() {
  const { notifier } = usePlatform();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    staleTime: 0,
    meta: { persist: false },
  });

  async function enableNotifications() {
    await notifier.requestPermission();
    // After a refusal the system shows no dialog, and only its settings can grant the permission.
    if (!(await refetch()).data) {
      await notifier.openSettings();
    }
  }

  return { isDenied: hasPermission === false, enableNotifications };
}
