import { extractTodosWithRules } from './extractTodosWithRules';

test.each([
  ['- new hero image (about 2h)', 'New hero image', 120],
  ['2. pricing page, 45 min', 'Pricing page', 45],
  ['- [ ] cookie banner', 'Cookie banner', null],
  ['Hi Sam. Could you please resize the logo? Thanks!', 'Resize the logo', null],
  ['a) draft the brief (1h 30m)', 'Draft the brief', 90],
  ['Can you move the 30 minute call?', 'Move the 30 minute call', null],
  ['Please pick a font, e.g. Inter.', 'Pick a font, e.g. Inter', null],
  [
    'When you are back next week, could you send me the\r\nnew screenshots?',
    'Send me the new screenshots',
    null,
  ],
  ['Update the footer.', 'Update the footer', null],
  ['Please reply within 2 hours', 'Reply within 2 hours', null],
])('extractTodosWithRules reads one todo from %j', (text, title, estimateMinutes) => {
  expect(extractTodosWithRules(text)).toEqual([{ title, estimateMinutes }]);
});

test.each([
  'Thanks, it looks great.',
  '- [x] cookie banner',
  '> Please send the invoice',
  "You don't need to sign it yet.",
  'Please find attached the contract.',
  'Anna\n-- \nPlease consider the environment.',
  '-----Original Message-----\nPlease send the old logo.',
])('extractTodosWithRules reads no todo from %j', (text) => {
  expect(extractTodosWithRules(text)).toEqual([]);
});
