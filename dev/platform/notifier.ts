import type { DeviceNotification, Notifier, PressListener } from '../../src/platform/notifier';

const displayedById = new Map<string, Notification>();
const scheduledById = new Map<string, { notification: DeviceNotification; timestamp: number }>();
let pressListener: PressListener | undefined;

async function displayNotification({ id, title, body, data }: DeviceNotification) {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => pressListener?.(data);
  displayedById.set(id, notification);
}

// Polled, because setTimeout overflows beyond 24 days.
setInterval(() => {
  for (const [id, { notification, timestamp }] of scheduledById) {
    if (timestamp <= Date.now()) {
      scheduledById.delete(id);
      displayNotification(notification);
    }
  }
}, 1000);

/** Uses the browser's notifications. Reminders last only while the page is open. */
export const notifier: Notifier = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  async requestPermission() {
    await Notification.requestPermission();
  },
  openSettings: () => notifier.requestPermission(),
  displayNotification,
  async scheduleNotification(notification, timestamp) {
    scheduledById.set(notification.id, { notification, timestamp });
  },
  listScheduledIds: async () => [...scheduledById.keys()],
  listDisplayedIds: async () => [...displayedById.keys()],
  async cancelNotification(id) {
    displayedById.get(id)?.close();
    displayedById.delete(id);
    scheduledById.delete(id);
  },
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = undefined;
    };
  },
};
