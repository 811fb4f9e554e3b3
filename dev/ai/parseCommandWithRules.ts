import type { CommandInput } from '../../src/domain/callables/voice';
import { getNameKey } from '../../src/domain/projects/findByName';
import { RANGE_PRESETS } from '../../src/domain/reports/dateRanges';
import type { ActionOfType, SpokenNames, VoiceAction } from '../../src/domain/voice/voiceAction';
import { parseTodoPhrase } from './extractTodosWithRules';
import { capitalizeSentence } from './rewriteWithRules';
import { extractDate, extractTimes, moveLeadingDate, splitEntryPhrases } from './spokenTime';

const VERBS =
  'create|add|new|log|track|record|(?:i )?(?:worked|spent)|remind me|switch to|start|stop|complete|finish|tick off|mark|set|archive|reopen|show|how (?:many|much)';
const CLAUSE_SEPARATOR_PATTERN = new RegExp(
  `(?:[,;.?!]| and| then)+ (?:also |please )?(?=(?:${VERBS})\\b)`,
  'i',
);
const FILLER_PHRASE_PATTERN =
  /^(?:(?:please|can you|could you|ok|okay),? )+|(?:,? please)?[.?!]?$/gi;
const PERIOD_PATTERN = /(?:\bfor )?\b(today|yesterday|(?:this|last) (?:week|month|year))\b(?:'s)?/i;

function includesName(names: readonly string[], name: string): boolean {
  return names.map(getNameKey).includes(getNameKey(name));
}

/** Splits "<subject> on <project> for <client>", in which each part is optional. */
function extractNames(text: string, input: CommandInput): SpokenNames & { subject: string } {
  const names: SpokenNames = { projectName: null, clientName: null };
  const [head = '', ...phrases] = ` ${text}`
    .replace(/ +/g, ' ')
    .trimEnd()
    .split(/ (?=(?:on|for|to|in) )/i);
  const subjectParts = [head];
  for (const phrase of phrases) {
    const [, preposition = '', kind = '', name = ''] =
      /^(\w+) (?:the )?(?:(client|project) )?(.*?)(?: project)?,?$/i.exec(phrase) ?? [];
    // `inheritNames` supplies what "it" refers to.
    if (name === 'it') continue;
    const isProperName = /^\p{Lu}/u.test(name);
    if (/client/i.test(kind)) names.clientName = name;
    else if (kind || includesName(input.projectNames, name)) names.projectName = name;
    else if (includesName(input.clientNames, name) || (isProperName && /for/i.test(preposition)))
      names.clientName = name;
    else if (isProperName && /on/i.test(preposition)) names.projectName = name;
    else subjectParts.push(phrase);
  }

  const subject = subjectParts
    .join(' ')
    .trim()
    .replace(/^(?:of|on|for|to) /i, '');
  if (names.projectName === null && includesName(input.projectNames, subject))
    return { ...names, projectName: subject, subject: '' };
  if (names.clientName === null && includesName(input.clientNames, subject))
    return { ...names, clientName: subject, subject: '' };
  return { ...names, subject: capitalizeSentence(subject) };
}

/** Splits "<project> for <client>". */
function parseProjectPhrase(text: string) {
  const [projectName = '', clientName = null] = text.split(/ for (?:client )?/i);
  return { projectName: projectName.replace(/^the (.+) project$/i, '$1'), clientName };
}

/** An entry without a date of its own takes the first date in `text`. */
function parseLogTime(text: string, input: CommandInput): VoiceAction[] {
  const defaultDate = extractDate(text, input.localDate).date ?? input.localDate;
  return splitEntryPhrases(text).flatMap((phrase): VoiceAction[] => {
    const { date, rest: textWithoutDate } = extractDate(phrase, input.localDate);
    const { minutes, rest, ...clockTimes } = extractTimes(textWithoutDate);
    if (minutes === null) return [];
    const { subject, ...names } = extractNames(rest, input);
    const times = { ...clockTimes, date: date ?? defaultDate, durationMinutes: minutes };
    return [{ type: 'logTime', ...names, ...times, description: subject }];
  });
}

function parseStartTimer(text: string, input: CommandInput): VoiceAction {
  const { subject, ...names } = extractNames(text, input);
  return { type: 'startTimer', ...names, description: subject };
}

function parseAddTodo(text: string, input: CommandInput): VoiceAction {
  const { title, estimateMinutes } = parseTodoPhrase(text);
  const { subject, ...names } = extractNames(title, input);
  return { type: 'addTodo', ...names, title: subject, estimateMinutes };
}

function parseCompleteTodo(text: string, input: CommandInput): VoiceAction {
  const { subject, ...names } = extractNames(text, input);
  return { type: 'completeTodo', ...names, title: subject };
}

function parseReport(text: string, input: CommandInput): VoiceAction {
  const periodKey = PERIOD_PATTERN.exec(text)?.[1]?.replace(' ', '').toLowerCase();
  const period = RANGE_PRESETS.find((preset) => preset.toLowerCase() === periodKey) ?? 'thisWeek';
  const { projectName, clientName } = extractNames(text.replace(PERIOD_PATTERN, ''), input);
  return { type: 'showReport', projectName, clientName, period };
}

function createStatusParser(status: ActionOfType<'setProjectStatus'>['status']) {
  return (text: string): VoiceAction => ({
    type: 'setProjectStatus',
    ...parseProjectPhrase(text),
    status,
  });
}

/** `text` names a project if it is known or capitalised, and otherwise a todo. */
function parseMarkDone(text: string, input: CommandInput): VoiceAction {
  const { projectName } = parseProjectPhrase(text);
  const isProject = includesName(input.projectNames, projectName) || /^\p{Lu}/u.test(projectName);
  return isProject ? createStatusParser('done')(text) : parseCompleteTodo(text, input);
}

/** The first pattern that matches a clause applies, and its parser receives the captured text. */
const GRAMMAR: [RegExp, (text: string, input: CommandInput) => VoiceAction | VoiceAction[]][] = [
  [
    /^(?:create|add|new)(?: a)?(?: new)? client(?: called| named)? (.+)/i,
    (clientName) => ({ type: 'createClient', clientName }),
  ],
  [
    /^(?:create|add|new)(?: a)?(?: new)? project(?: called| named)? (.+)/i,
    (text) => ({ type: 'createProject', ...parseProjectPhrase(text) }),
  ],
  [/^(?:create|add|new)(?: a)?(?: new)? (?:to-?do|task):? (.+)/i, parseAddTodo],
  [/^remind me (to .+)/i, parseAddTodo],
  [/^stop(?:$|(?: the| my)? (?:timer|tracking|clock|working))/i, () => ({ type: 'stopTimer' })],
  [/^start(?: a| the| my)?(?: new)? (?:timer|tracking|working|one)\b(.*)/i, parseStartTimer],
  [/^switch to (.+)/i, parseStartTimer],
  [/^mark(?: the)? (?:to-?do|task) (.+?)(?: as)? (?:done|completed?)$/i, parseCompleteTodo],
  [/^(?:mark|set) project (.+?)(?: as| to)? (?:done|completed?)$/i, createStatusParser('done')],
  [/^(?:mark|set) (.+?)(?: as| to)? (?:done|completed?)$/i, parseMarkDone],
  [/^(?:mark|set)(?: project)? (.+?)(?: as| to)? active$/i, createStatusParser('active')],
  [/^(?:mark|set)(?: project)? (.+?)(?: as| to)? archived$/i, createStatusParser('archived')],
  [/^(?:complete|finish) project (.+)/i, createStatusParser('done')],
  [/^archive(?: project)? (.+)/i, createStatusParser('archived')],
  [/^reopen(?: project)? (.+)/i, createStatusParser('active')],
  [/^(?:complete|finish|tick off)(?: the)?(?: to-?do| task)? (.+)/i, parseCompleteTodo],
  [/^(?:show|open|how many|how much)\b(.*\b(?:report|hours|time|revenue)\b.*)/i, parseReport],
  [/^(?:log|track|record|add|(?:i )?(?:worked|spent)) (.+)/i, parseLogTime],
];

function parseClause(clause: string, input: CommandInput): VoiceAction[] {
  for (const [pattern, parseText] of GRAMMAR) {
    const match = pattern.exec(clause);
    if (match) return [parseText(match[1] ?? '', input)].flat();
  }
  return [];
}

function listClauses(transcript: string): string[] {
  return transcript
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d ?)([ap])\.m\./gi, '$1m')
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map((clause) => moveLeadingDate(clause.replace(FILLER_PHRASE_PATTERN, '')));
}

/** Gives `action` the names that the command has `created`, unless it names its own. */
function inheritNames(action: VoiceAction, created: SpokenNames): VoiceAction {
  if (!('projectName' in action) || action.clientName !== null) return action;
  if (action.type === 'createProject') return { ...action, clientName: created.clientName };
  if (action.type === 'setProjectStatus' || action.projectName !== null) return action;
  return { ...action, ...created };
}

/** Parses English commands clause by clause. A clause outside the grammar yields no action. */
export function parseCommandWithRules(input: CommandInput): VoiceAction[] {
  const actions: VoiceAction[] = [];
  const clientNames = [...input.clientNames];
  const projectNames = [...input.projectNames];
  let created: SpokenNames = { projectName: null, clientName: null };

  for (const clause of listClauses(input.transcript)) {
    for (const parsed of parseClause(clause, { ...input, clientNames, projectNames })) {
      const action = inheritNames(parsed, created);
      actions.push(action);
      if (action.type === 'createClient') {
        clientNames.push(action.clientName);
        created = { projectName: null, clientName: action.clientName };
      } else if (action.type === 'createProject') {
        projectNames.push(action.projectName);
        created = { projectName: action.projectName, clientName: action.clientName };
      }
    }
  }
  return actions;
}
