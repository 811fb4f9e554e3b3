import type { z } from 'zod';

import { clientFieldsSchema, type Client } from './client';
import type { Dashboard } from './dashboard';
import { externalCalendarFieldsSchema, type ExternalCalendar } from './externalCalendar';
import { externalEventFieldsSchema, type ExternalEvent } from './externalEvent';
import type { SyncFields } from './fields';
import type { Member } from './member';
import { projectFieldsSchema, type Project } from './project';
import { rateFieldsSchema, type Rate } from './rate';
import { timeEntryFieldsSchema, type TimeEntry } from './timeEntry';
import { todoFieldsSchema, type Todo } from './todo';
import { voiceCommandFieldsSchema, type VoiceCommand } from './voiceCommand';
import { workspaceFieldsSchema, type Workspace } from './workspace';

export interface DocumentTypes {
  workspaces: Workspace;
  members: Member;
  clients: Client;
  projects: Project;
  rates: Rate;
  todos: Todo;
  timeEntries: TimeEntry;
  dashboards: Dashboard;
  externalCalendars: ExternalCalendar;
  externalEvents: ExternalEvent;
  voiceCommands: VoiceCommand;
}

export type CollectionName = keyof DocumentTypes;

/** The editable fields of each collection that a device writes, parents before children. */
export const FIELD_SCHEMAS = {
  workspaces: workspaceFieldsSchema,
  clients: clientFieldsSchema,
  projects: projectFieldsSchema,
  rates: rateFieldsSchema,
  todos: todoFieldsSchema,
  timeEntries: timeEntryFieldsSchema,
  externalCalendars: externalCalendarFieldsSchema,
  externalEvents: externalEventFieldsSchema,
  voiceCommands: voiceCommandFieldsSchema,
};

export type WritableCollection = keyof typeof FIELD_SCHEMAS;
export type EditableFields<C extends WritableCollection> = z.infer<(typeof FIELD_SCHEMAS)[C]>;

export const OWNER_FIELDS: Record<WritableCollection, 'owner_id' | 'user_id'> = {
  workspaces: 'owner_id',
  clients: 'owner_id',
  projects: 'owner_id',
  rates: 'owner_id',
  todos: 'owner_id',
  timeEntries: 'user_id',
  externalCalendars: 'user_id',
  externalEvents: 'user_id',
  voiceCommands: 'user_id',
};

/** A document with the name of its collection; checking `collection` narrows `document`. */
export type DocumentRecord<C extends CollectionName = CollectionName> = {
  [K in C]: { collection: K; document: DocumentTypes[K] };
}[C];

export interface DocumentKey {
  collection: CollectionName;
  id: string;
}

export function getDocumentPath(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** Returns `document` unless it is missing or a tombstone. */
export function excludeTombstone<T extends SyncFields>(document: T | undefined): T | undefined {
  return document?.deleted_at === null ? document : undefined;
}
