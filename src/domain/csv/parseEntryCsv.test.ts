import { readCsvFixture } from '../../../test/support/csv';
import { setTimeZone } from '../../../test/support/timeZone';
import { decodeCsvFile } from './decodeCsvFile';
import { parseEntryCsv } from './parseEntryCsv';

const HEADER = 'Start date,Start time,End time,Description';
const ROW = '2026-11-24,09:00,10:30,review';

function buildRange(start: string, end: string) {
  return { start: Date.parse(`${start}Z`), end: Date.parse(`${end}Z`) };
}

const EXPECTED_RESULT = {
  rows: [{ ...buildRange('2026-11-24T09:00', '2026-11-24T10:30'), description: 'review' }],
  skippedRows: [],
};

describe('exports of other trackers', () => {
  test('parseEntryCsv reads a classic Toggl export and lists its 4-second row', () => {
    expect(parseEntryCsv(readCsvFixture('toggl-classic'))).toMatchObject({
      rows: [
        {
          ...buildRange('2026-11-02T09:00', '2026-11-02T10:30'),
          description: 'Menü überarbeitet, Teil 2',
          clientName: 'Müller GmbH',
        },
        { ...buildRange('2026-11-02T23:15', '2026-11-03T00:45'), isBillable: false },
        { ...buildRange('2026-11-03T14:00:10', '2026-11-03T14:12:40'), taskName: 'Checkout' },
      ],
      skippedRows: [{ rowNumber: 5, reason: 'entryTooShort' }],
    });
  });

  test('parseEntryCsv reads a Toggl report and lists its running entry', () => {
    expect(parseEntryCsv(readCsvFixture('toggl-report'))).toMatchObject({
      rows: [
        { ...buildRange('2026-11-04T08:00', '2026-11-04T09:00:30'), description: 'draft proposal' },
        { ...buildRange('2026-11-04T10:00', '2026-11-04T10:45'), description: '', projectName: '' },
      ],
      skippedRows: [{ rowNumber: 4, reason: 'endMissing' }],
    });
  });

  test('parseEntryCsv reads a month-first Clockify export with 12-hour times', () => {
    expect(parseEntryCsv(readCsvFixture('clockify-month-first')).rows).toMatchObject([
      buildRange('2026-11-03T00:05', '2026-11-03T00:35'),
      buildRange('2026-11-17T11:30', '2026-11-17T13:00'),
    ]);
  });

  test('parseEntryCsv reads a day-first Clockify export with semicolons', () => {
    expect(parseEntryCsv(readCsvFixture('clockify-day-first')).rows).toMatchObject([
      { ...buildRange('2026-11-03T09:00', '2026-11-03T12:30'), taskName: 'Konzept' },
      buildRange('2026-11-24T14:00', '2026-11-24T14:15'),
    ]);
  });

  test('parseEntryCsv does not guess the order of an ambiguous date', () => {
    expect(parseEntryCsv(readCsvFixture('clockify-ambiguous-dates'))).toEqual({
      status: 'error',
      reason: 'dateOrderAmbiguous',
      rowNumber: 2,
      value: '03/04/2026',
    });
  });

  test.each([
    ['dayFirst', buildRange('2026-04-03T09:00', '2026-04-03T09:30')],
    ['monthFirst', buildRange('2026-03-04T09:00', '2026-03-04T09:30')],
  ])('parseEntryCsv reads an ambiguous date as %s when told to', (dateOrder, expected) => {
    expect(
      parseEntryCsv(readCsvFixture('clockify-ambiguous-dates'), { dateOrder }).rows,
    ).toMatchObject([expected]);
  });

  test('parseEntryCsv refuses a summary report', () => {
    expect(parseEntryCsv(readCsvFixture('clockify-summary')).reason).toBe('detailedReportRequired');
  });

  test('parseEntryCsv schedules Harvest rows from 09:00 and lists the negative row', () => {
    expect(parseEntryCsv(readCsvFixture('harvest'))).toMatchObject({
      rows: [
        {
          ...buildRange('2026-11-05T09:00', '2026-11-05T11:30'),
          description: 'home page\nsecond pass',
        },
        { ...buildRange('2026-11-05T11:30', '2026-11-05T12:15'), person: 'User A' },
      ],
      skippedRows: [{ rowNumber: 4, reason: 'durationNegative' }],
    });
  });
});

