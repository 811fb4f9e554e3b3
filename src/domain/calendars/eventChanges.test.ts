import { buildEvent } from '../../../test/support/calendarDocuments';
import {
  buildEntry,
  buildMember,
  buildProject,
  listRecords,
} from '../../../test/support/documents';
import { parseRange } from '../../../test/support/timeRanges';
import { createDocumentTables } from '../tables/documentTables';
import { buildTrackChanges, listUntrackedEvents, suggestProject } from './eventChanges';

const PROJECTS = [
  buildProject({ id: 'website' }),
  buildProject({ id: 'app' }),
  buildProject({ id: 'archived', status: 'archived' }),
];

function suggestProjectId(title, documents) {
  const tables = createDocumentTables(listRecords({ projects: PROJECTS, ...documents }));
  return suggestProject({ tables, member: buildMember() }, title)?.id;
}

test('suggestProject returns the project last used for the title, in any letter case', () => {
  const timeEntries = [
    buildEntry({ description: 'Stand-up', project_id: 'website' }),
    buildEntry({ description: 'stand-up', project_id: 'app', ...parseRange('11:00', '12:00') }),
  ];

  expect(suggestProjectId('Stand-up', { timeEntries })).toBe('app');
});

test('suggestProject matches a tracked event whose description was rewritten', () => {
  const entry = buildEntry({
    description: 'Reviewed designs.',
    project_id: 'app',
    external_event_id: 'event1',
  });

  expect(
    suggestProjectId('Design review', { timeEntries: [entry], externalEvents: [buildEvent()] }),
  ).toBe('app');
});

test.each([
  ['an archived project', 'Stand-up', { project_id: 'archived' }],
  ["another member's entry", 'Stand-up', { project_id: 'app', user_id: 'user2' }],
  ['an empty title', '', { project_id: 'app' }],
])('suggestProject ignores %s', (_subject, title, fields) => {
  const timeEntries = [buildEntry({ description: title, ...fields })];

  expect(suggestProjectId(title, { timeEntries })).toBeUndefined();
});

test('buildTrackChanges leaves the entry of a tracked event unchanged', () => {
  const tables = createDocumentTables(
    listRecords({ timeEntries: [buildEntry({ id: 'user1_event1' })] }),
  );

  expect(buildTrackChanges(tables, buildEvent(), null)).toEqual([
    { type: 'update', collection: 'externalEvents', id: 'event1', fields: { locked: true } },
  ]);
});

describe('listUntrackedEvents with events from two providers', () => {
  function listEventIds(appleFields, timeEntries = []) {
    const externalEvents = [
      buildEvent(),
      buildEvent({ id: 'event2', provider: 'apple', ...appleFields }),
    ];
    const tables = createDocumentTables(listRecords({ externalEvents, timeEntries }));
    return listUntrackedEvents(tables, parseRange('12:00', '18:00')).map(({ id }) => id);
  }

  test('returns one copy of a meeting', () => {
    expect(listEventIds({})).toEqual(['event1']);
  });

  test('returns no copy of a tracked meeting', () => {
    expect(listEventIds({ locked: true }, [buildEntry({ id: 'user1_event2' })])).toEqual([]);
  });

  test('returns both of two simultaneous meetings with different titles', () => {
    expect(listEventIds({ title: 'Dentist' })).toEqual(['event1', 'event2']);
  });
});
