import { buildEntry, buildProject } from '../../../test/support/documents';
import { buildProjectAssignments } from './bulkChanges';

test("buildProjectAssignments clears the task and takes the project's billable flag", () => {
  const entry = buildEntry({ project_id: 'project2', task_id: 'todo1' });

  expect(buildProjectAssignments([entry], buildProject({ billable: false }))).toMatchObject([
    { fields: { project_id: 'project1', task_id: null, billable: false } },
  ]);
});

test('buildProjectAssignments skips an entry that is already in the project', () => {
  const entry = buildEntry({ project_id: 'project1', billable: false });

  expect(buildProjectAssignments([entry], buildProject())).toEqual([]);
});
