import { buildChangeContext, buildProjectEntry } from '../../../test/support/changeContext';
import { TEST_DATE, buildClient, buildProject, buildRate } from '../../../test/support/documents';
import { groupProjects } from './projectGroups';
import { listProjectSummaries } from './projectSummaries';

const CONTEXT = buildChangeContext({
  clients: [buildClient({ name: 'Zenith' })],
  projects: [
    buildProject({ id: 'phase10', name: 'Phase 10', client_id: 'client1', budget_hours: 2 }),
    buildProject({ id: 'phase2', name: 'Phase 2', client_id: 'client1' }),
    buildProject({ id: 'admin', name: 'Admin' }),
  ],
  rates: [buildRate('phase10', 100), buildRate('admin', 50)],
  timeEntries: [
    buildProjectEntry('2027-01-04T09:00', 1, { project_id: 'phase10' }),
    buildProjectEntry('2027-01-05T09:00', 2, { project_id: 'phase2' }),
    buildProjectEntry('2027-01-06T09:00', 5, { project_id: 'admin' }),
  ],
});

test.each([
  ['name', ['Phase 2', 'Phase 10', 'Admin']],
  ['hours', ['Admin', 'Phase 2', 'Phase 10']],
  ['value', ['Admin', 'Phase 10', 'Phase 2']],
  ['budget', ['Phase 10', 'Phase 2', 'Admin']],
])('groupProjects orders groups and their projects by %s', (sort, expectedNames) => {
  const query = { searchText: '', status: 'all', sort };

  const groups = groupProjects(listProjectSummaries(CONTEXT, TEST_DATE), query);

  const names = groups.flatMap(({ summaries }) => summaries.map(({ project }) => project.name));
  expect(names).toEqual(expectedNames);
});
