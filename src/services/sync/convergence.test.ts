import fc from 'fast-check';

import { installFakeClock } from '../../../test/support/fakeCloud';
import { ACTION_NAMES, MAX_STEP_VALUE, runSchedule } from '../../../test/support/syncSimulation';
import { FIELD_SCHEMAS } from '../../domain/documents/collections';
import { pickEditableFields } from '../../domain/changes/editableFields';
import { countPendingDocuments } from '../../domain/sync/pendingRecords';
import { resolveConflict } from '../../domain/sync/resolveConflict';
import { MS_PER_HOUR, MS_PER_SECOND, MS_PER_WEEK } from '../../domain/time/units';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const TIMEOUT_PER_SCHEDULE_MS = 1000;

const clockSkewArbitrary = fc.constantFrom(
  0,
  2 * MS_PER_SECOND,
  -MS_PER_HOUR,
  MS_PER_HOUR,
  -48 * MS_PER_HOUR,
  520 * MS_PER_WEEK,
);
const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTION_NAMES),
  deviceIndex: fc.nat(2),
  value: fc.nat(MAX_STEP_VALUE),
});
const scheduleArbitrary = fc.record({
  clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary, clockSkewArbitrary),
  steps: fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
});

/** A device's `synced_at` for its own write is an estimate. */
function indexContents(documents) {
  return Object.fromEntries(
    documents.map((document) => [document.id, { ...document, synced_at: 0 }]),
  );
}

function expectConvergence({ server, devices }) {
  for (const { tables } of devices) {
    expect(countPendingDocuments(tables)).toBe(0);
    expect(tables.timeEntries.listRunning().length).toBeLessThanOrEqual(1);
    for (const collection of ['projects', 'timeEntries']) {
      expect(indexContents(tables[collection].listIncludingTombstones())).toEqual(
        indexContents(server.listDocuments(collection)),
      );
    }
  }
}

function expectNoLostEdit({ server, edits }) {
  for (const { collection, after } of edits) {
    const { document } = server.getRecord({ collection, id: after.id });
    expect(resolveConflict(document, after)).toBe(document);
    expect(
      FIELD_SCHEMAS[collection].safeParse(pickEditableFields(collection, document)).error,
    ).toBeUndefined();
  }
}

test(
  'three devices converge on one timer, and lose an edit only to resolveConflict, under random faults',
  () =>
    fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        installFakeClock();

        const outcome = await runSchedule(schedule);

        expectConvergence(outcome);
        expectNoLostEdit(outcome);
      }),
      { seed: 1, numRuns: SCHEDULE_COUNT },
    ),
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
