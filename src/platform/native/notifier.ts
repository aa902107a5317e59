import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../../theme';
import type { DeviceNotification, Notifier, PressListener } from '../notifier';

const CHANNEL = {
  id: 'updates',
  name: 'Tests, classes and updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** On Android, notifee reads titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function buildNotification(notification: DeviceNotification): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  return {
    ...notification,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    android: {
      channelId: CHANNEL.id,
      // Android 7 has no channels, and reads the importance from the notification.
      importance: CHANNEL.importance,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Call this once, at module load: notifee needs its background handler before React mounts. */
export function createNotifier(): Notifier {
  let pressListener: PressListener | undefined;
  let pendingPress: Notification | undefined;
  let launchLookup: Promise<void> | undefined;

  function deliverPendingPress() {
    if (pressListener && pendingPress) {
      const { data = {} } = pendingPress;
      pendingPress = undefined;
      pressListener(data);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      pendingPress = detail.notification;
      deliverPendingPress();
    }
  }

  async function readLaunchPress() {
    // iOS reports the launch press as an event, a second after this lookup would also report it.
    const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    // The same press may also have arrived as an event.
    pendingPress ??= launch?.notification;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async requestPermission() {
      await notifee.requestPermission();
    },

    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },

    async scheduleNotification(notification, timestamp) {
      const { android } = await notifee.getNotificationSettings();
      // An exact alarm needs a permission that Android 14 no longer grants by default.
      const type =
        android.alarm === AndroidNotificationSetting.DISABLED
          ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    async listDisplayedIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },

    cancelNotification: id => notifee.cancelNotification(id),

    subscribeToPresses(listener) {
      pressListener = listener;
      launchLookup ??= readLaunchPress();
      launchLookup.finally(deliverPendingPress);
      return () => {
        pressListener = undefined;
      };
    },
  };
}
