import { readCodeSymbol, readTicketId, readUrl, readVerbatimIdentifier } from './identifierReaders';
import { readCardinal, readMonthName, readPlainText } from './numberWordReaders';
import {
  readClockTime,
  readDate,
  readLabelledNumber,
  readNegativeNumber,
  readOneToOne,
  readQuantity,
} from './numeralReaders';
import type { Fact, Token, TokenReader } from './token';
import { listQuantityKeys } from './units';

/** In order of precedence: the digits of a URL or a ticket id are not a number. */
const TOKEN_READERS: readonly TokenReader[] = [
  readUrl,
  readVerbatimIdentifier,
  readDate,
  readClockTime,
  readOneToOne,
  readNegativeNumber,
  readQuantity,
  readLabelledNumber,
  readTicketId,
  readCodeSymbol,
  readCardinal,
  readMonthName,
];

/** Replaces typographic and non-Latin variants with ASCII. Every character keeps its index. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u00a0\u2009\u202f]/g, ' ')
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[０-９Ａ-Ｚａ-ｚ＃＄％＠￥]/g, (character) => character.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - '०'.charCodeAt(0)));
}

function readToken(text: string, index: number): Token {
  for (const read of TOKEN_READERS) {
    const token = read(text, index);
    if (token) return token;
  }
  return readPlainText(text, index);
}

/** Adds the keys that adjacent quantities share: the unit of "10-15%" and the total of "1h 30m". */
function linkQuantities(first: Fact, second: Fact, separator: string): void {
  if (!first.quantity || !second.quantity) return;
  const { value: firstValue, units: firstUnits } = first.quantity;
  const { value: secondValue, units: secondUnits } = second.quantity;

  if (/^ ?(?:->?|→|to|bis|auf|à) ?$/.test(separator)) {
    if (firstUnits.length === 0)
      first.keys = [...first.keys, ...listQuantityKeys({ value: firstValue, units: secondUnits })];
    if (secondUnits.length === 0)
      second.keys = [
        ...second.keys,
        ...listQuantityKeys({ value: secondValue, units: firstUnits }),
      ];
  }

  const isMinutes = secondUnits.includes('minute')
    ? /^(?: | and | und | et | y | e )?$/.test(separator)
    : separator === '';
  if (firstUnits.includes('hour') && isMinutes) {
    const totalKey = `duration ${Number(firstValue) * 60 + Number(secondValue)}`;
    first.keys = [...first.keys, totalKey];
    second.keys = [...second.keys, totalKey];
  }
}

/** Splits `text` into facts and optional tokens, in time linear in its length. */
export function extractFacts(text: string): Fact[] {
  const normalizedText = normalizeCharacters(text);
  const facts: Fact[] = [];
  let previousQuantity: Fact | undefined;
  let index = 0;
  while (index < text.length) {
    if (/\s/.test(text.charAt(index))) {
      index += 1;
      continue;
    }
    const token = readToken(normalizedText, index);
    const fact = { ...token, start: index, text: text.slice(index, token.end) };
    if (fact.quantity) {
      if (previousQuantity)
        linkQuantities(previousQuantity, fact, normalizedText.slice(previousQuantity.end, index));
      previousQuantity = fact;
    }
    facts.push(fact);
    index = token.end;
  }
  return facts;
}
