import {
  AMBIGUOUS_CARDINALS,
  CARDINALS,
  IMPLIED_NUMBERS,
  INDEFINITE_ARTICLES,
  MONTH_NUMBERS,
} from './numberVocabulary';
import { matchAt, readWord, type Token } from './token';
import { listQuantityKeys, readUnitAfter } from './units';

const CARDINAL_SEPARATOR_PATTERN = /[ -](?:(?:and|et|y|e)[ -])?/iy;
const AND_A_HALF_PATTERN = /[ -]and[ -]a[ -]half/iy;
const ARTICLE_AFTER_FRACTION_PATTERN = /(?<=half|quarter)(?: of)? an?\b/iy;
/** A word that has a day of the month on either side. */
const DATED_WORD_PATTERN = /(?<=\b\d\d?\.? )|\S{3,10} \d\d?(?:st|nd|rd|th)?\b/iy;
const NEXT_WORDS_PATTERN = /(?: \S{1,30}){1,3}/y;
/** The cardinal in a German adjective such as "zweistündig". */
const COMPOUND_ADJECTIVE_PATTERN = /^(.{3,14})(?:stündig|minütig|tägig|wöchig|seitig)/;

/** Returns whether `next` continues a cardinal after `previous`: "twenty-five" and "two hundred". */
function isCardinalContinued(previous: number, next: number): boolean {
  if (next >= 100 || previous >= 100) return next !== previous;
  return previous >= 10 && previous % 10 === 0 && next < 10;
}

function sumCardinals(values: readonly number[]): number {
  let total = 0;
  let group = 0;
  for (const value of values) {
    group = value < 100 ? group + value : (group || 1) * value;
    if (value >= 1000) {
      total += group;
      group = 0;
    }
  }
  return total + group;
}

function readCardinalValue(text: string, index: number): { value: number; end: number } | null {
  const values: number[] = [];
  let end = index;
  let separator: string | undefined = '';
  while (separator !== undefined) {
    const word = readWord(text, end + separator.length);
    const value = CARDINALS.get(word.toLowerCase());
    const previous = values.at(-1);
    if (value === undefined || (previous !== undefined && !isCardinalContinued(previous, value)))
      break;
    values.push(value);
    end += separator.length + word.length;
    separator = matchAt(CARDINAL_SEPARATOR_PATTERN, text, end)?.[0];
  }
  if (values.length === 0) return null;
  const half = matchAt(AND_A_HALF_PATTERN, text, end)?.[0] ?? '';
  return { value: sumCardinals(values) + (half ? 0.5 : 0), end: end + half.length };
}

/** Returns the keys that match "an hour" with "1h", and "a login bug" with "1 bug". */
function listArticleKeys(text: string, articleEnd: number): string[] {
  const unit = readUnitAfter(text, articleEnd);
  if (unit) {
    const value = matchAt(AND_A_HALF_PATTERN, text, unit.end) ? '1.5' : '1';
    return listQuantityKeys({ value, units: unit.units });
  }
  const nextWords = matchAt(NEXT_WORDS_PATTERN, text, articleEnd)?.[0].trim().split(' ') ?? [];
  return nextWords.map((word) => `single ${word.slice(0, 3).toLowerCase()}`);
}

/** Returns the keys of the number that the lower-case `word` can stand for, if any. */
function listImpliedKeys(word: string, text: string, wordEnd: number): string[] {
  if (INDEFINITE_ARTICLES.has(word)) return listArticleKeys(text, wordEnd);
  const stem = COMPOUND_ADJECTIVE_PATTERN.exec(word)?.[1] ?? '';
  const value = IMPLIED_NUMBERS.get(word) ?? (stem === 'ein' ? 1 : CARDINALS.get(stem));
  if (value === undefined) return [];
  const article = matchAt(ARTICLE_AFTER_FRACTION_PATTERN, text, wordEnd)?.[0] ?? '';
  const units = readUnitAfter(text, wordEnd + article.length)?.units ?? [];
  return listQuantityKeys({ value: String(value), units });
}

/** Reads a number in words, with its unit: "three", "twenty-five dollars". */
export function readCardinal(text: string, index: number): Token | null {
  const cardinal = readCardinalValue(text, index);
  if (!cardinal) return null;
  const spelling = text.slice(index, cardinal.end).toLowerCase();
  const unit = readUnitAfter(text, cardinal.end);
  const quantity = { value: String(cardinal.value), units: unit?.units ?? [] };
  const keys = listQuantityKeys(quantity);

  if (AMBIGUOUS_CARDINALS.has(spelling) && !unit) {
    const impliedKeys = listImpliedKeys(spelling, text, cardinal.end);
    return { end: cardinal.end, keys: [spelling, ...keys, ...impliedKeys], isOptional: true };
  }
  return { end: unit?.end ?? cardinal.end, keys, quantity };
}

/** Reads the name of a month. Without a day it is optional, as "May" can be a verb or a person. */
export function readMonthName(text: string, index: number): Token | null {
  const word = readWord(text, index);
  const monthNumber = MONTH_NUMBERS.get(word.toLowerCase());
  if (!monthNumber) return null;
  return {
    end: index + word.length,
    keys: [`month ${monthNumber}`],
    isOptional: !matchAt(DATED_WORD_PATTERN, text, index),
  };
}

/** Reads any other word or character. It can match an identifier whose case changed, or imply a number. */
export function readPlainText(text: string, index: number): Token {
  const spelling = readWord(text, index) || text.charAt(index);
  const word = spelling.toLowerCase();
  const end = index + spelling.length;
  return { end, keys: [word, ...listImpliedKeys(word, text, end)], isOptional: true };
}
