import { extractFacts } from './facts/extractFacts';
import type { Fact } from './facts/token';

/** Each fact appears once, spelled as in the text that contains it. */
export interface FactMismatches {
  missingFacts: string[];
  addedFacts: string[];
}

function collectKeys(facts: readonly Fact[]): Set<string> {
  return new Set(facts.flatMap((fact) => fact.keys));
}

function countByCanonicalKey(facts: readonly Fact[]): (fact: Fact) => number {
  const counts = new Map<string | undefined, number>();
  for (const { keys } of facts) counts.set(keys[0], (counts.get(keys[0]) ?? 0) + 1);
  return ({ keys }) => counts.get(keys[0]) ?? 0;
}

/** Splits each of `facts` that `otherFacts` state in pieces, as "13 January" states "13/1". */
function splitCompositeFacts(facts: readonly Fact[], otherFacts: readonly Fact[]): Fact[] {
  const otherKeys = collectKeys(otherFacts);
  const hasMatch = (keys: readonly string[]) => keys.some((key) => otherKeys.has(key));
  return facts.flatMap((fact) =>
    fact.componentKeys?.every(hasMatch) && !hasMatch(fact.keys)
      ? fact.componentKeys.map((keys) => ({ ...fact, keys }))
      : fact,
  );
}

function listUnmatchedFacts(facts: readonly Fact[], otherFacts: readonly Fact[]): Fact[] {
  const getOwnCount = countByCanonicalKey(facts);
  const getOtherCount = countByCanonicalKey(otherFacts);
  // A fact that both texts share matches nothing else: "2 pages" cannot also account for "2h".
  const unmatchedKeys = collectKeys(
    otherFacts.filter((fact) => getOtherCount(fact) > getOwnCount(fact)),
  );
  return facts.filter(
    (fact) =>
      !fact.isOptional &&
      getOtherCount(fact) === 0 &&
      !fact.keys.some((key) => unmatchedKeys.has(key)),
  );
}

/** Returns the facts that only one of the texts contains, with their positions. */
export function locateFactMismatches(
  original: string,
  rewritten: string,
): Record<keyof FactMismatches, Fact[]> {
  const originalTokens = extractFacts(original);
  const rewrittenTokens = extractFacts(rewritten);
  const originalFacts = splitCompositeFacts(originalTokens, rewrittenTokens);
  const rewrittenFacts = splitCompositeFacts(rewrittenTokens, originalTokens);
  return {
    missingFacts: listUnmatchedFacts(originalFacts, rewrittenFacts),
    addedFacts: listUnmatchedFacts(rewrittenFacts, originalFacts),
  };
}

function listSpellings(facts: readonly Fact[]): string[] {
  return [...new Set(facts.map((fact) => fact.text))];
}

/**
 * Compares the numbers, amounts, ticket and version ids, URLs, e-mail addresses, mentions and code
 * identifiers of `original` and `rewritten`. Case, surrounding punctuation and notation are ignored.
 */
export function findFactMismatches(original: string, rewritten: string): FactMismatches {
  const { missingFacts, addedFacts } = locateFactMismatches(original, rewritten);
  return { missingFacts: listSpellings(missingFacts), addedFacts: listSpellings(addedFacts) };
}

export function countMismatches({ missingFacts, addedFacts }: FactMismatches): number {
  return missingFacts.length + addedFacts.length;
}
