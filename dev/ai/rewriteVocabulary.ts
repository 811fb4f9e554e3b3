export const ABBREVIATIONS = new Map(
  Object.entries({
    'w/': 'with',
    'w/o': 'without',
    'b/c': 'because',
    abt: 'about',
    re: 'about',
    approx: 'approximately',
    auth: 'authentication',
    btn: 'button',
    config: 'configuration',
    db: 'database',
    deps: 'dependencies',
    docs: 'documentation',
    env: 'environment',
    impl: 'implement',
    mgmt: 'management',
    msg: 'message',
    mtg: 'meeting',
    nav: 'navigation',
    perf: 'performance',
    pls: 'please',
    prod: 'production',
    repo: 'repository',
    reqs: 'requirements',
    thru: 'through',
    tmrw: 'tomorrow',
  }),
);

export const ACRONYMS = new Set(
  'api ci css csv faq html pdf pr qa seo sql ui url ux vat'.split(' '),
);

const REGULAR_VERBS = [
  'add adjust analyse answer call change check clean configure create delete deploy design discuss',
  'draft edit email export finish implement import improve inspect install investigate merge migrate',
  'move optimise paint polish prepare publish reconcile refactor release remove rename repair',
  'replace research resolve review revise sketch start test translate tweak update upgrade upload',
].flatMap((verbs) => verbs.split(' '));

export const PAST_TENSES = new Map([
  ...REGULAR_VERBS.map((verb) => [verb, verb.replace(/e?$/, 'ed')] as const),
  ...Object.entries({
    build: 'built',
    debug: 'debugged',
    draw: 'drew',
    find: 'found',
    fix: 'fixed',
    make: 'made',
    meet: 'met',
    plan: 'planned',
    prep: 'prepared',
    reply: 'replied',
    rewrite: 'rewrote',
    run: 'ran',
    send: 'sent',
    setup: 'set up',
    ship: 'shipped',
    tidy: 'tidied',
    verify: 'verified',
    write: 'wrote',
  }),
]);

/** Nouns that name a whole activity, as "call" does in "fix bug + call". */
export const MEETING_NOUNS = new Set('call demo meeting standup sync workshop'.split(' '));

export const PREPOSITIONS = new Set('about at for of on with'.split(' '));
