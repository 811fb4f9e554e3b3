import type { RewriteStyle } from '../../src/domain/documents/client';
import {
  ABBREVIATIONS,
  ACRONYMS,
  MEETING_NOUNS,
  PAST_TENSES,
  PREPOSITIONS,
} from './rewriteVocabulary';

const CLAUSE_SEPARATOR_PATTERN = / [+&] |[,;] |\n/;
const BULLET_PATTERN = /^[-*•] /;
const PAST_TENSE_VERBS = new Set([...PAST_TENSES.values(), 'attended']);

function expandWord(word: string): string {
  return ACRONYMS.has(word) ? word.toUpperCase() : (ABBREVIATIONS.get(word) ?? word);
}

function convertToPastTense(words: readonly string[]): readonly string[] {
  const [firstWord = '', ...otherWords] = words;
  const headWord = firstWord.toLowerCase();
  const isNoun = otherWords[0] === undefined || PREPOSITIONS.has(otherWords[0]);
  if (isNoun)
    return MEETING_NOUNS.has(headWord) ? ['attended', 'a', headWord, ...otherWords] : words;
  return [PAST_TENSES.get(headWord) ?? firstWord, ...otherWords];
}

/** Capitalises a plain first word, and leaves an identifier or a URL as it is. */
export function capitalizeSentence(sentence: string): string {
  return sentence.replace(/^\p{Ll}(?=\p{Ll}*(?:[,;:]? |\.?$))/u, (letter) => letter.toUpperCase());
}

function buildSentence(clauses: readonly (readonly string[])[]): string {
  const phrases = clauses.map((words) => words.join(' '));
  // Without a known verb the note may not be English, so "and" would mix languages.
  const isEnglish = clauses.some(([firstWord = '']) => PAST_TENSE_VERBS.has(firstWord));
  const lastPhrase = phrases.at(-1) ?? '';
  const sentence =
    isEnglish && phrases.length > 1 && !/\b(?:and|but)\b/.test(lastPhrase)
      ? `${phrases.slice(0, -1).join(', ')} and ${lastPhrase}`
      : phrases.join(', ');
  return /[.!?。]$/.test(sentence) ? sentence : `${sentence}.`;
}

/** Expands abbreviations, converts leading verbs to the past tense, joins clauses and punctuates. */
export function rewriteWithRules(note: string, style: RewriteStyle): string {
  const clauses = note
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => clause.trim().replace(BULLET_PATTERN, ''))
    .filter((clause) => clause !== '')
    .map((clause) => clause.split(/\s+/).map(expandWord));
  return capitalizeSentence(
    style === 'concise'
      ? clauses.map((words) => words.join(' ')).join('; ')
      : buildSentence(clauses.map(convertToPastTense)),
  );
}
