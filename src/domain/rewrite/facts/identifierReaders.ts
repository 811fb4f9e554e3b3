import { matchAt, type Token } from './token';

// A pattern that can fail after a long scan has bounded quantifiers, which keeps extraction linear.

const URL_PATTERN =
  /(?:[a-z]{2,12}:\/\/|www\.|localhost:|(?:[a-z\d-]{1,63}\.){1,6}[a-z]{2,12}(?::\d{2,5})?(?=\/|\?\w))[^\s<>"`“”«»—\u3000-\uffef]+/iy;
const EMAIL_PATTERN =
  /[\p{Lu}\p{Ll}\d_][\p{Lu}\p{Ll}\d_.+'-]{0,63}@(?:[\p{Lu}\p{Ll}\d-]{1,63}\.){1,6}[A-Za-z]{2,24}/uy;
const MENTION_PATTERN = /(?<!\w)@[\p{Lu}\p{Ll}_](?:[.-]?[\p{Lu}\p{Ll}\d_])*/uy;
const TICKET_ID_PATTERN =
  /(?!(?:mid|pre|post|re)-(?:[a-z]|20\d\d\b(?!-)))(?:[a-z][a-z\d]{0,19}-){1,3}\d+(?:[.-]\d+)*[a-z\d]*/iy;
const SYMBOL_PATTERN = /[a-z_]\w{0,99}(?:(?:\.|::)[a-z_]\w{0,99}|(?<=\d)\.\d+){0,12}/iy;
const VERB_AFTER_POINT_PATTERN = /^[a-z]+\.([a-z]{3,}ed|built|made|met|ran|sent|wrote)$/;

/** Identifiers that are compared as written, apart from case. */
const VERBATIM_PATTERNS = [
  EMAIL_PATTERN,
  MENTION_PATTERN,
  // A path from the root, a path to a file, and a branch name.
  /(?<![^\s("'`“])(?:~|\.\.?)?\/[a-z_.](?:[\w./:-]*\w)/iy,
  /\w[\w-]{1,40}\/(?:[\w.-]{1,40}\/){0,12}[\w.-]{1,60}\.[a-z]{1,5}\b/iy,
  /(?:feature|feat|fix|bugfix|hotfix|chore)\/\w{1,40}(?:-\w+)+/iy,
  // A file or host name with hyphens.
  /(?:\w{1,30}-){1,6}\w{1,30}(?:\.[a-z]{2,12}){1,3}\b/iy,
  // A hidden file.
  /(?<![^\s("'`“])\.[a-z]{3,}(?:\.\w+)*/iy,
  // The pre-release label of a version.
  /(?<=\d-)(?:alpha|beta|rc)\b/iy,
  // A command-line flag.
  /(?<![\w-])--[a-z]+(?:-[a-z\d]+)*/iy,
  // A commit hash or UUID, and a colour.
  /(?=\d{0,39}[a-f])(?=[a-f]{0,39}\d)[\da-f]{7,40}(?:-[\da-f]{4,12}){0,4}\b/iy,
  /#(?=\d{0,5}[a-f])[\da-f]{6}\b/iy,
  // A language name that ends in punctuation.
  /(?:c\+\+|[cf]#)(?!\d)/iy,
];

/** Product names that look like code, by the abbreviations that a rewrite may expand to them. */
const PRODUCT_ALIASES = new Map(
  Object.entries({
    javascript: ['js'],
    typescript: ['ts'],
    'node.js': ['node', 'nodejs'],
    'next.js': ['next', 'nextjs'],
    'vue.js': ['vue', 'vuejs'],
    postgresql: ['postgres', 'pg', 'psql'],
    mongodb: ['mongo'],
    macos: ['mac', 'osx'],
    graphql: ['gql'],
    github: ['gh'],
    wordpress: ['wp'],
    woocommerce: ['woo'],
    powerpoint: ['ppt', 'pptx'],
    quickbooks: ['qb', 'qbo'],
    linkedin: ['li'],
    youtube: ['yt'],
    whatsapp: ['wa'],
  }),
);

/** Abbreviations that contain a digit but identify nothing. */
const NUMERONYMS = new Set([
  'a11y',
  'i18n',
  'l10n',
  'o11y',
  'k8s',
  'e2e',
  'b2b',
  'b2c',
  'f2f',
  'b4',
]);

/** Returns `url` without the sentence's punctuation, and without a bracket that it did not open. */
function trimUrl(url: string): string {
  const punctuation = url.includes('(') ? ".,;:!?'*]}…" : ".,;:!?'*]}…)";
  let end = url.length;
  while (punctuation.includes(url.charAt(end - 1)) || url.endsWith('))', end)) end -= 1;
  return url.slice(0, end);
}

export function readUrl(text: string, index: number): Token | null {
  const match = matchAt(URL_PATTERN, text, index);
  if (!match) return null;
  const url = trimUrl(match[0]);
  const key = url
    .toLowerCase()
    .replace(/^https:\/\//, '')
    .replace(/\/$/, '');
  return { end: index + url.length, keys: [key] };
}

export function readVerbatimIdentifier(text: string, index: number): Token | null {
  for (const pattern of VERBATIM_PATTERNS) {
    const identifier = matchAt(pattern, text, index)?.[0];
    if (identifier) return { end: index + identifier.length, keys: [identifier.toLowerCase()] };
  }
  return null;
}

/** Reads "PROJ-12" or "INV-2027-001". The first also matches "PROJ12" and "proj 12". */
export function readTicketId(text: string, index: number): Token | null {
  const ticketId = matchAt(TICKET_ID_PATTERN, text, index)?.[0];
  if (!ticketId) return null;
  return {
    end: index + ticketId.length,
    keys: [ticketId.toLowerCase().replace(/(?<=[a-z])-(?=\d)/, '')],
  };
}

function isCodeSymbol(symbol: string): boolean {
  if (/\d|[a-z]_+[a-z]|^__[a-z]/i.test(symbol)) return true;
  // "eCommerce" and "iPhone" are words.
  if (/^[ei][A-Z][a-z]+$/.test(symbol)) return false;
  // Shorter mixed-case words are abbreviations such as "SaaS" and "GmbH".
  if (symbol.length > 4 && /[a-z][A-Z]|^[A-Z]{3,}[a-z]{4}/.test(symbol)) return true;
  const isAbbreviation = /^[a-z](?:\.[a-z]{1,2})+$|^(?:ph|etc|vs|approx|incl|tel|bzw|inkl)\./i.test(
    symbol,
  );
  const isSentenceBoundary = /^[a-z]+\.[A-Z][a-z]+$/.test(symbol);
  return /[.:]/.test(symbol) && !isAbbreviation && !isSentenceBoundary;
}

/** Reads "user_id", "getUser", "index.ts", "render()" or "S3". */
export function readCodeSymbol(text: string, index: number): Token | null {
  const symbol = matchAt(SYMBOL_PATTERN, text, index)?.[0];
  if (!symbol) return null;
  const end = index + symbol.length;
  const key = symbol.toLowerCase();
  if (NUMERONYMS.has(key)) return { end, keys: [key], isOptional: true };
  const isMarkedAsCode =
    text.startsWith('()', end) || (text[index - 1] === '`' && text[end] === '`');
  if (!isMarkedAsCode && !isCodeSymbol(symbol)) return null;
  // "nav.tested" can be two clauses without a space, so the verb alone also matches it.
  const verb = isMarkedAsCode ? undefined : VERB_AFTER_POINT_PATTERN.exec(key)?.[1];
  return {
    end,
    keys: [key, ...(PRODUCT_ALIASES.get(key) ?? [])],
    componentKeys: verb ? [[verb]] : undefined,
  };
}
