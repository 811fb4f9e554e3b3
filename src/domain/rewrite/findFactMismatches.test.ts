import { assert, constantFrom, property, string } from 'fast-check';

import { findFactMismatches } from './findFactMismatches';

const NO_MISMATCHES = { missingFacts: [], addedFacts: [] };

test.each([
  ['fix nav bug + call', 'Fixed the navigation bug and joined a call.'],
  [
    'mtg w/ anna, e.g. pricing, followup b/c ui/ux',
    'Met Anna about pricing, i.e. a UI and UX follow-up.',
  ],
  ['replaced the broken banner', 'Replaced the broken banner with a new one.'],
  ['look at invoice again', 'Took a second look at the invoice once it was due.'],
  [
    'a11y + i18n, e2e on k8s, PoC',
    'Accessibility, localisation and end-to-end tests on Kubernetes as a proof of concept.',
  ],
  ['github and iphone fixes, js, node', 'GitHub and iPhone fixes in JavaScript and Node.js.'],
  ['fixed bug.Called client', 'Fixed the bug and phoned the client.'],
  [
    'Texte z.B. Impressum, u.a. MwSt',
    'Texte überarbeitet, zum Beispiel Impressum und Mehrwertsteuer.',
  ],
  ['fixed nav.tested login', 'Fixed the navigation and tested the login.'],
  ['eCommerce audit', 'Audited the e-commerce site.'],
  ['e-commerce audit', 'Audited the eCommerce site.'],
  ['revisão contratos', 'Revisão dos contratos.'],
  ['chauffe-eau remplacé', 'Chauffe-eau remplacé par un modèle neuf.'],
])('findFactMismatches ignores the change of wording from %j to %j', (original, rewritten) => {
  expect(findFactMismatches(original, rewritten)).toEqual(NO_MISMATCHES);
});

test.each([
  ['2 bugs', 'Two bugs.'],
  ['2h call', 'A call of 2 hours.'],
  ['2h call', 'A two-hour call.'],
  ['1h call', 'Called for an hour.'],
  ['30min call', 'Called for half an hour.'],
  ['45m call', 'A forty-five minute call.'],
  ['1.5h', 'One and a half hours.'],
  ['1.5h', '90 minutes'],
  ['1h30', '1 hour and 30 minutes'],
  ['1h30', '1.5 hours'],
  ['1.5h', 'An hour and a half.'],
  ['15min', 'A quarter of an hour.'],
  ['1-on-1, phase-2, rnd3', 'One-on-one on phase two, third round.'],
  ['21 Fotos, 200 Flyer, 500,- €', 'Einundzwanzig Fotos, zweihundert Flyer, 500 €.'],
  ['22 fotos', 'Veintidós fotos.'],
  ['17 photos', 'Dix-sept photos.'],
  ['5 m2 tiles', '5 m² of tiles'],
  ['.5h', '0.5 hours'],
  ['fix 1 bug', 'Fixed a login bug.'],
  ['phase 1', 'Phase one.'],
  ['1:1 w/ sam', 'One-on-one with Sam.'],
  ['2nd draft, 3rd party, called 2x', 'Second draft, third-party, called twice.'],
  ['1-2-1 w/ sam', 'One-to-one with Sam.'],
  ['1-2-1 w/ sam', '1:1 with Sam.'],
  ['v2.100', 'Version 2.100.'],
  ['bump to 2.100', 'Upgraded to version 2.100.'],
  ['2fa', 'Two-factor authentication.'],
  ['1,000 rows', '1000 rows'],
  ['1.234,50 €', '€1,234.50'],
  ['2 500 €', '2500 euros'],
  ['250 rows', 'Two hundred and fifty rows.'],
  ['$5k', '5,000 dollars'],
  ['$1.2m', '$1.2 million'],
  ['$500', 'USD 500.00'],
  ['2 $50 vouchers', 'Two vouchers of $50.'],
  ['3 cad drawings', 'Three drawings in CAD.'],
  ['fix 2 404 errors', 'Fixed two 404 errors.'],
  ['20%', '20 per cent'],
  ['10-15%', '10% to 15%'],
  ['pages 3,4', 'Pages 3 and 4.'],
  ['pp 10-12', 'Pages 10–12.'],
  ['1920x1080', '1920 × 1080'],
  ['32a breaker', '32-amp breaker'],
  ['call @3pm', 'Call at 3:00 p.m.'],
  ['call 3:30pm', 'Call at 15:30.'],
  ['9-11am', 'From 9 a.m. to 11 a.m.'],
  ['due 2027-01-13', 'Due on 13 January 2027.'],
  ['due 3/15', 'Due on March 15th.'],
  ['1/2 day', 'Half a day.'],
  ['proj-12', 'Resolved (PROJ-12).'],
  ['PROJ-12 fix, PROJ-12 test', 'Fixed and tested PROJ‑12.'],
  ['pr 482', 'Pull request #482.'],
  ['v2.1', 'Version 2.1.'],
  ['ch3, q4', 'Chapter 3, fourth quarter.'],
  ['ios17, utf8, python3.11', 'iOS 17, UTF-8 and Python 3.11.'],
  ['see https://example.com/a?b=1', 'See (https://example.com/a?b=1).'],
  ['example.com/pricing', '"https://example.com/pricing/"'],
  ['mail Jo@Example.com, ping @sam', "E-mailed <jo@example.com> at @Sam's request."],
  [
    'getuserbyid, user_id, src/app.ts, /api/v1',
    '`getUserById()`, `USER_ID`, "src/app.ts" and /api/v1.',
  ],
  ['2 Std Workshop, 3 Fehler', 'Zweistündiger Workshop, drei Fehler behoben.'],
  ['1,5h Abnahme am 13.1.', '1,5 Stunden Abnahme am 13. Januar.'],
  ['rdv 14h30, 2 devis', 'Rendez-vous à 14:30 et deux devis.'],
  ['2h reunión, 32 fotos', 'Reunión de dos horas y treinta y dos fotos.'],
  ['3 бага, 2ч', 'Исправлены три ошибки за 2 часа.'],
  ['PROJ-12修正 ３件 ¥500', 'PROJ-12を3件修正しました（500円）。'],
  ['修复3个bug', '修复了三个错误。'],
  ['إصلاح ٣ أخطاء', 'تم إصلاح 3 أخطاء.'],
])('findFactMismatches ignores the change of notation from %j to %j', (original, rewritten) => {
  expect(findFactMismatches(original, rewritten)).toEqual(NO_MISMATCHES);
});

