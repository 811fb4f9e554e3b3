export interface Quantity {
  /** A numeral without grouping, with a point as its decimal separator. */
  value: string;
  /** More than one when the spelling is ambiguous, as "m" is. */
  units: readonly string[];
}

export interface Token {
  /** The exclusive end index in the text. */
  end: number;
  /** Every normalised interpretation, the canonical one first. Tokens that share a key are equivalent. */
  keys: readonly string[];
  /** An optional token, such as a plain word or "one", can match a fact but is never reported. */
  isOptional?: boolean;
  /** The keys of each number in a token that can also be written in pieces, such as a date. */
  componentKeys?: readonly (readonly string[])[];
  quantity?: Quantity;
}

export interface Fact extends Token {
  start: number;
  text: string;
}

/** Returns the token that starts at `index` of `text`, or null. */
export type TokenReader = (text: string, index: number) => Token | null;

/** Matches `stickyPattern` exactly at `index` of `text`. */
export function matchAt(
  stickyPattern: RegExp,
  text: string,
  index: number,
): RegExpExecArray | null {
  stickyPattern.lastIndex = index;
  return stickyPattern.exec(text);
}

// Only cased letters, so that an identifier ends where Chinese or Japanese text resumes.
const WORD_PATTERN = /[\p{Lu}\p{Ll}\p{M}]+/uy;

/** Returns the word that starts at `index` of `text`, or an empty string. */
export function readWord(text: string, index: number): string {
  return matchAt(WORD_PATTERN, text, index)?.[0] ?? '';
}
