import type { NotificationScheduler } from './notificationScheduler';

// Safari on an iPhone has no Notification API outside installed web apps.
const isSupported = () => 'Notification' in window;
const isGranted = () => isSupported() && Notification.permission === 'granted';

/** A browser has no scheduler, so a notification arrives only while the tab is open. */
export function createDeviceNotifications(): NotificationScheduler {
  let timers: number[] = [];
  return {
    hasPermission: async () => isGranted(),
    requestPermission: async () =>
      isSupported() && (await Notification.requestPermission()) === 'granted',
    async replaceAll(notifications) {
      timers.forEach((timer) => clearTimeout(timer));
      if (!isGranted()) return;
      timers = notifications.map(({ title, body, dueAt }) =>
        window.setTimeout(() => new Notification(title, { body }), dueAt - Date.now()),
      );
    },
  };
}