test.each([
  ['PROJ-12', 'PROJ-21'],
  ['PROJ-12', 'PROJ-123'],
  ['PROJ-12', 'TASK-12'],
  ['INV-2027-001', 'INV-2027-002'],
  ['#482', '#428'],
  ['1.5', '15'],
  ['1,5', '15'],
  ['1.5', '5.1'],
  ['2', '2.5'],
  ['1,500', '1.5'],
  ['1,000', '10,000'],
  ['-18', '18'],
  ['$500', '€500'],
  ['$500', '500'],
  ['500 USD', '500 CAD'],
  ['$5k', '$5'],
  ['20%', '20'],
  ['2h', '2 minutes'],
  ['5mg', '5 g'],
  ['12b', '12c'],
  ['3pm', '3am'],
  ['10:30', '10:45'],
  ['2027-01-03', '2027-03-01'],
  ['v2.1', 'v2.10'],
  ['v2.100', 'v2100'],
  ['version 2.100', 'version 2100'],
  ['order.created', 'order.updated'],
  ['3.1', '3.10'],
  ['1.2.3', '1.2.4'],
  ['Q3', 'Q4'],
  ['two', 'three'],
  ['zwei', 'drei'],
  ['12345678901234567890', '12345678901234567891'],
  ['https://example.com/a', 'https://example.com/b'],
  ['https://example.com/a?id=1', 'https://example.com/a'],
  ['http://example.com', 'https://example.com'],
  ['my-shop.example', 'my-shop.test'],
  ['old-shop.com', 'new-shop.com'],
  ['jo@example.com', 'joe@example.com'],
  ['@sam', '@samuel'],
  ['@josé', '@jose'],
  ['getUser', 'getUsers'],
  ['user_id', 'userId'],
  ['UserService', 'AccountService'],
  ['index.ts', 'index.js'],
  ['src/app.ts', 'lib/app.ts'],
  ['/api/users', '/api/user'],
  ['--dry-run', '--force'],
  ['7f3a9c1', '7f3a9c2'],
  ['C++', 'C#'],
])('findFactMismatches reports both facts when %j becomes %j', (originalFact, rewrittenFact) => {
  expect(findFactMismatches(`check ${originalFact}`, `Checked ${rewrittenFact}.`)).toEqual({
    missingFacts: [originalFact],
    addedFacts: [rewrittenFact],
  });
});

test.each([
  ['fix PROJ-12, test PROJ-12', 'Fixed and tested the ticket.', 'PROJ-12'],
  ['2h on 2 pages', 'Worked on 2 pages.', '2h'],
  ['ship v2, fix 2 bugs', 'Shipped and fixed two bugs.', 'v2'],
  ['1h call', 'Joined a call.', '1h'],
  ['5 fixes', 'Fixes that may help.', '5'],
  ['speed up render()', 'Improved performance.', 'render'],
  ['ship v2.1-beta', 'Shipped v2.1.', 'beta'],
  ['due jan 5', 'Due on the 5th.', 'jan'],
  ['fix .env', 'Fixed the settings.', '.env'],
  ['merge `main`', 'Merged the branch.', 'main'],
  ['PROJ-12を修正', 'チケットを修正しました。', 'PROJ-12'],
])(
  'findFactMismatches reports the fact that is dropped from %j in %j',
  (original, rewritten, fact) => {
    expect(findFactMismatches(original, rewritten)).toEqual({
      missingFacts: [fact],
      addedFacts: [],
    });
  },
);

test.each([
  ['fix bugs', 'Fixed three bugs.', 'three'],
  ['fix bugs', 'Fixed ten bugs.', 'ten'],
  ['call', 'A one-hour call.', 'one-hour'],
  ['fix PROJ-12', 'Fixed 12 bugs in PROJ-12.', '12'],
  ['corrigé bugs', 'Correction de trois bugs.', 'trois'],
  ['reunión', 'Reunión de dos horas.', 'dos horas'],
])('findFactMismatches reports the fact that is added to %j in %j', (original, rewritten, fact) => {
  expect(findFactMismatches(original, rewritten)).toEqual({ missingFacts: [], addedFacts: [fact] });
});

test('findFactMismatches reports nothing for any text compared with itself', () => {
  const unit = constantFrom(...'aZ019 .,-/:@#$%_`()三😀', 'one', 'h', 'https://', 'hundred');

  assert(
    property(string({ unit, maxLength: 60, size: 'max' }), (text) => {
      expect(findFactMismatches(text, text)).toEqual(NO_MISMATCHES);
    }),
    { seed: 5, numRuns: 300 },
  );
});
