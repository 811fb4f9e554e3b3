import type { DraftTodo } from '../../src/domain/callables/todosFromText';
import { PAST_TENSES } from './rewriteVocabulary';
import { capitalizeSentence } from './rewriteWithRules';
import { extractDuration } from './spokenTime';

const LIST_MARKER_PATTERN = /^(?:(?:[-–*•]|\d+[.)]|[a-z]\)|todo:|\[ ?\]) )+/i;
const TICKED_ITEM_PATTERN = /^(?:[-*•] )?\[x\]/i;
const REQUEST_PATTERN =
  /\b(?:(?:can|could|would) you|please|(?:need|needs|have|remember|forget) to|(?:we|you) (?:should|must))(?: also| please)* (.+)/i;
/** A negation or a courtesy that `REQUEST_PATTERN` would match. */
const NON_REQUEST_PATTERN =
  /(?:n['’]t|\bnot?) (?:need|have) to\b|\blet (?:me|us) know if\b|\b(?:find|see) attached\b/i;
/** The line that starts a signature or the message that is being answered. */
const FOOTER_PATTERN = /^(?:-- ?|-+ ?original message ?-+)$/im;
/** A line break inside a sentence of a hard-wrapped e-mail. */
const LINE_WRAP_PATTERN = /(?<=^.{45,}[a-z,])\n(?=[a-z]+[ ,.?!])/gm;
/** A deadline, or the length of something else, as in "the 30 minute call". */
const NON_ESTIMATE_PATTERN = /\b(?:in|within|next|the|a|our) \S+[ -](?:hours?|minutes?)\b/i;
/** What introduced an estimate that has been removed from the end of a phrase. */
const ESTIMATE_REMAINDER_PATTERN =
  /(?:[ ,:(~–-]|\b(?:about|around|roughly|approx|est|estimated?|should take|takes)\b\.?)+\)?$/i;

/** Splits `phrase` into a title and the estimate that it states. */
export function parseTodoPhrase(phrase: string): DraftTodo {
  const text = phrase.replace(/[.?!]$/, '');
  const { minutes, rest } = extractDuration(text);
  if (minutes === null || NON_ESTIMATE_PATTERN.test(text))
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
    .split(/(?<=[.?!])(?<!\b(?:e\.g|i\.e|approx)\.) /)
    .filter((sentence) => !sentence.endsWith(':') && !NON_REQUEST_PATTERN.test(sentence))
    .flatMap((sentence) => findRequest(sentence) ?? []);
}

/** Reads the list items, English requests and imperative sentences of `text`. */
export function extractTodosWithRules(text: string): DraftTodo[] {
  const [body = ''] = text.replaceAll('\r\n', '\n').split(FOOTER_PATTERN);
  return body
    .replace(LINE_WRAP_PATTERN, ' ')
    .split('\n')
    .flatMap((line) => listPhrases(line.trim().replace(/\s+/g, ' ')))
    .map(parseTodoPhrase);
}
