import { getOrCreate } from '../../maps/getOrCreate';
import { matchAt, type Quantity } from './token';

/** Units that are part of the fact: "$500" matches neither "€500" nor "500". */
const AMOUNT_UNITS = {
  USD: '$|us$|usd|dollar|dollars|bucks|us dollars|us-dollar|dólar|dólares|dollari|долларов|ドル|美元',
  EUR: '€|eur|euro|euros|евро|ユーロ|欧元',
  GBP: '£|gbp|pound|pounds|quid|pfund|libras|sterline',
  JPY: '¥|jpy|yen|円',
  CNY: '¥|cny|rmb|yuan|元',
  INR: '₹|inr|rs|rupees',
  BRL: 'r$|brl|reais',
  CHF: 'chf|franken|francs',
  PLN: 'pln|zł|złotych',
  RUB: '₽|руб|рубля|рублей',
  CAD: 'cad|c$|ca$|canadian dollars',
  AUD: 'aud|a$|au$|australian dollars',
  percent:
    '%|pct|percent|per cent|prozent|procent|pour cent|por ciento|por cento|per cento|процентов',
};

/** Units that conflict only with each other, so that a spelling missing here raises no mismatch. */
const MEASUREMENT_UNITS = {
  millisecond: 'ms|millisecond|milliseconds',
  second: 's|sec|secs|seconds|sekunden|secondes|segundos|secondi',
  minute: 'm|min|mins|minute|minutes|minuten|minuto|minutos|minuti|мин|минут|分钟|分',
  hour: 'h|hr|hrs|hour|hours|std|stunde|stunden|heure|heures|hora|horas|ora|ore|uur|ч|час|часа|часов|時間|小时',
  day: 'd|day|days|tag|tage|tagen|jour|jours|día|días|dia|dias|giorno|giorni|dagen',
  week: 'wk|wks|week|weeks|woche|wochen|semaine|semaines|semana|semanas|settimane|weken',
  month: 'month|months|monat|monate|monaten|mois|meses|mesi|maanden',
  year: 'yr|yrs|year|years|jahr|jahre|jahren|años|anos|anni|jaar',
  am: 'am|a.m',
  pm: 'pm|p.m',
  millimetre: 'mm|millimetres|millimeters',
  centimetre: 'cm|centimetres|centimeters',
  metre: 'm|metre|metres|meter|meters|mètres|metros|metri',
  squareMetre: 'm2|m²|qm|sqm',
  kilometre: 'km|kilometres|kilometers|kilometer',
  foot: 'ft|foot|feet',
  mile: 'mile|miles',
  milligram: 'mg|milligrams',
  gram: 'g|grams',
  kilogram: 'kg|kilos|kilograms',
  pound: 'lb|lbs|pound|pounds',
  kilobyte: 'kb|kilobytes',
  megabyte: 'mb|megabytes',
  gigabyte: 'gb|gigabytes',
  terabyte: 'tb|terabytes',
  // The letters of "flat 12b" and "32A" behave as units do.
  a: 'a|amp|amps',
  b: 'b',
  c: 'c|°c',
  f: 'f|°f',
  // "3 CAD drawings" is not an amount.
  drawing: 'cad',
};

const UNITS_BY_SPELLING = new Map<string, string[]>();
for (const [unit, spellings] of Object.entries({ ...AMOUNT_UNITS, ...MEASUREMENT_UNITS })) {
  for (const spelling of spellings.split('|')) {
    getOrCreate(UNITS_BY_SPELLING, spelling, () => []).push(unit);
  }
}

const UNIT_ALTERNATIVES = [...UNITS_BY_SPELLING.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|')
  .replace(/[$.]/g, '\\$&');
const UNIT_PATTERN = new RegExp(`(?:${UNIT_ALTERNATIVES})(?![a-zß-öø-žа-я])|[%€]`, 'iy');
const UNIT_SEPARATOR_PATTERN = /[.,]- ?|[ -]/y;

/** Returns the unit whose spelling starts at `index` of `text`, or null. */
export function readUnit(text: string, index: number): { units: string[]; end: number } | null {
  const spelling = matchAt(UNIT_PATTERN, text, index)?.[0] ?? '';
  const units = UNITS_BY_SPELLING.get(spelling.toLowerCase());
  return units ? { units, end: index + spelling.length } : null;
}

export function isCurrency(unit: string): boolean {
  return unit in AMOUNT_UNITS && unit !== 'percent';
}

/** Returns the unit after a number that ends at `numberEnd`: "2h", "2-hour" or "500,- €". */
export function readUnitAfter(text: string, numberEnd: number): ReturnType<typeof readUnit> {
  const separator = matchAt(UNIT_SEPARATOR_PATTERN, text, numberEnd)?.[0] ?? '';
  const unit = readUnit(text, numberEnd + separator.length);
  if (!unit || separator === '') return unit;
  // In "2 $50 vouchers", "2 H1 tags" and "2 d'entre eux" the spelling belongs to the next token.
  return /\d|'[^ ]/y.test(text.slice(unit.end, unit.end + 2)) ? null : unit;
}

function listUnitKeys(value: string, unit: string): string[] {
  // Trailing zeros distinguish versions 2.1 and 2.10, but not $2.1 and $2.10.
  const key = `${/^\d+\.\d+$/.test(value) ? Number(value) : value} ${unit}`;
  if (unit === 'hour') return [key, `duration ${Number(value) * 60 || value}`];
  return unit === 'minute' ? [key, `duration ${value}`] : [key];
}

/** Returns the keys of a number without a unit, which matches the same value in any measurement unit. */
export function listNumberKeys(value: string): string[] {
  return [value, ...Object.keys(MEASUREMENT_UNITS).map((unit) => `${value} ${unit}`)];
}

export function listQuantityKeys({ value, units }: Quantity): string[] {
  return units.length === 0
    ? listNumberKeys(value)
    : units.flatMap((unit) => listUnitKeys(value, unit));
}
