import { createNotification } from '../../../dev/fakeApi/fixtures/notifications';
import { createTestNotifier } from '../../testing/testNotifier';
import { createMemoryStorage } from '../../testing/testPlatform';
import { MAX_REMINDERS_PER_KIND, NotificationTray } from './NotificationTray';

const MINUTE_MS = 60_000;

/** The server's clock reads 0, so it differs from the phone's. */
function createTray() {
  const notifier = createTestNotifier();
  const dependencies = { notifier, storage: createMemoryStorage(), clock: { getNow: () => 0 } };
  return { tray: new NotificationTray('asha', dependencies), notifier, dependencies };
}

function createReminder(targetId: string, minutes = 10) {
  return { targetId, title: targetId, body: '', showAt: minutes * MINUTE_MS };
}

test('concurrent calls display a notification once', async () => {
  const { tray, notifier } = createTray();
  await Promise.all([1, 2].map(() => tray.displayNewNotifications([createNotification()])));
  expect(notifier.displayNotification).toHaveBeenCalledTimes(1);
});

test('a notification is not displayed again after a relaunch', async () => {
  const { tray, notifier, dependencies } = createTray();
  await tray.displayNewNotifications([createNotification()]);
  await new NotificationTray('asha', dependencies).displayNewNotifications([createNotification()]);
  expect(notifier.displayNotification).toHaveBeenCalledTimes(1);
});

test('permission is not requested again after a relaunch', async () => {
  const { tray, notifier, dependencies } = createTray();
  await tray.requestPermissionOnce();
  await new NotificationTray('asha', dependencies).requestPermissionOnce();
  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('a moved reminder is rescheduled on the phone’s clock', async () => {
  const { tray, notifier } = createTray();
  await tray.reconcileReminders('exam_alert', [createReminder('a', 10)]);
  await tray.reconcileReminders('exam_alert', [createReminder('a', 30)]);
  expect([...notifier.timestampsById.values()]).toEqual([Date.now() + 30 * MINUTE_MS]);
});

test('a removed reminder is cancelled and other kinds are kept', async () => {
  const { tray, notifier } = createTray();
  await tray.reconcileReminders('exam_alert', [createReminder('a')]);
  await tray.reconcileReminders('class_starting', [createReminder('b')]);
  await tray.reconcileReminders('exam_alert', []);
  expect(await notifier.listScheduledIds()).toEqual(['asha/class_starting/b']);
});

test('a past reminder is not scheduled', async () => {
  const { tray, notifier } = createTray();
  await tray.reconcileReminders('exam_alert', [createReminder('a', -1)]);
  expect(await notifier.listScheduledIds()).toEqual([]);
});

test('the latest reminder beyond the limit is dropped', async () => {
  const { tray, notifier } = createTray();
  const earlier = Array.from({ length: MAX_REMINDERS_PER_KIND }, (_, index) =>
    createReminder(`${index}`),
  );
  await tray.reconcileReminders('exam_alert', [createReminder('latest', 99), ...earlier]);
  expect(await notifier.listScheduledIds()).not.toContain('asha/exam_alert/latest');
});

test('cancelling keeps another member’s reminders', async () => {
  const { tray, notifier, dependencies } = createTray();
  const otherTray = new NotificationTray('dev', dependencies);
  await tray.reconcileReminders('exam_alert', [createReminder('a')]);
  await otherTray.reconcileReminders('exam_alert', [createReminder('a')]);
  await tray.cancelAllNotifications();
  expect(await notifier.listScheduledIds()).toEqual(['dev/exam_alert/a']);
});

test('a press on another member’s notification is ignored', () => {
  const { tray, notifier } = createTray();
  const listener = jest.fn();
  tray.subscribeToPresses(listener);
  notifier.emitPress({ memberId: 'dev', kind: 'exam_alert', targetId: 'a' });
  expect(listener).not.toHaveBeenCalled();
});
