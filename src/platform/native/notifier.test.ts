import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const library = jest.mocked(notifee);
const notification = { id: 'a', title: 'x < y & z', body: 'Body', data: { targetId: 'exam-1' } };

function mockSettings(settings: Partial<NotificationSettings>) {
  library.getNotificationSettings.mockResolvedValueOnce(settings as NotificationSettings);
}

function mockLaunchPress(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  const pressAction = { id: 'default' };
  library.getInitialNotification.mockResolvedValue({ notification, pressAction });
}

function emitBackgroundEvent(type: EventType) {
  return library.onBackgroundEvent.mock.lastCall![0]({ type, detail: { notification } });
}

async function subscribeListener(notifier = createNotifier()) {
  const listener = jest.fn();
  notifier.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

afterEach(() => library.getInitialNotification.mockReset());

test('a notification has a channel, an icon and a press action', async () => {
  await createNotifier().displayNotification(notification);
  expect(library.displayNotification.mock.lastCall?.[0].android).toMatchObject({
    channelId: library.createChannel.mock.lastCall?.[0].id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test.each([
  ['android', 'x &lt; y &amp; z'],
  ['ios', 'x < y & z'],
] as const)('a title stays text on %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  await createNotifier().displayNotification(notification);
  expect(library.displayNotification.mock.lastCall?.[0].title).toBe(expected);
});

test.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('alarm setting %s schedules alarm type %s', async (alarm, type) => {
  mockSettings({ android: { alarm } });
  await createNotifier().scheduleNotification(notification, 123);
  expect(library.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: 123,
    alarmManager: { type },
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('authorization status %s gives permission %s', async (authorizationStatus, expected) => {
  mockSettings({ authorizationStatus });
  expect(await createNotifier().hasPermission()).toBe(expected);
});

test.each([
  [EventType.PRESS, 1],
  [EventType.DISMISSED, 0],
])('background event %s is reported %s times', async (type, expectedCount) => {
  const listener = await subscribeListener();
  await emitBackgroundEvent(type);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('the press that launched the Android app is reported', async () => {
  mockLaunchPress('android');
  expect(await subscribeListener()).toHaveBeenCalledWith(notification.data);
});

test('an iOS launch press whose event arrives late is reported once', async () => {
  mockLaunchPress('ios');
  const listener = await subscribeListener();
  await emitBackgroundEvent(EventType.PRESS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('an Android launch press that was also an event is reported once', async () => {
  mockLaunchPress('android');
  const notifier = createNotifier();
  await emitBackgroundEvent(EventType.PRESS);
  expect(await subscribeListener(notifier)).toHaveBeenCalledTimes(1);
});
