import * as v from 'valibot';
import type { Schemas } from '../../api/types';
import type { DeviceNotification, Notifier } from '../../platform/notifier';
import type { KeyValueStorage } from '../../platform/storage';
import type { ServerClock } from '../../services/ServerClock';

type NotificationKind = Schemas['NotificationKind'];
type Content = Pick<Schemas['NotificationResponse'], 'targetId' | 'title' | 'body'>;

export interface Reminder extends Content {
  /** The server time at which to show it, in milliseconds. */
  showAt: number;
}

// Android allows an app 50 scheduled notifications, and iOS 64.
export const MAX_REMINDERS_PER_KIND = 20;
const MAX_DISPLAYED_ID_COUNT = 500;
// The phone refuses a time that has passed when the request reaches it.
const MIN_REMINDER_DELAY_MS = 2000;

const pressSchema = v.object({
  memberId: v.string(),
  kind: v.string(),
  targetId: v.string(),
  /** Absent from a reminder, which is not in the inbox. */
  notificationId: v.optional(v.string()),
});

export type NotificationPress = Omit<v.InferOutput<typeof pressSchema>, 'memberId'>;

interface Dependencies {
  notifier: Notifier;
  storage: KeyValueStorage;
  clock: Pick<ServerClock, 'getNow'>;
}

/** One member's notifications and reminders on this phone. */
export class NotificationTray {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly keyPrefix: string;

  constructor(
    private readonly memberId: string,
    private readonly dependencies: Dependencies,
  ) {
    this.keyPrefix = `members/${memberId}/notifications/v1`;
  }

  /** Never asks twice, because the system dialog could otherwise cover a resumed exam. */
  requestPermissionOnce(): Promise<void> {
    const { notifier, storage } = this.dependencies;
    const key = `${this.keyPrefix}/permission-requested`;
    return this.enqueueOperation(async () => {
      if (!(await storage.getItem(key))) {
        await storage.setItem(key, 'true');
        await notifier.requestPermission();
      }
    });
  }

  /** Displays those of `notifications`, given newest first, that this phone has not displayed. */
  displayNewNotifications(notifications: Schemas['NotificationResponse'][]): Promise<void> {
    const { notifier, storage } = this.dependencies;
    const key = `${this.keyPrefix}/displayed-ids`;
    return this.enqueueOperation(async () => {
      const displayedIds: string[] = JSON.parse((await storage.getItem(key)) ?? '[]');
      const newNotifications = notifications.filter(({ id }) => !displayedIds.includes(id));
      for (const { id, kind, ...content } of newNotifications.reverse()) {
        await notifier.displayNotification(this.buildNotification(kind, content, id));
        displayedIds.push(id);
        await storage.setItem(key, JSON.stringify(displayedIds.slice(-MAX_DISPLAYED_ID_COUNT)));
      }
    });
  }

  /** Makes the earliest future `reminders` the only scheduled ones of `kind`. */
  reconcileReminders(kind: NotificationKind, reminders: Reminder[]): Promise<void> {
    const { notifier, clock } = this.dependencies;
    return this.enqueueOperation(async () => {
      const futureReminders = reminders
        .filter(({ showAt }) => showAt - clock.getNow() >= MIN_REMINDER_DELAY_MS)
        .sort((first, second) => first.showAt - second.showAt)
        .slice(0, MAX_REMINDERS_PER_KIND);
      const expectedIds = futureReminders.map(({ targetId }) => this.buildId(kind, targetId));
      const obsoleteIds = (await notifier.listScheduledIds()).filter(
        id => id.startsWith(this.buildId(kind, '')) && !expectedIds.includes(id),
      );
      await Promise.all(obsoleteIds.map(id => notifier.cancelNotification(id)));

      for (const reminder of futureReminders) {
        const timestamp = Math.round(Date.now() + reminder.showAt - clock.getNow());
        await notifier.scheduleNotification(this.buildNotification(kind, reminder), timestamp);
      }
    });
  }

  cancelAllNotifications(): Promise<void> {
    const { notifier } = this.dependencies;
    return this.enqueueOperation(async () => {
      const ids = [...(await notifier.listScheduledIds()), ...(await notifier.listDisplayedIds())];
      const ownIds = ids.filter(id => id.startsWith(`${this.memberId}/`));
      await Promise.all(ownIds.map(id => notifier.cancelNotification(id)));
    });
  }

  /** Reports presses on this member's notifications. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void {
    return this.dependencies.notifier.subscribeToPresses(data => {
      if (v.is(pressSchema, data) && data.memberId === this.memberId) {
        listener(data);
      }
    });
  }

  /** A reminder and a notification about the same event share an id, so the tray holds one. */
  private buildId(kind: NotificationKind, targetId: string): string {
    return `${this.memberId}/${kind}/${targetId}`;
  }

  private buildNotification(
    kind: NotificationKind,
    { targetId, title, body }: Content,
    notificationId?: string,
  ): DeviceNotification {
    const data = { memberId: this.memberId, kind, targetId };
    const id = this.buildId(kind, targetId);
    return { id, title, body, data: notificationId ? { ...data, notificationId } : data };
  }

  /** Runs operations one at a time. A failed one is repeated by the next foreground or update. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation
      .then(operation)
      .catch(error => console.warn('Notification tray operation failed:', error));
    this.lastOperation = result;
    return result;
  }
}
