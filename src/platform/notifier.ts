export interface DeviceNotification {
  /** Displaying or scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Passed to the press listener. */
  data: Record<string, string>;
}

export type PressListener = (data: Record<string, unknown>) => void;

/** The phone's notification tray. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  displayNotification(notification: DeviceNotification): Promise<void>;
  /** `timestamp` is a future time on the phone's own clock, in milliseconds. */
  scheduleNotification(notification: DeviceNotification, timestamp: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  listDisplayedIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports a press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: PressListener): () => void;
}
