import dayjs from 'dayjs';

import type { OAuthProvider, ProviderCalendar } from '../../src/domain/callables/calendars';

/** One occurrence at a fake provider. */
export interface ServedEvent {
  id: string;
  calendarId: string;
  title: string | undefined;
  start: number;
  end: number;
  kind?: 'allDay' | 'cancelled' | 'declined';
}

export interface ProviderAccount {
  calendars: ProviderCalendar[];
  events: ServedEvent[];
}

interface DemoSeries extends Pick<ServedEvent, 'title' | 'kind'> {
  /** Days from today. */
  dayOffsets: number[];
  clockTime: string;
  durationMinutes: number;
}

const WHOLE_WEEK = [-3, -2, -1, 0, 1, 2, 3];

const DEMO_CALENDARS: Record<OAuthProvider, (ProviderCalendar & { series: DemoSeries[] })[]> = {
  google: [
    {
      id: 'work@daystint.test',
      name: 'Work',
      isDefault: true,
      series: [
        { title: 'Team stand-up', dayOffsets: WHOLE_WEEK, clockTime: '09:00', durationMinutes: 15 },
        { title: 'Design review', dayOffsets: [-2, 0, 2], clockTime: '14:00', durationMinutes: 60 },
        { title: 'Sprint planning', dayOffsets: [-3, 1], clockTime: '10:30', durationMinutes: 90 },
        { title: undefined, dayOffsets: [-1], clockTime: '16:30', durationMinutes: 30 },
        {
          title: 'Vendor demo',
          dayOffsets: [0],
          clockTime: '12:00',
          durationMinutes: 45,
          kind: 'declined',
        },
      ],
    },
    {
      id: 'clients#shared@group.daystint.test',
      name: 'Client calls',
      isDefault: false,
      series: [
        { title: 'Weekly check-in', dayOffsets: [0, 3], clockTime: '11:00', durationMinutes: 30 },
      ],
    },
  ],
  microsoft: [
    {
      id: 'AAMkAGI2/Calendar=',
      name: 'Calendar',
      isDefault: true,
      series: [
        { title: 'Budget review', dayOffsets: [-1, 0, 3], clockTime: '16:00', durationMinutes: 45 },
        { title: 'Workshop', dayOffsets: [-3, -2, 1, 2], clockTime: '13:00', durationMinutes: 120 },
        {
          title: 'Company day',
          dayOffsets: [2],
          clockTime: '00:00',
          durationMinutes: 1440,
          kind: 'allDay',
        },
      ],
    },
  ],
};

/** Returns an account with a week of meetings around today, in this computer's time zone. */
export function buildDemoAccount(provider: OAuthProvider): ProviderAccount {
  const calendars = DEMO_CALENDARS[provider];
  const events = calendars.flatMap(({ id: calendarId, series }) =>
    series.flatMap(({ title, kind, dayOffsets, clockTime, durationMinutes }, seriesIndex) =>
      dayOffsets.map((dayOffset) => {
        const isoDate = dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
        const start = dayjs(`${isoDate}T${clockTime}`);
        const end = start.add(durationMinutes, 'minute');
        const id = `series${seriesIndex}_${isoDate}`;
        return { id, calendarId, title, kind, start: start.valueOf(), end: end.valueOf() };
      }),
    ),
  );
  return { calendars: calendars.map(({ series, ...calendar }) => calendar), events };
}
