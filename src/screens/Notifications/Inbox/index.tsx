import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useMarkAllNotificationsRead, useNotifications } from '../../../api/notifications';
import { Header, Notice, PagedList, Screen, TextButton } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { NotificationCard } from './components/NotificationCard';
import { useNotificationPermission } from './useNotificationPermission';

export function InboxScreen() {
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markAllReadMutation = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const { isDenied, enableNotifications } = useNotificationPermission();
  const runAction = useAction();

  return (
    <Screen
      header={
        <Header
          title="Notifications"
          subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
          actions={
            unreadCount > 0 && (
              <TextButton
                label="Mark all read"
                onPress={() => runAction(markAllReadMutation.mutateAsync)}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={notifications}
        skeleton="rows"
        getKey={notification => notification.id}
        header={
          isDenied && (
            <Notice
              tone="info"
              icon={BellOff}
              title="Notifications are off."
              message="This phone won’t remind you of tests or classes."
              action={{ label: 'Turn on', onPress: () => runAction(enableNotifications) }}
            />
          )
        }
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification({ ...notification, notificationId: notification.id })}
          />
        )}
        emptyState={{ icon: Bell, message: 'News about your tests and classes appears here.' }}
      />
    </Screen>
  );
}
