import type { CollectionName, DocumentRecord, DocumentTypes } from '../documents/collections';
import type { ExternalEvent } from '../documents/externalEvent';
import type { TimeEntry } from '../documents/timeEntry';
import { DocumentTable } from './DocumentTable';
import { TimedDocumentTable } from './TimedDocumentTable';

type TablesByCollection = { readonly [C in CollectionName]: DocumentTable<DocumentTypes[C]> };

/** All documents of one workspace. */
export interface DocumentTables extends TablesByCollection {
  readonly timeEntries: TimedDocumentTable<TimeEntry>;
  readonly externalEvents: TimedDocumentTable<ExternalEvent>;
}

export function putRecord<C extends CollectionName>(
  tables: TablesByCollection,
  record: DocumentRecord<C>,
): void {
  tables[record.collection].put(record.document);
}

export function createDocumentTables(records: readonly DocumentRecord[] = []): DocumentTables {
  const tables: DocumentTables = {
    workspaces: new DocumentTable(),
    members: new DocumentTable(),
    clients: new DocumentTable(),
    projects: new DocumentTable(),
    rates: new DocumentTable(),
    todos: new DocumentTable(),
    timeEntries: new TimedDocumentTable(),
    dashboards: new DocumentTable(),
    externalCalendars: new DocumentTable(),
    externalEvents: new TimedDocumentTable(),
    voiceCommands: new DocumentTable(),
  };
  records.forEach((record) => putRecord(tables, record));
  return tables;
}
