import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { translator } from '../../locales/translator';
import { createSerialQueue } from '../serialQueue';
import type { NotificationScheduler, ScheduledNotification } from './notificationScheduler';

const CHANNEL_ID = 'timer';

/** iOS rounds a trigger date down to the second, and rejects it unless that is in the future. */
const MIN_LEAD_TIME_MS = 2000;

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function requestPermission(): Promise<boolean> {
  // Android shows its permission prompt only after the app has created a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: translator.t('timerReminders.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceAll(notifications: readonly ScheduledNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  // The user can revoke permission at any time, and iOS may then reject a request.
  if (!(await hasPermission())) return;
  for (const { title, body, dueAt } of notifications) {
    if (dueAt - Date.now() < MIN_LEAD_TIME_MS) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createDeviceNotifications(): NotificationScheduler {
  // In order, or a slow schedule could outlive the Stop that follows it.
  const enqueue = createSerialQueue();
  return {
    hasPermission,
    requestPermission,
    replaceAll: (notifications) => enqueue(() => replaceAll(notifications)),
  };
}
