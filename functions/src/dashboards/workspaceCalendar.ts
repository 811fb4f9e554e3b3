import { TZDate, tzOffset } from '@date-fns/tz';
import dayjs from 'dayjs';

import type { ZoneCalendar } from '../../../src/domain/dashboards/dashboardContent';

export interface WorkspaceCalendar extends ZoneCalendar {
  timeZone: string;
}

/** A device writes `storedTimeZone`, so the server may not know it. The calendar is then in UTC. */
export function createWorkspaceCalendar(storedTimeZone: string): WorkspaceCalendar {
  const timeZone = Number.isNaN(tzOffset(storedTimeZone, new Date())) ? 'UTC' : storedTimeZone;
  return {
    timeZone,
    formatIsoDate: (timestamp) => new TZDate(timestamp, timeZone).toISOString().slice(0, 10),
    getDayStart(isoDate) {
      const date = dayjs(isoDate);
      return new TZDate(date.year(), date.month(), date.date(), timeZone).getTime();
    },
  };
}
