import dayjs from 'dayjs';

import { CARDINALS } from '../../src/domain/rewrite/facts/numberVocabulary';
import { addDays, formatIsoDate, getWeekStartDate } from '../../src/domain/time/days';

// Each `extract` function returns what it read, and in `rest` the text without that phrase.

const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const UNITS = 'one|two|three|four|five|six|seven|eight|nine';
const NUMBER = `\\d+(?:[.,]\\d+)?|(?:${TENS})(?:[ -](?:${UNITS}))?|[a-z]{3,5}teen|ten|eleven|twelve|${UNITS}|an?(?= )`;
const MINUTES = `(${NUMBER})[ -]?(?:minutes?|mins?|m)`;
const DURATION_PATTERN = new RegExp(
  `(?:\\bfor )?\\b(?:(half|(?:a )?quarter of) an hour|(${NUMBER})( and a half)?[ -]?(?:hours?|hrs?|h)(?:( and a half)|(?: and)? ?${MINUTES}|(\\d\\d))?|${MINUTES})\\b`,
  'i',
);
/** "and" or a comma before another duration or clock range, but not inside "1 hour and 30 minutes". */
const ENTRY_SEPARATOR_PATTERN = new RegExp(
  `(?<!hours?|hrs?|\\d ?h)(?:,| and)+ (?=from \\d|half an hour|(?:${NUMBER}) ?(?:hours?|hrs?|h|minutes?|mins?)\\b)`,
  'i',
);
const CLOCK_TIME = String.raw`(\d\d?(?::\d\d)?(?: ?[ap]m)?|noon|midnight)`;
const CLOCK_RANGE_PATTERN = new RegExp(
  `\\b(?:from )?${CLOCK_TIME} (?:to|until|till) ${CLOCK_TIME}\\b`,
  'i',
);
const CLOCK_START_PATTERN = new RegExp(`\\b(?:starting )?(?:at|from) ${CLOCK_TIME}\\b`, 'i');
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const MONTHS = Array.from({ length: 12 }, (_, index) =>
  dayjs().month(index).format('MMMM').toLowerCase(),
);
const MONTH = MONTHS.join('|');
const DAY_OF_MONTH = String.raw`\d\d?(?:st|nd|rd|th)?`;
const DATE_PHRASES = [
  'today|this (?:morning|afternoon|evening)|yesterday|tomorrow',
  ...WEEKDAYS,
  `(?:${NUMBER}) days? ago`,
  `(?:the )?${DAY_OF_MONTH} (?:of )?(?:${MONTH})|(?:${MONTH}) ${DAY_OF_MONTH}`,
  String.raw`\d{4}-\d\d-\d\d`,
];
const DATE_PATTERN = new RegExp(`\\b(?:(?:on|for|(last)) )?(${DATE_PHRASES.join('|')})\\b`, 'i');
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_HALF_DAY = 12 * 60;

function parseNumber(text = '0'): number {
  if (/^\d/.test(text)) return Number(text.replace(',', '.'));
  const words = text.toLowerCase().split(/[ -]/);
  // An article counts as one.
  return words.reduce((sum, word) => sum + (CARDINALS.get(word) ?? 1), 0);
}

/** Splits "2 hours on A and 1 hour on B" into one phrase for each entry. */
export function splitEntryPhrases(text: string): string[] {
  const phrases = text.split(ENTRY_SEPARATOR_PATTERN);
  return phrases.every((phrase) => extractTimes(phrase).minutes !== null) ? phrases : [text];
}

export function extractDuration(text: string): { minutes: number | null; rest: string } {
  const match = DURATION_PATTERN.exec(text);
  if (!match) return { minutes: null, rest: text };
  const [phrase, fraction, hours, halfBefore, halfAfter, ...minuteTexts] = match;
  const rest = text.replace(phrase, '');
  if (fraction) return { minutes: /half/i.test(fraction) ? 30 : 15, rest };
  const hourCount = parseNumber(hours) + (halfBefore || halfAfter ? 0.5 : 0);
  return { minutes: Math.round(hourCount * 60 + parseNumber(minuteTexts.find(Boolean))), rest };
}

