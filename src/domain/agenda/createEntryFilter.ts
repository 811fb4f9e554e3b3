import type { TimeEntry } from '../documents/timeEntry';
import { sortWeekNewestFirst } from '../entries/recentEntries';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { parseSearchTerms } from '../search/searchTerms';
import type { DocumentTables } from '../tables/documentTables';
import { compareByStart } from '../tables/TimedDocumentTable';

type EntryFilter = (entries: readonly TimeEntry[]) => TimeEntry[];

const descriptionsByWeek = new WeakMap<readonly TimeEntry[], string[]>();

function getNormalizedDescriptions(entries: readonly TimeEntry[]): string[] {
  const descriptions =
    descriptionsByWeek.get(entries) ??
    entries.map((entry) => normalizeSearchText(entry.description));
  descriptionsByWeek.set(entries, descriptions);
  return descriptions;
}

function getNormalizedProjectLabels({ projects, clients }: DocumentTables) {
  return new Map<string | null, string>(
    projects.list().map((project) => {
      const clientName = clients.get(project.client_id)?.name ?? '';
      return [project.id, normalizeSearchText(`${project.name} ${clientName}`)];
    }),
  );
}

/**
 * Returns a filter for an array of `listWeeks()` or `listRunning()`. It keeps, newest first, the
 * entries of `userId` that have each word of `query` in their description, project or client.
 */
export function createEntryFilter(
  tables: DocumentTables,
  userId: string,
  query: string,
): EntryFilter {
  const terms = parseSearchTerms(query);
  if (terms.length === 0)
    return (week) => sortWeekNewestFirst(week).filter((entry) => entry.user_id === userId);

  const projectLabels = getNormalizedProjectLabels(tables);
  return (week) => {
    const descriptions = getNormalizedDescriptions(week);
    const matches = week.filter((entry, index) => {
      const projectLabel = projectLabels.get(entry.project_id) ?? '';
      return (
        entry.user_id === userId &&
        terms.every((term) => descriptions[index]?.includes(term) || projectLabel.includes(term))
      );
    });
    // Sorted last, because a search can read every week and match few entries.
    return matches.sort(compareByStart).reverse();
  };
}
