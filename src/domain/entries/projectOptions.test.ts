import {
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  listRecords,
  parseTime,
} from '../../../test/support/documents';
import { createDocumentTables } from '../tables/documentTables';
import { listProjectOptions, searchProjectOptions } from './projectOptions';

const PROJECTS = [
  buildProject({ id: 'website', name: 'Website', client_id: 'client1' }),
  buildProject({ id: 'branding', name: 'Branding', member_ids: ['user1'] }),
  buildProject({ id: 'app', name: 'App' }),
];

function listOptions(documents, member = buildMember()) {
  const tables = createDocumentTables(listRecords({ projects: PROJECTS, ...documents }));
  return listProjectOptions({ tables, member });
}

const getNames = (options) => options.map((option) => option.project.name);

test('listProjectOptions lists the most recently used projects first', () => {
  const timeEntries = [
    buildEntry({ project_id: 'website', start: parseTime('07:00') }),
    buildEntry({ project_id: 'branding', start: parseTime('08:00') }),
    buildEntry({ project_id: 'website', start: parseTime('09:00') }),
  ];

  expect(getNames(listOptions({ timeEntries }))).toEqual(['Website', 'Branding', 'App']);
});

test('listProjectOptions orders by name the projects that only other members have used', () => {
  const timeEntries = [buildEntry({ project_id: 'website', user_id: 'user2' })];

  expect(getNames(listOptions({ timeEntries }))).toEqual(['App', 'Branding', 'Website']);
});

test('listProjectOptions orders the numbers in names by value', () => {
  const projects = [
    buildProject({ id: 'ten', name: 'Phase 10' }),
    buildProject({ id: 'two', name: 'Phase 2' }),
  ];

  expect(getNames(listOptions({ projects }))).toEqual(['Phase 2', 'Phase 10']);
});

test('listProjectOptions omits an archived project', () => {
  expect(listOptions({ projects: [buildProject({ status: 'archived' })] })).toEqual([]);
});

test('listProjectOptions lists only assigned projects for a member', () => {
  expect(getNames(listOptions({}, buildMember({ role: 'member' })))).toEqual(['Branding']);
});

test('searchProjectOptions matches the client name without case or accents', () => {
  const options = listOptions({ clients: [buildClient({ name: 'Müller' })] });

  expect(getNames(searchProjectOptions(options, 'MULL'))).toEqual(['Website']);
});

test('searchProjectOptions tolerates a typo when nothing matches exactly', () => {
  expect(getNames(searchProjectOptions(listOptions({}), 'webiste'))).toEqual(['Website']);
});
