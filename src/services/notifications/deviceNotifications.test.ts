import * as Notifications from 'expo-notifications';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER = { title: 'Still working?', body: 'Your timer is running.', dueAt: 60_000 };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: 0 });
});

test('replaceAll schedules a notification at dueAt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createDeviceNotifications().replaceAll([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Still working?', body: 'Your timer is running.' },
    trigger: { type: 'date', date: 60_000, channelId: 'timer' },
  });
});

test('replaceAll schedules nothing after permission is revoked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  await createDeviceNotifications().replaceAll([REMINDER]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('replaceAll skips a notification that is due within the current second', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await createDeviceNotifications().replaceAll([{ ...REMINDER, dueAt: 900 }]);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
