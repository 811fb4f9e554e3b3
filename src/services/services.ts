import type { Authentication } from './authentication';
import type { Billing } from './billing';
import type { CalendarAccess } from './calendars/calendarAccess';
import type { CallFunction } from './callFunction';
import type { Connectivity } from './connectivity';
import type { NotificationScheduler } from './notifications/notificationScheduler';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { RemoteDatabase } from './sync/remoteDatabase';

/** Everything that differs between production, development and tests. */
export interface Services {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  notifications: NotificationScheduler;
  /** Returns a random UUID. */
  createId(): string;
  auth: Authentication;
  callFunction: CallFunction;
  database: RemoteDatabase;
  /** The address of the `getDashboard` function, without a query. */
  dashboardUrl: string;
  billing: Billing;
  calendars: CalendarAccess;
}
