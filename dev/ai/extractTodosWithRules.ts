import type { DraftTodo } from '../../src/domain/callables/todosFromText';
import { PAST_TENSES } from './rewriteVocabulary';
import { capitalizeSentence } from './rewriteWithRules';
import { extractDuration } from './spokenTime';

const LIST_MARKER_PATTERN = /^(?:(?:[-*•]|\d+[.)]|todo:|\[ ?\]) )+/i;
const TICKED_ITEM_PATTERN = /^(?:[-*•] )?\[x\]/i;
const REQUEST_PATTERN =
  /\b(?:(?:can|could|would) you|please|(?:need|needs|have|remember|forget) to|(?:we|you) (?:should|must))(?: also| please)* (.+)/i;
const DEADLINE_PATTERN = /\b(?:in|within|next) \S+ (?:hours?|minutes?)\b/i;
/** What introduced an estimate that has been removed from the end of a phrase. */
const ESTIMATE_REMAINDER_PATTERN =
  /(?:[ ,:(~–-]|\b(?:about|around|roughly|approx|est|estimated?|should take|takes)\b\.?)+\)?$/i;

/** Splits `phrase` into a title and the estimate that it states. */
export function parseTodoPhrase(phrase: string): DraftTodo {
  const text = phrase.replace(/[.?!]$/, '');
  const { minutes, rest } = extractDuration(text);
  if (minutes === null || DEADLINE_PATTERN.test(text))
    return { title: capitalizeSentence(text), estimateMinutes: null };
  const title = rest.replace(/ +/g, ' ').replace(ESTIMATE_REMAINDER_PATTERN, '').trim();
  return { title: capitalizeSentence(title), estimateMinutes: minutes };
}

function findRequest(sentence: string): string | undefined {
  const [firstWord = '', secondWord] = sentence.toLowerCase().split(' ');
  const isImperative = PAST_TENSES.has(firstWord) && secondWord !== undefined;
  return isImperative ? sentence : REQUEST_PATTERN.exec(sentence)?.[1];
}

function listPhrases(line: string): string[] {
  if (TICKED_ITEM_PATTERN.test(line) || line.startsWith('>')) return [];
  if (LIST_MARKER_PATTERN.test(line)) return [line.replace(LIST_MARKER_PATTERN, '')];
  return line
    .split(/(?<=[.?!]) /)
    .filter((sentence) => !sentence.endsWith(':'))
    .flatMap((sentence) => findRequest(sentence) ?? []);
}

/** Reads the list items, English requests and imperative sentences of `text`. */
export function extractTodosWithRules(text: string): DraftTodo[] {
  return text
    .split('\n')
    .flatMap((line) => listPhrases(line.trim().replace(/\s+/g, ' ')))
    .map(parseTodoPhrase);
}
