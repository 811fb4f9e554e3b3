import { translator } from './translator';

const { PluralRules } = Intl;

beforeAll(() => {
  delete Intl.PluralRules;
});
afterAll(() => {
  Intl.PluralRules = PluralRules;
});

test.each([
  [1, 'Import 1 entry'],
  [2, 'Import 2 entries'],
])(
  'a count of %d is translated without Intl.PluralRules, which Hermes lacks',
  (count, expected) => {
    expect(translator.t('csvImport.preview.confirm', { count })).toBe(expected);
  },
);
