import { parseTime } from '../../test/support/documents';

test.each([
  ['en-US', '6:30 PM'],
  ['en-GB', '18:30'],
])(
  'formatClockTime follows the language %s when no clock format is reported',
  (languageTag, expected) => {
    jest.resetModules();
    jest.doMock('expo-localization', () => ({
      getLocales: () => [{ languageTag }],
      getCalendars: () => [{ uses24hourClock: null }],
    }));
    const { formatClockTime } = jest.requireActual('./dateFormats');

    expect(formatClockTime(parseTime('18:30'))).toBe(expected);
  },
);
