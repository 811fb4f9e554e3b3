import { buildEntry, parseTime } from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { buildBreakCutChanges, listWorkUnderBreak } from './cutBreak';

const LUNCH = parseRange('12:00', '12:30');

function cutLunchFrom(fields) {
  return buildBreakCutChanges(buildEntry({ id: 'work', ...fields }), LUNCH, 'copy');
}

test('a break inside work leaves two entries with the same details', () => {
  const details = { project_id: 'project1', description: 'Design', billable: false };

  expect(cutLunchFrom({ ...parseRange('09:00', '17:00'), ...details })).toMatchObject([
    { type: 'create', id: 'copy', fields: { ...parseRange('09:00', '12:00'), ...details } },
    { type: 'update', id: 'work', fields: { start: LUNCH.end } },
  ]);
});

test('a break over the end of work shortens it', () => {
  expect(cutLunchFrom(parseRange('09:00', '12:15'))).toMatchObject([
    { fields: { end: LUNCH.start } },
  ]);
});

test('a remainder under a minute is dropped', () => {
  expect(cutLunchFrom(parseRange('11:59:30', '14:00'))).toMatchObject([
    { fields: { start: LUNCH.end } },
  ]);
});

test('work wholly inside the break is deleted', () => {
  expect(cutLunchFrom(parseRange('12:05', '12:20'))).toMatchObject([
    { type: 'delete', id: 'work' },
  ]);
});

test('a running timer keeps running from the end of the break', () => {
  expect(cutLunchFrom({ end: null })).toContainEqual({
    type: 'update',
    collection: 'timeEntries',
    id: 'work',
    fields: { start: LUNCH.end },
  });
});

test('listWorkUnderBreak leaves out work that only touches the break', () => {
  expect(
    listWorkUnderBreak([buildEntry(parseRange('09:00', '12:00'))], LUNCH, parseTime('15:00')),
  ).toEqual([]);
});

test('listWorkUnderBreak leaves out a running timer until the break is over', () => {
  expect(listWorkUnderBreak([buildEntry({ end: null })], LUNCH, parseTime('12:15'))).toEqual([]);
});
