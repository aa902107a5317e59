import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { Badge, ListRow } from '../../../components';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function NotificationsMenuRow() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <ListRow
      icon={Bell}
      title="Notifications"
      trailing={unreadCount > 0 ? <Badge label={`${unreadCount} new`} tone="accent" /> : undefined}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
