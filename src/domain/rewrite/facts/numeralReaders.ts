import { matchAt, type Token } from './token';
import { isCurrency, listNumberKeys, listQuantityKeys, readUnit, readUnitAfter } from './units';

const DATE_PATTERN = /(?:\d{4}-\d\d-\d\d|\d\d?\.\d\d?\.\d{4}|\d\d?\/\d\d?(?:\/\d{2,4})?)(?!\d)/y;
const CLOCK_TIME_PATTERN =
  /(\d\d?)(?::(\d\d)|(?:\.(\d\d))?(?= ?[ap]\.?m\b))(?: ?([ap])\.?m\b)?(?!\d)/iy;
/** An abbreviated label that a rewrite may spell out: "v2.1", "ch3", "p.12", "Q3", "x2". */
const LABELLED_NUMBER_PATTERN =
  /(?:(?:v|ver|rev|ch|kap|pp?|pg|pt|no|nr|ep|fig|inv|rm|rnd|wk|kw|q|r|x)\.?|(?:phase|step|top|on|to)-?|version )(\d+(?:\.\d+)*)(?!\w|\.\d)/iy;
const NUMERAL_PATTERN =
  /\d{1,3}(?:[ ']\d{3}){1,4}(?:[.,]\d+)?(?!\d)|\d+(?:[.,]\d+)*|(?<=^|[ $€£])\.\d+/y;
const GROUPED_NUMERAL_PATTERN = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d+)?$/;
const THOUSANDS_SUFFIX_PATTERN = /(?:k| thousand| tausend| tsd)\b/iy;
const MILLIONS_SUFFIX_PATTERN =
  / ?(?:mio|millions?|millionen|millones)\b|(?<=[$€£][\d.,]{1,8})m\b/iy;
/** A hyphen is a minus sign unless it is a bullet, part of a range, or a dash before "2h" or "20%". */
const NEGATIVE_NUMBER_PATTERN = /(?<=[a-z:=] )-(\d+(?:[.,]\d+)?)(?![\w%]|[.,:]\d)/iy;
const ONE_TO_ONE_PATTERN = /1-2-1(?![-.]?\d)/y;
const PREVIOUS_WORD_PATTERN = /(?<=\b([a-z]{1,20}) ?)/iy;
const NEXT_WORD_PREFIX_PATTERN = / (\S{3})/y;

function trimZeros(numeral: string): string {
  return numeral.replace(/^0+(?=\d)/, '').replace(/^(\d+)\.0+$/, '$1');
}

/** Removes grouping and leading zeros from `numeral`, and writes its decimal separator as a point. */
function normalizeNumeral(numeral: string): string {
  const groupSeparator = GROUPED_NUMERAL_PATTERN.exec(numeral)?.[1];
  const ungrouped = groupSeparator ? numeral.replaceAll(groupSeparator, '') : numeral;
  return trimZeros(ungrouped.replace(/[ ']/g, '').replaceAll(',', '.').replace(/^\./, '0.'));
}

function listComponentKeys(components: readonly string[]): string[][] {
  return components
    .map(normalizeNumeral)
    .map((value) => [...listNumberKeys(value), `month ${value}`]);
}

/** Reads a date or a fraction: "2027-01-13", "13.01.2027", "1/13" or "1/2". */
export function readDate(text: string, index: number): Token | null {
  const date = matchAt(DATE_PATTERN, text, index)?.[0];
  if (!date) return null;
  const components = date.includes('-') ? date.split('-').reverse() : date.split(/[./]/);
  return {
    end: index + date.length,
    keys: [components.map(Number).join('/'), ...(date === '1/2' ? listNumberKeys('0.5') : [])],
    componentKeys: listComponentKeys(components),
  };
}

/** Reads "9:30", "3pm" or "3.30 p.m.", which also matches "15:30". */
export function readClockTime(text: string, index: number): Token | null {
  const match = matchAt(CLOCK_TIME_PATTERN, text, index);
  if (!match) return null;
  const end = index + match[0].length;
  const hour = Number(match[1]);
  const minutes = match[2] ?? match[3] ?? '00';
  const fraction = minutes === '00' ? '' : `.${minutes}`;
  const meridiem = match[4]?.toLowerCase();

  if (meridiem) {
    const hourOfDay = (hour % 12) + (meridiem === 'p' ? 12 : 0);
    return { end, keys: [hour, hourOfDay].map((value) => `${value}${fraction} ${meridiem}m`) };
  }
  return {
    end,
    keys: [...listNumberKeys(`${hour}${fraction}`), `duration ${hour * 60 + Number(minutes)}`],
    componentKeys: listComponentKeys([String(hour), minutes]),
  };
}

export function readLabelledNumber(text: string, index: number): Token | null {
  const [spelling, numeral] = matchAt(LABELLED_NUMBER_PATTERN, text, index) ?? [];
  if (!spelling || !numeral) return null;
  return {
    end: index + spelling.length,
    // The point of "v2.100" does not group thousands.
    keys: [spelling.toLowerCase().replace('-', ''), trimZeros(numeral)],
  };
}

/** Reads "1-2-1", whose 2 stands for "to". */
export function readOneToOne(text: string, index: number): Token | null {
  const spelling = matchAt(ONE_TO_ONE_PATTERN, text, index)?.[0];
  return spelling ? { end: index + spelling.length, keys: [spelling, '1'] } : null;
}

export function readNegativeNumber(text: string, index: number): Token | null {
  const [spelling, numeral] = matchAt(NEGATIVE_NUMBER_PATTERN, text, index) ?? [];
  if (!spelling || !numeral || readUnitAfter(text, index + spelling.length)) return null;
  return { end: index + spelling.length, keys: [`-${normalizeNumeral(numeral)}`] };
}

/** Reads what precedes the digits of "$500", "EUR 500" or "#12". */
function readPrefix(text: string, index: number): { units: string[]; end: number } {
  const unit = readUnit(text, index);
  if (!unit?.units.some(isCurrency))
    return { units: [], end: text[index] === '#' ? index + 1 : index };
  return { units: unit.units, end: text[unit.end] === ' ' ? unit.end + 1 : unit.end };
}

/** Returns the value of `numeral`, multiplied by a suffix such as "k" at `numeralEnd`. */
function readScaledValue(text: string, numeral: string, numeralEnd: number) {
  const value = normalizeNumeral(numeral);
  const thousandsSuffix = matchAt(THOUSANDS_SUFFIX_PATTERN, text, numeralEnd)?.[0];
  const suffix = thousandsSuffix ?? matchAt(MILLIONS_SUFFIX_PATTERN, text, numeralEnd)?.[0];
  const scaledValue = Number(`${value}e${thousandsSuffix ? 3 : 6}`);
  if (!suffix || Number.isNaN(scaledValue)) return { value, end: numeralEnd };
  return { value: String(scaledValue), end: numeralEnd + suffix.length };
}

/** Returns the keys that match "iOS 17" with "iOS17", and "1 bug" with "a bug". */
function listContextKeys(text: string, value: string, start: number, end: number): string[] {
  const previousWord = matchAt(PREVIOUS_WORD_PATTERN, text, start)?.[1];
  const nextWordPrefix = matchAt(NEXT_WORD_PREFIX_PATTERN, text, end)?.[1];
  return [
    ...(previousWord ? [`${previousWord}${value}`] : []),
    ...(nextWordPrefix && text.slice(start, end) === '1' ? [`single ${nextWordPrefix}`] : []),
  ].map((key) => key.toLowerCase());
}

/** Reads a number in digits, with its currency or unit. */
export function readQuantity(text: string, index: number): Token | null {
  const prefix = readPrefix(text, index);
  const numeral = matchAt(NUMERAL_PATTERN, text, prefix.end)?.[0];
  if (!numeral) return null;
  const { value, end } = readScaledValue(text, numeral, prefix.end + numeral.length);
  // "3,4" can be a list, "2 404" two numbers, and "13.1." a date.
  const components = numeral.split(text[end] === '.' ? /[ ,.]/ : /[ ,]/);
  const componentKeys = components.length > 1 ? listComponentKeys(components) : undefined;

  const unit = readUnitAfter(text, end);
  const suffix = prefix.units.length === 0 || unit?.units.some(isCurrency) ? unit : null;
  const quantity = { value, units: suffix?.units ?? prefix.units };
  if (quantity.units.length > 0) {
    return { end: suffix?.end ?? end, keys: listQuantityKeys(quantity), componentKeys, quantity };
  }

  const keys = [...listNumberKeys(value), numeral, ...listContextKeys(text, value, index, end)];
  return { end, keys, componentKeys, quantity };
}
