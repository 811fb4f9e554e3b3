import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import type { ExternalEvent, ExternalEventFields } from '../documents/externalEvent';
import type { Project } from '../documents/project';
import { getEntryId, type TimeEntry } from '../documents/timeEntry';
import { buildEntryFields, getProjectAssignmentFields } from '../entries/entryFields';
import { isProjectPickable } from '../entries/projectOptions';
import { listRecentEntries } from '../entries/recentEntries';
import { normalizeSearchText } from '../search/normalizeSearchText';
import type { DocumentTables } from '../tables/documentTables';
import type { TimeRange } from '../time/ranges';
import { deduplicateEvents } from './deduplicateEvents';

/** Every device derives the same id, so tracking `event` twice yields one entry. */
function getTrackedEntryId(event: ExternalEvent): string {
  return getEntryId(event.user_id, event.id);
}

function isEventTracked(tables: DocumentTables, event: ExternalEvent): boolean {
  return tables.timeEntries.get(getTrackedEntryId(event)) !== undefined;
}

/** Returns the events that overlap `range`, by start. A tracked event shows as its entry only. */
export function listUntrackedEvents(tables: DocumentTables, range: TimeRange): ExternalEvent[] {
  // A sync deduplicates one provider, but the iPhone's calendars can repeat another provider's.
  const events = deduplicateEvents(
    tables.externalEvents.listInRange(range),
    ({ locked }) => locked,
  );
  return events.filter((event) => !isEventTracked(tables, event));
}

/** Applies `fields` and locks the event, so that no later sync changes or removes it. */
export function buildEventUpdate(id: string, fields: Partial<ExternalEventFields>): Change {
  return { type: 'update', collection: 'externalEvents', id, fields: { ...fields, locked: true } };
}

/** Locks `event` and creates its entry in `project`. An existing entry is left unchanged. */
export function buildTrackChanges(
  tables: DocumentTables,
  event: ExternalEvent,
  project: Project | null,
): Change[] {
  const lock = buildEventUpdate(event.id, {});
  if (isEventTracked(tables, event)) return [lock];
  const fields = buildEntryFields({
    ...getProjectAssignmentFields(project),
    start: event.start,
    end: event.end,
    description: event.title,
    source: 'calendar',
    external_event_id: event.id,
  });
  return [
    lock,
    { type: 'create', collection: 'timeEntries', id: getTrackedEntryId(event), fields },
  ];
}

/** Returns the project that `member` last used for `title`, among those that they can still pick. */
export function suggestProject(
  { tables, member }: Pick<ChangeContext, 'tables' | 'member'>,
  title: string,
): Project | undefined {
  const normalizedTitle = normalizeSearchText(title.trim());
  if (normalizedTitle === '') return undefined;

  // The source event's title still matches after the entry's description has been rewritten.
  const hasTitle = (entry: TimeEntry) =>
    [entry.description, tables.externalEvents.get(entry.external_event_id)?.title ?? ''].some(
      (text) => normalizeSearchText(text.trim()) === normalizedTitle,
    );
  return listRecentEntries(tables.timeEntries, member.user_id)
    .filter(hasTitle)
    .map((entry) => tables.projects.get(entry.project_id))
    .find((project) => isProjectPickable(member, project));
}
