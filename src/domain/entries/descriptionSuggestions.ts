import type { Member } from '../documents/member';
import type { Project } from '../documents/project';
import { parseSearchTerms } from '../search/searchTerms';
import type { DocumentTables } from '../tables/documentTables';
import { isProjectPickable } from './projectOptions';
import { listRecentEntries } from './recentEntries';

const MAX_SUGGESTION_COUNT = 3;

export interface DescriptionSuggestion {
  key: string;
  description: string;
  /** Undefined when the earlier entry has no project, or one that can no longer be picked. */
  project: Project | undefined;
  words: string[];
}

/** Returns each distinct description and project among the recent work of `member`, newest first. */
export function listDescriptionSuggestions({
  tables,
  member,
}: {
  tables: DocumentTables;
  member: Member;
}): DescriptionSuggestion[] {
  const suggestions = new Map<string, DescriptionSuggestion>();
  for (const entry of listRecentEntries(tables.timeEntries, member.user_id)) {
    const description = entry.description.trim();
    const entryProject = tables.projects.get(entry.project_id);
    const project = isProjectPickable(member, entryProject) ? entryProject : undefined;
    const key = `${project?.id}/${description}`;
    if (description === '' || entry.is_break || suggestions.has(key)) continue;
    suggestions.set(key, {
      key,
      description,
      project,
      words: parseSearchTerms(description),
    });
  }
  return [...suggestions.values()];
}

/** Returns the first few suggestions in which every word of `typedText` begins a word. */
export function searchDescriptionSuggestions(
  suggestions: readonly DescriptionSuggestion[],
  typedText: string,
): DescriptionSuggestion[] {
  const terms = parseSearchTerms(typedText);
  return suggestions
    .filter(({ words }) => terms.every((term) => words.some((word) => word.startsWith(term))))
    .slice(0, MAX_SUGGESTION_COUNT);
}
