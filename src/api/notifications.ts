import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useApi } from '../context/MemberContext';
import type { Page, Schemas } from './types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

type Notification = Schemas['NotificationResponse'];

const NOTIFICATIONS_KEY = ['notifications'];
const INBOX_KEY = [...NOTIFICATIONS_KEY, 'inbox'];
const UNREAD_KEY = [...NOTIFICATIONS_KEY, 'unread'];
const UNREAD_PAGE_SIZE = 20;

export function useNotifications() {
  const api = useApi();
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: cursor => api.get('/notifications', { query: { cursor } }),
  });
}

/** The newest unread notifications, and the count of all of them. */
export function useUnreadNotifications({ subscribed }: { subscribed: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => api.get('/notifications', { query: { isRead: false, limit: UNREAD_PAGE_SIZE } }),
    // Events are missed in the background, so every return to the foreground refetches.
    refetchOnWindowFocus: 'always',
    subscribed,
  });
}

/** Updates the unread list without a request, since thousands of phones get the event at once. */
export function addNotification(queryClient: QueryClient, notification: Notification): void {
  queryClient.setQueryData<Page<Notification>>(UNREAD_KEY, page =>
    page && !page.items.some(({ id }) => id === notification.id)
      ? { ...page, items: [notification, ...page.items], totalCount: page.totalCount + 1 }
      : page,
  );
  // A response that is in flight may predate the notification.
  queryClient.invalidateQueries({ queryKey: UNREAD_KEY, fetchStatus: 'fetching' });
  queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

export function useMarkNotificationRead() {
  const api = useApi();
  return useApiMutation(
    (id: string) => api.post('/notifications/{id}/read', { path: { id } }),
    [NOTIFICATIONS_KEY],
  );
}

export function useMarkAllNotificationsRead() {
  const api = useApi();
  return useApiMutation(() => api.post('/notifications/read'), [NOTIFICATIONS_KEY]);
}
