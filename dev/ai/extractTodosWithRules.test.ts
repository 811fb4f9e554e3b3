import { extractTodosWithRules } from './extractTodosWithRules';

test.each([
  ['- new hero image (about 2h)', 'New hero image', 120],
  ['2. pricing page, 45 min', 'Pricing page', 45],
  ['- [ ] cookie banner', 'Cookie banner', null],
  ['Hi Sam. Could you please resize the logo? Thanks!', 'Resize the logo', null],
  ['Update the footer.', 'Update the footer', null],
  ['Please reply within 2 hours', 'Reply within 2 hours', null],
])('extractTodosWithRules reads one todo from %j', (text, title, estimateMinutes) => {
  expect(extractTodosWithRules(text)).toEqual([{ title, estimateMinutes }]);
});

test.each(['Thanks, it looks great.', '- [x] cookie banner', '> Please send the invoice'])(
  'extractTodosWithRules reads no todo from %j',
  (text) => {
    expect(extractTodosWithRules(text)).toEqual([]);
  },
);
