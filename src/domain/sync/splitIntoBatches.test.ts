import { buildEntry, buildProject, listRecords } from '../../../test/support/documents';
import { splitIntoBatches } from './splitIntoBatches';

function buildEntriesOnDistinctProjects(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildEntry({ project_id: `project${index}` }),
  );
}

function getBatchSizes(documents, role) {
  return splitIntoBatches(listRecords(documents), role).map((batch) => batch.length);
}

test('splitIntoBatches doubles the batch size from 10 documents up to 300', () => {
  expect(getBatchSizes({ timeEntries: buildEntriesOnDistinctProjects(950) }, 'owner')).toEqual([
    10, 20, 40, 80, 160, 300, 300, 40,
  ]);
});

test("splitIntoBatches limits a member's batch to 17 projects", () => {
  expect(getBatchSizes({ timeEntries: buildEntriesOnDistinctProjects(40) }, 'member')).toEqual([
    10, 17, 13,
  ]);
});

test('splitIntoBatches starts a batch for each collection', () => {
  const documents = { projects: [buildProject()], timeEntries: [buildEntry(), buildEntry()] };

  expect(getBatchSizes(documents, 'owner')).toEqual([1, 2]);
});
