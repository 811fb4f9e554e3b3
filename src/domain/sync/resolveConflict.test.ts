import { buildEntry, parseTime } from '../../../test/support/documents';
import { resolveConflict } from './resolveConflict';

const ENTRY = buildEntry({ updated_at: 10, start: parseTime('09:00'), end: parseTime('10:00') });

test.each([
  ['a later updated_at', {}, { updated_at: 11, end: parseTime('11:00') }],
  ['an earlier end on a tie', {}, { end: parseTime('09:30') }],
  ['a Stop on a tie', { end: null }, {}],
  ['a later deletion', {}, { updated_at: 11, deleted_at: 11 }],
  ['an edit later than a deletion', { deleted_at: 10 }, { updated_at: 11 }],
  ['an earlier lock', { locked: false }, { updated_at: 9, locked: true }],
])('resolveConflict returns the incoming version for %s', (_name, storedFields, incomingFields) => {
  const incoming = { ...ENTRY, ...incomingFields };

  expect(resolveConflict({ ...ENTRY, ...storedFields }, incoming)).toBe(incoming);
});

test.each([
  ['an earlier updated_at', {}, { updated_at: 9, end: parseTime('09:30') }],
  ['a full tie', {}, { description: 'Other' }],
  ['a running timer on a tie', {}, { end: null }],
  ['a later unlocked event', { locked: true }, { updated_at: 11, locked: false }],
])('resolveConflict keeps the stored version against %s', (_name, storedFields, incomingFields) => {
  const stored = { ...ENTRY, ...storedFields };

  expect(resolveConflict(stored, { ...ENTRY, ...incomingFields })).toBe(stored);
});

test.each([
  ['08:00', '08:00'],
  ['10:30', '09:00'],
])(
  'resolveConflict ends a later running version from %s at the Stop, with the start %s',
  (start, expectedStart) => {
    const running = { ...ENTRY, updated_at: 11, start: parseTime(start), end: null };
    const expectedFields = {
      updated_at: 11,
      start: parseTime(expectedStart),
      end: parseTime('10:00'),
    };

    expect(resolveConflict(ENTRY, running)).toMatchObject(expectedFields);
    expect(resolveConflict(running, ENTRY)).toMatchObject(expectedFields);
  },
);
