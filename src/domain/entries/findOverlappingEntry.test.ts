import { TEST_NOW, buildEntry, listRecords, parseTime } from '../../../test/support/documents';
import { createDocumentTables } from '../tables/documentTables';
import { findOverlappingEntry } from './findOverlappingEntry';

function findOverlap(entry, otherEntry) {
  const tables = createDocumentTables(listRecords({ timeEntries: [entry, otherEntry] }));
  return findOverlappingEntry(tables.timeEntries, entry, TEST_NOW);
}

test('findOverlappingEntry returns an entry that shares time', () => {
  const otherEntry = buildEntry({ start: parseTime('09:59'), end: parseTime('11:00') });

  expect(findOverlap(buildEntry(), otherEntry)).toBe(otherEntry);
});

test('findOverlappingEntry ignores an entry that only touches', () => {
  const otherEntry = buildEntry({ start: parseTime('10:00'), end: parseTime('11:00') });

  expect(findOverlap(buildEntry(), otherEntry)).toBeUndefined();
});

test("findOverlappingEntry ignores another member's entry", () => {
  expect(findOverlap(buildEntry(), buildEntry({ user_id: 'user2' }))).toBeUndefined();
});

test('findOverlappingEntry ignores a running timer that has not reached the entry', () => {
  const futureEntry = buildEntry({ start: parseTime('16:00'), end: parseTime('17:00') });

  expect(findOverlap(futureEntry, buildEntry({ end: null }))).toBeUndefined();
});
