import type { EntryCsvRow, ParsedEntryCsv } from './csvRows';

/** Returns each person in `rows` with their number of rows, most rows first. */
export function listPeople(rows: readonly EntryCsvRow[]): { person: string; rowCount: number }[] {
  const rowCounts = new Map<string, number>();
  for (const { person } of rows) rowCounts.set(person, (rowCounts.get(person) ?? 0) + 1);
  return [...rowCounts]
    .map(([person, rowCount]) => ({ person, rowCount }))
    .sort((first, second) => second.rowCount - first.rowCount);
}

/** Keeps the rows of `person`. A skipped row stays listed unless it is clearly someone else's. */
export function selectPersonRows(parsed: ParsedEntryCsv, person: string): ParsedEntryCsv {
  const otherPeople = new Set(parsed.rows.map((row) => row.person));
  otherPeople.delete(person);
  return {
    status: 'ok',
    rows: parsed.rows.filter((row) => row.person === person),
    skippedRows: parsed.skippedRows.filter((row) => !row.person || !otherPeople.has(row.person)),
  };
}
