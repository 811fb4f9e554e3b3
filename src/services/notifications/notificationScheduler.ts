export interface ScheduledNotification {
  title: string;
  body: string;
  dueAt: number;
}

/** Local notifications. The timer's reminders are the only ones that the app schedules. */
export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Removes all scheduled and delivered notifications, then schedules `notifications`. */
  replaceAll(notifications: readonly ScheduledNotification[]): Promise<void>;
}
