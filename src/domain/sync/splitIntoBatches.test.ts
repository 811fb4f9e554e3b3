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

test('splitIntoBatches limits a batch to 300 documents', () => {
  expect(getBatchSizes({ timeEntries: buildEntriesOnDistinctProjects(650) }, 'owner')).toEqual([
    300, 300, 50,
  ]);
});

test("splitIntoBatches limits a member's batch to 18 projects", () => {
  expect(getBatchSizes({ timeEntries: buildEntriesOnDistinctProjects(40) }, 'member')).toEqual([
    18, 18, 4,
  ]);
});

test('splitIntoBatches starts a batch for each collection', () => {
  const documents = { projects: [buildProject()], timeEntries: [buildEntry(), buildEntry()] };

  expect(getBatchSizes(documents, 'owner')).toEqual([1, 2]);
});
