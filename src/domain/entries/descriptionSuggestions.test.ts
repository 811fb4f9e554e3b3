import {
  buildEntry,
  buildMember,
  buildProject,
  listRecords,
} from '../../../test/support/documents';
import { createDocumentTables } from '../tables/documentTables';
import { listDescriptionSuggestions, searchDescriptionSuggestions } from './descriptionSuggestions';

function listSuggestions(documents) {
  const tables = createDocumentTables(listRecords(documents));
  return listDescriptionSuggestions({ tables, member: buildMember() });
}

test('listDescriptionSuggestions lists a repeated description once', () => {
  const timeEntries = [buildEntry({ description: 'Call' }), buildEntry({ description: 'Call ' })];

  expect(listSuggestions({ timeEntries })).toMatchObject([{ description: 'Call' }]);
});

test('listDescriptionSuggestions drops the project when it is archived', () => {
  const projects = [buildProject({ status: 'archived' })];
  const timeEntries = [buildEntry({ description: 'Call', project_id: 'project1' })];

  expect(listSuggestions({ projects, timeEntries })).toMatchObject([{ project: undefined }]);
});

test('searchDescriptionSuggestions matches only the beginning of a word', () => {
  const timeEntries = [
    buildEntry({ description: 'Code review' }),
    buildEntry({ description: 'Wireframes' }),
  ];

  expect(searchDescriptionSuggestions(listSuggestions({ timeEntries }), 're')).toMatchObject([
    { description: 'Code review' },
  ]);
});