describe('spellings of the same file', () => {
  test.each([
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
    ['CR line endings', `${HEADER}\r${ROW}\r`],
    ['mixed line endings', `${HEADER}\r\n\n${ROW}\n`],
    ['upper-case headers with underscores', `START_DATE,START_TIME,END_TIME,DESCRIPTION\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,,\n\n${ROW}\n , ,,\n`],
    [
      'a title above the header',
      `Detailed report; November\nClient,Northwind\n\n${HEADER}\n${ROW}`,
    ],
    ['spaces after the separators', `${HEADER},Is break\n${ROW},No`.replaceAll(',', ', ')],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}\n`],
    ['date and time in one cell', 'Start,End,Notes\n24/11/2026 9:00,24/11/2026 10:30,review'],
    [
      'a duration in place of the end',
      'Date,Start time,Duration,Notes\n2026-11-24,9 am,1:30,review',
    ],
  ])('parseEntryCsv reads a file with %s', (_, text) => {
    expect(parseEntryCsv(text)).toMatchObject(EXPECTED_RESULT);
  });

  test.each([
    '2026/11/24',
    '24.11.2026',
    '11/24/26',
    '24-Nov-26',
    'November 24, 2026',
    '2026-11-24 00:00:00',
  ])('parseEntryCsv reads the date %s', (date) => {
    expect(parseEntryCsv(`${HEADER}\n"${date}",09:00,10:30,review`)).toMatchObject(EXPECTED_RESULT);
  });

  test('parseEntryCsv keeps rows with line breaks whole across parser chunks', () => {
    const { rows } = parseEntryCsv(
      `${HEADER}\n${'2026-11-24,09:00,10:30,"a\n""b"""\n'.repeat(5000)}`,
    );

    expect(rows.map((row) => row.description)).toEqual(Array(5000).fill('a\n"b"'));
  });
});

describe('times', () => {
  test('parseEntryCsv ends a row on the next day when its end time is before its start', () => {
    expect(parseEntryCsv(`${HEADER}\n2026-11-24,22:30,06:30,`).rows).toMatchObject([
      buildRange('2026-11-24T22:30', '2026-11-25T06:30'),
    ]);
  });

  test('parseEntryCsv uses the duration to read the hour that repeats when clocks go back', () => {
    setTimeZone('Europe/Berlin');

    expect(
      parseEntryCsv('Start,End,Duration\n2026-10-25 02:30,2026-10-25 02:10,0:40:00').rows,
    ).toMatchObject([buildRange('2026-10-25T00:30', '2026-10-25T01:10')]);
  });

  test('parseEntryCsv keeps the seconds of a duration when the times have none', () => {
    expect(
      parseEntryCsv('Date,Start,End,Duration\n2026-11-24,09:00,09:30,0:30:20').rows,
    ).toMatchObject([buildRange('2026-11-24T09:00', '2026-11-24T09:30:20')]);
  });

  test('parseEntryCsv starts untimed rows before 09:00 when they would pass midnight', () => {
    expect(parseEntryCsv('Date,Hours\n2026-11-24,12\n2026-11-24,5').rows).toMatchObject([
      buildRange('2026-11-24T07:00', '2026-11-24T19:00'),
      buildRange('2026-11-24T19:00', '2026-11-25T00:00'),
    ]);
  });

  test('parseEntryCsv schedules the untimed rows of each person separately', () => {
    expect(parseEntryCsv('Date,Hours,User\n2026-11-24,1,Ann\n2026-11-24,2,Ben').rows).toMatchObject(
      [
        buildRange('2026-11-24T09:00', '2026-11-24T10:00'),
        buildRange('2026-11-24T09:00', '2026-11-24T11:00'),
      ],
    );
  });
});

describe('invalid input', () => {
  test.each([
    ['dateInvalid', '2026-02-31,09:00,10:00,'],
    ['dateMissing', ',09:00,10:00,'],
    ['timeInvalid', '2026-11-24,25:00,10:00,'],
    ['extraCells', '2026-11-24,09:00,10:00,call, then notes'],
    ['descriptionTooLong', `2026-11-24,09:00,10:00,${'x'.repeat(100_000)}`],
  ])('parseEntryCsv skips only the row with %s', (reason, row) => {
    expect(parseEntryCsv(`${HEADER}\n\n${row}\n${ROW}`)).toMatchObject({
      rows: EXPECTED_RESULT.rows,
      skippedRows: [{ rowNumber: 3, reason }],
    });
  });

  test('parseEntryCsv does not guess the unit of a plain number under Duration', () => {
    expect(parseEntryCsv('Date,Duration\n2026-11-24,15').skippedRows).toMatchObject([
      { reason: 'durationInvalid', value: '15' },
    ]);
  });

  test.each([
    ['fileEmpty', '\uFEFF \n'],
    ['headerMissing', ROW],
    ['durationColumnMissing', 'Date,Time,Description\n2026-11-24,09:00,review'],
    ['quoteMalformed', `${HEADER}\n2026-11-24,09:00,10:00,"call\n${ROW}`],
    ['dateOrderMixed', 'Date,Hours\n24/11/2026,1\n11/25/2026,1'],
  ])('parseEntryCsv refuses a file with %s', (reason, text) => {
    expect(parseEntryCsv(text)).toMatchObject({ status: 'error', reason });
  });

  test('decodeCsvFile refuses more than 50 MB', () => {
    expect(decodeCsvFile(new Uint8Array(52_428_801))).toHaveProperty('reason', 'fileTooLarge');
  });

  test.each(['latin1', 'utf16le'])('decodeCsvFile refuses %s bytes', (encoding) => {
    expect(decodeCsvFile(Buffer.from('Müller', encoding))).toEqual({
      status: 'error',
      reason: 'encodingNotUtf8',
    });
  });
});
