import fc from 'fast-check';

import { exportCsvText, importCsvText, readCsvFixture } from '../../../test/support/csv';
import { buildClient, buildEntry, buildProject, buildTodo } from '../../../test/support/documents';
import { createTestStore } from '../../../test/support/testStore';
import { setTimeZone } from '../../../test/support/timeZone';
import { findRangeError } from '../entries/findRangeError';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { parseEntryCsv } from './parseEntryCsv';

const SEED = 20270113;

const syntaxArbitrary = fc.constantFrom(...',;|\t"\'\r\n=+-@ /:.019\uFEFF');
const textArbitrary = fc.string({
  unit: fc.oneof(syntaxArbitrary, fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })),
});

const entryArbitrary = fc
  .record({
    start: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }),
    durationMs: fc.integer({ min: MS_PER_MINUTE, max: MS_PER_DAY }),
    description: textArbitrary,
    billable: fc.boolean(),
    is_break: fc.boolean(),
    utc_offset_min: fc.constantFrom(-720, -210, 0, 60, 345, 840),
    assignment: fc.constantFrom(
      {},
      { project_id: 'project1' },
      { project_id: 'project1', task_id: 'todo1' },
      { project_id: 'project2' },
    ),
  })
  .map(({ durationMs, assignment, ...fields }) =>
    buildEntry({ ...fields, ...assignment, end: fields.start + durationMs }),
  );

const corruptedFileArbitrary = fc
  .tuple(
    fc
      .constantFrom('toggl-classic', 'toggl-report', 'clockify-day-first', 'harvest')
      .map(readCsvFixture),
    fc.nat(600),
    fc.nat(12),
    textArbitrary,
  )
  .map(
    ([text, index, deleteCount, insertion]) =>
      text.slice(0, index) + insertion + text.slice(index + deleteCount),
  );

/** Replaces ids, which an import assigns afresh, with names. */
function serializeEntries({ timeEntries, projects, clients, todos }): string[] {
  return timeEntries
    .list()
    .map(({ start, end, description, billable, is_break, utc_offset_min, project_id, task_id }) => {
      const project = projects.get(project_id);
      const names = [
        project?.name,
        clients.get(project?.client_id)?.name,
        todos.get(task_id)?.title,
      ];
      return JSON.stringify({ start, end, description, billable, is_break, utc_offset_min, names });
    })
    .sort();
}

test('export then import restores any entries exactly', async () => {
  setTimeZone('America/Los_Angeles');

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary),
      fc.boolean(),
      async (timeEntries, hasDecimalComma) => {
        const source = await createTestStore({
          clients: [buildClient({ name: '=Müller; "GmbH"' })],
          projects: [
            buildProject({ name: '-', client_id: 'client1' }),
            buildProject({ id: 'project2', name: '-' }),
          ],
          todos: [buildTodo({ title: '@home, later' })],
          timeEntries,
        });
        const target = await createTestStore();

        importCsvText(target.store, exportCsvText(source.store, { hasDecimalComma }));

        expect(serializeEntries(target.tables)).toEqual(serializeEntries(source.tables));
      },
    ),
    { seed: SEED, numRuns: 200 },
  );
});

test('parseEntryCsv never throws', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), textArbitrary, corruptedFileArbitrary),
      (text) => {
        expect(() => parseEntryCsv(text)).not.toThrow();
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test('parseEntryCsv returns only valid time ranges from a corrupted file', () => {
  fc.assert(
    fc.property(corruptedFileArbitrary, (text) => {
      const { rows = [] } = parseEntryCsv(text);

      expect(rows.filter(findRangeError)).toEqual([]);
    }),
    { seed: SEED, numRuns: 500 },
  );
});
