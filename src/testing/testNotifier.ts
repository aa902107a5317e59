import type { DeviceNotification, Notifier, PressListener } from '../platform/notifier';

export function createTestNotifier() {
  const displayedById = new Map<string, DeviceNotification>();
  const timestampsById = new Map<string, number>();
  const listeners = new Set<PressListener>();

  const notifier: Notifier = {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    displayNotification: jest.fn(async notification => {
      displayedById.set(notification.id, notification);
    }),
    scheduleNotification: async ({ id }, timestamp) => {
      timestampsById.set(id, timestamp);
    },
    listScheduledIds: async () => [...timestampsById.keys()],
    listDisplayedIds: async () => [...displayedById.keys()],
    cancelNotification: async id => {
      displayedById.delete(id);
      timestampsById.delete(id);
    },
    subscribeToPresses: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const emitPress: PressListener = data => listeners.forEach(listener => listener(data));

  return { ...notifier, displayedById, timestampsById, emitPress };
}