/** Returns minutes after midnight. Without "am" or "pm", 1 to 6 o'clock is in the afternoon. */
function parseClockMinutes(text = ''): number {
  if (/noon/i.test(text)) return MINUTES_PER_HALF_DAY;
  if (/midnight/i.test(text)) return 0;
  const [hour = 0, minute = 0] = text.split(':').map((part) => parseInt(part, 10));
  if (/am/i.test(text)) return (hour % 12) * 60 + minute;
  return (/pm|^[1-6]\b/i.test(text) ? (hour % 12) + 12 : hour) * 60 + minute;
}

/** A time without "am" or "pm" moves by 12 hours if the range would otherwise exceed 12 hours. */
function parseClockRange(startText = '', endText = ''): { start: number; minutes: number } {
  const start = parseClockMinutes(startText);
  const minutes = (parseClockMinutes(endText) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const isAmbiguous = (text: string) => /^(?:[1-9]|1[0-2])(?::\d\d)?$/.test(text);
  if (minutes <= MINUTES_PER_HALF_DAY) return { start, minutes };
  if (isAmbiguous(endText)) return { start, minutes: minutes - MINUTES_PER_HALF_DAY };
  if (isAmbiguous(startText) && /[a-z]/i.test(endText))
    return { start: start + MINUTES_PER_HALF_DAY, minutes: minutes - MINUTES_PER_HALF_DAY };
  return { start, minutes };
}

function formatClockMinutes(minutes: number): string {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Reads "from 9 to 11:30", or a duration with an optional "at 9". */
export function extractTimes(text: string): {
  startTime: string | null;
  endTime: string | null;
  minutes: number | null;
  rest: string;
} {
  const range = CLOCK_RANGE_PATTERN.exec(text);
  if (range) {
    const { start, minutes } = parseClockRange(range[1], range[2]);
    return {
      startTime: formatClockMinutes(start),
      endTime: formatClockMinutes(start + minutes),
      minutes,
      rest: text.replace(range[0], ''),
    };
  }
  const start = CLOCK_START_PATTERN.exec(text);
  return {
    startTime: start && formatClockMinutes(parseClockMinutes(start[1])),
    endTime: null,
    ...extractDuration(text.replace(CLOCK_START_PATTERN, '')),
  };
}

/** A weekday, or a day of a month, means its latest occurrence. `isLast` excludes `today`. */
function parseDate(phrase: string, today: string, isLast: boolean): string {
  const yesterday = addDays(today, -1);
  if (WEEKDAYS.includes(phrase))
    return getWeekStartDate(isLast ? yesterday : today, WEEKDAYS.indexOf(phrase));
  if (phrase === 'yesterday') return yesterday;
  if (phrase === 'tomorrow') return addDays(today, 1);
  if (phrase.endsWith(' ago')) return addDays(today, -parseNumber(phrase.split(' day')[0]));
  const monthIndex = MONTHS.findIndex((month) => phrase.includes(month));
  if (monthIndex === -1) return /^\d/.test(phrase) ? phrase : today;
  const date = dayjs(today)
    .month(monthIndex)
    .date(Number(phrase.replace(/\D/g, '')));
  return formatIsoDate((date.isAfter(today) ? date.subtract(1, 'year') : date).valueOf());
}

/** `date` is null when `text` names none. */
export function extractDate(text: string, today: string): { date: string | null; rest: string } {
  const [, last, phrase] = DATE_PATTERN.exec(text.toLowerCase()) ?? [];
  const date = phrase === undefined ? null : parseDate(phrase, today, last !== undefined);
  return { date, rest: text.replace(DATE_PATTERN, '') };
}

/** Turns "Yesterday I spent an hour" into "I spent an hour Yesterday", which starts with its verb. */
export function moveLeadingDate(clause: string): string {
  const match = DATE_PATTERN.exec(clause);
  if (match?.index !== 0) return clause;
  return `${clause.slice(match[0].length).replace(/^,? /, '')} ${match[0]}`;
}
