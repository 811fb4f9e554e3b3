import type {
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notifications/notificationScheduler';

export class FakeNotifications implements NotificationScheduler {
  /** An undetermined permission is granted on request. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  scheduled: readonly ScheduledNotification[] = [];

  async hasPermission() {
    return this.permission === 'granted';
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async replaceAll(notifications: readonly ScheduledNotification[]) {
    this.scheduled = notifications;
  }
}
