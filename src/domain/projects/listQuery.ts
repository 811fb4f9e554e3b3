import type { Totals } from '../revenue/totals';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { includesAllTerms, parseSearchTerms } from '../search/searchTerms';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export interface ListQuery<Status, Sort> {
  searchText: string;
  status: Status;
  sort: Sort;
}

/** The orders that the project and client lists share. */
export const COMMON_SORTS = ['name', 'hours', 'value'] as const;

/** Every name has the same weight, which leaves the order to the alphabetical tie-break. */
export function getCommonSortWeight(sort: (typeof COMMON_SORTS)[number], month: Totals): number {
  if (sort === 'name') return 0;
  return sort === 'hours' ? month.workMs : Number(month.revenue);
}

export function compareByName(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}

/** Returns whether `text` has every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return includesAllTerms(normalizeSearchText(text), parseSearchTerms(searchText));
}
