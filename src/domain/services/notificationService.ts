import type { PermissionStatus } from './permissionStatus';

export interface LocalNotification {
  id: string;
  time: Date;
  title: string;
  body: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt. `channelName` labels Android's notification channel. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Replaces every pending notification. Overlapping calls apply in call order. */
  replaceSchedule(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Opens Android's "Alarms & reminders" setting. Null where on-time delivery needs no such permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
