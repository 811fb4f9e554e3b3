import { CARDINALS } from '../../src/domain/rewrite/facts/numberVocabulary';
import { addDays, getWeekStartDate } from '../../src/domain/time/days';

// Each `extract` function returns what it read, and in `rest` the text without that phrase.

const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const UNITS = 'one|two|three|four|five|six|seven|eight|nine';
const NUMBER = `\\d+(?:[.,]\\d+)?|(?:${TENS})(?:[ -](?:${UNITS}))?|[a-z]{3,5}teen|ten|eleven|twelve|${UNITS}|an?(?= )`;
const MINUTES = `(${NUMBER})[ -]?(?:minutes?|mins?|m)`;
const DURATION_PATTERN = new RegExp(
  `(?:\\bfor )?\\b(?:(half|(?:a )?quarter of) an hour|(${NUMBER})( and a half)?[ -]?(?:hours?|hrs?|h)(?:( and a half)|(?: and)? ?${MINUTES}|(\\d\\d))?|${MINUTES})\\b`,
  'i',
);
const CLOCK_TIME = String.raw`(\d\d?(?::\d\d)?(?: ?[ap]m)?)`;
const CLOCK_RANGE_PATTERN = new RegExp(
  `\\b(?:from )?${CLOCK_TIME} (?:to|until|till) ${CLOCK_TIME}\\b`,
  'i',
);
const CLOCK_START_PATTERN = new RegExp(`\\b(?:starting )?(?:at|from) ${CLOCK_TIME}\\b`, 'i');
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const DATE_PATTERN = new RegExp(
  `\\b(?:(?:on|for|(last)) )?(today|this (?:morning|afternoon)|yesterday|tomorrow|${WEEKDAYS.join('|')}|\\d{4}-\\d\\d-\\d\\d)\\b`,
  'i',
);
const MINUTES_PER_DAY = 24 * 60;

function parseNumber(text = '0'): number {
  if (/^\d/.test(text)) return Number(text.replace(',', '.'));
  const words = text.toLowerCase().split(/[ -]/);
  // An article counts as one.
  return words.reduce((sum, word) => sum + (CARDINALS.get(word) ?? 1), 0);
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
  const [hour = 0, minute = 0] = text.split(':').map((part) => parseInt(part, 10));
  if (/am/i.test(text)) return (hour % 12) * 60 + minute;
  return (/pm|^[1-6]\b/i.test(text) ? (hour % 12) + 12 : hour) * 60 + minute;
}

function formatClockMinutes(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Reads "from 9 to 11:30", or a duration with an optional "at 9". */
export function extractTimes(text: string): {
  startTime: string | null;
  minutes: number | null;
  rest: string;
} {
  const range = CLOCK_RANGE_PATTERN.exec(text);
  if (range) {
    const start = parseClockMinutes(range[1]);
    const minutes = (parseClockMinutes(range[2]) - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return { startTime: formatClockMinutes(start), minutes, rest: text.replace(range[0], '') };
  }
  const start = CLOCK_START_PATTERN.exec(text);
  return {
    startTime: start && formatClockMinutes(parseClockMinutes(start[1])),
    ...extractDuration(text.replace(CLOCK_START_PATTERN, '')),
  };
}

export function extractDate(text: string, today: string): { date: string; rest: string } {
  const [, last, day = ''] = DATE_PATTERN.exec(text.toLowerCase()) ?? [];
  const rest = text.replace(DATE_PATTERN, '');
  const yesterday = addDays(today, -1);
  if (WEEKDAYS.includes(day))
    return { date: getWeekStartDate(last ? yesterday : today, WEEKDAYS.indexOf(day)), rest };
  if (day === 'yesterday') return { date: yesterday, rest };
  if (day === 'tomorrow') return { date: addDays(today, 1), rest };
  return { date: /^\d/.test(day) ? day : today, rest };
}
