import Fuse from 'fuse.js';

import { getNameKey } from '../projects/findByName';
import type { NameOption, NameQuestion, NameSubject, Proposal } from './proposal';

const MAX_SUGGESTION_COUNT = 4;
const FUZZY_OPTIONS = {
  keys: ['name'],
  threshold: 0.34,
  ignoreLocation: true,
  ignoreDiacritics: true,
};
const NONE_OPTION: NameOption = { kind: 'none', id: 'none', name: '' };

interface NameQuery {
  subject: NameSubject;
  spokenName: string | null;
  candidates: readonly NameOption[];
  /** The name for a new document, or null when none may be created. */
  newName: string | null;
  isOptional: boolean;
}

interface NameResolution {
  /** Undefined until the user answers. */
  option: NameOption | undefined;
  questions: NameQuestion[];
}

/** The resolution of an optional name that was not spoken. */
export const NO_SELECTION: NameResolution = { option: NONE_OPTION, questions: [] };

function listExactMatches(candidates: readonly NameOption[], name: string | null): NameOption[] {
  return candidates.filter(
    (option) => name !== null && getNameKey(option.name) === getNameKey(name),
  );
}

/** Finds misspellings of `name`, and names that are a part of it, as "Acme" is of "Acme Ltd". */
function listCloseMatches(candidates: readonly NameOption[], name: string | null): NameOption[] {
  if (name === null) return [...candidates];
  const similar = new Fuse(candidates, FUZZY_OPTIONS).search(name).map((result) => result.item);
  const contained = candidates.filter((option) =>
    ` ${getNameKey(name)} `.includes(` ${getNameKey(option.name)} `),
  );
  return [...new Set([...similar, ...contained])];
}

/**
 * Selects the one active candidate that has `spokenName`. Anything else becomes a question, in which
 * creating a document is preselected only when no existing one could be meant.
 */
export function resolveName(
  proposal: Proposal,
  { subject, spokenName, candidates, newName, isOptional }: NameQuery,
): NameResolution {
  const exactMatches = listExactMatches(candidates, spokenName);
  const activeMatches = exactMatches.filter((option) => !option.isArchived);
  if (activeMatches.length === 1) return { option: activeMatches[0], questions: [] };

  const isKnown = exactMatches.length > 0;
  const suggestions = isKnown
    ? exactMatches
    : listCloseMatches(candidates, spokenName)
        .filter((option) => !option.isArchived)
        .slice(0, MAX_SUGGESTION_COUNT);
  const creations: NameOption[] =
    newName === null || listExactMatches(candidates, newName).length > 0
      ? []
      : [{ kind: 'new', id: `${proposal.id}-${subject}`, name: newName }];
  const options = [...suggestions, ...creations, ...(isOptional ? [NONE_OPTION] : [])];
  const option =
    options.find(({ id }) => id === proposal.answers[subject]) ??
    (suggestions.length === 0 ? creations[0] : undefined);
  const unknownName = isKnown ? null : spokenName;
  return { option, questions: [{ subject, unknownName, options, selectedId: option?.id ?? null }] };
}
