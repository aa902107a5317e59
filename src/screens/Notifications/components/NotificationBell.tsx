import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../../components';
import { colors, radii, spacing, tones } from '../../../theme';
import { useUnreadCount } from '../hooks/useUnreadCount';

const MAX_BADGE_COUNT = 9;

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="badge" color="onDark" align="center" maxFontSizeMultiplier={1.1}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xxs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: tones.live.fill,
    pointerEvents: 'none',
  },
});
