import { buildEvent } from '../../../test/support/calendarDocuments';
import { parseRange } from '../../../test/support/timeRanges';
import { normalizeEventTitle, planEventWrites } from './eventWrites';

const SYNC_WINDOW = parseRange('12:00', '18:00');
const PROVIDER_EVENT = {
  calendar_id: 'work',
  provider_event_id: 'review',
  etag: '1',
  title: 'Design review',
  ...parseRange('14:00', '15:00'),
};

test('planEventWrites updates an event whose etag has changed', () => {
  const event = { ...PROVIDER_EVENT, etag: '2' };

  expect(planEventWrites([buildEvent()], new Map([['event1', event]]), SYNC_WINDOW)).toEqual([
    { id: 'event1', event },
  ]);
});

test('planEventWrites restores a removed event that returns with the same etag', () => {
  const eventsById = new Map([['event1', PROVIDER_EVENT]]);

  expect(planEventWrites([buildEvent({ deleted_at: 1 })], eventsById, SYNC_WINDOW)).toEqual([
    { id: 'event1', event: PROVIDER_EVENT },
  ]);
});

test.each([
  ['outside the window', parseRange('09:00', '10:00')],
  ['locked', { locked: true }],
  ['already removed', { deleted_at: 1 }],
])('planEventWrites does not remove an absent event that is %s', (_condition, fields) => {
  expect(planEventWrites([buildEvent(fields)], new Map(), SYNC_WINDOW)).toEqual([]);
});

describe('a meeting in two calendars', () => {
  const eventsById = new Map([
    ['event2', { ...PROVIDER_EVENT, calendar_id: 'team' }],
    ['event1', PROVIDER_EVENT],
  ]);

  test('planEventWrites stores it once', () => {
    expect(planEventWrites([], eventsById, SYNC_WINDOW)).toMatchObject([{ id: 'event2' }]);
  });

  test('planEventWrites adds no copy after the user has renamed it', () => {
    const stored = buildEvent({ title: 'Renamed', locked: true });

    expect(planEventWrites([stored], eventsById, SYNC_WINDOW)).toEqual([]);
  });
});

test('normalizeEventTitle shortens a long title without splitting an emoji', () => {
  expect(normalizeEventTitle(`${'a'.repeat(1999)}🎉🎉`)).toBe(`${'a'.repeat(1999)}🎉`);
});
