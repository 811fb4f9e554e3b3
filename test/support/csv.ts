import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { applyImport } from '../../src/domain/csv/applyImport';
import { exportEntryCsv } from '../../src/domain/csv/exportEntryCsv';
import { runToCompletion } from '../../src/domain/csv/incrementalTask';
import { parseEntryCsv } from '../../src/domain/csv/parseEntryCsv';
import { planImport } from '../../src/domain/csv/planImport';
import { ALL_TIME } from '../../src/domain/revenue/aggregateEntries';
import type { AppStore } from '../../src/store/appState';
import { pickProjectColor } from '../../src/theme/projectColors';

type ExportOptions = Partial<Parameters<typeof exportEntryCsv>[1]>;

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `imported${idCount}`;
}

export function readCsvFixture(name: string): string {
  return readFileSync(path.resolve('test/fixtures/csv', `${name}.csv`), 'utf8');
}

export function exportCsvText(store: AppStore, options: ExportOptions = {}): string {
  return runToCompletion(exportEntryCsv(store.getState(), { range: ALL_TIME, ...options })).text;
}

/** Returns the cells under `header`, as a spreadsheet would split them. */
export function readCsvColumn(text: string, header: string): (string | undefined)[] {
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return data.map((row) => row[header]);
}

export function planCsvImport(store: AppStore, text: string) {
  const parsed = parseEntryCsv(text);
  if (parsed.status === 'error') throw new Error(`parseEntryCsv failed with ${parsed.reason}`);
  return runToCompletion(
    planImport(parsed, { ...store.getState(), createId, pickColor: pickProjectColor }),
  );
}

/** Parses, plans and applies `text`, and returns the inverse changes. */
export function importCsvText(store: AppStore, text: string) {
  return runToCompletion(applyImport(planCsvImport(store, text).changes, store.getState()));
}
