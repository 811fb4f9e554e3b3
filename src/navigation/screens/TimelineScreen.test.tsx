import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { buildEntry, parseTime } from '../../../test/support/documents';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import {
  getGridPoint,
  setViewportHeight,
  swipeGrid,
  swipeWeekStrip,
  tapGrid,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';
import { setTimeZone } from '../../../test/support/timeZone';
import * as blockText from '../../components/Timeline/blockText';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const HIDDEN = { includeHiddenElements: true };

function buildNamedEntry(description, start, end, date?) {
  return buildEntry({ description, ...parseRange(start, end, date) });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('reading the day', () => {
  const overlappingEntries = [
    buildNamedEntry('First', '09:00', '11:00'),
    buildNamedEntry('Second', '09:00', '10:00'),
    buildNamedEntry('Third', '09:30', '10:30'),
  ];
  const shortEntries = [
    buildNamedEntry('First', '09:00', '09:02'),
    buildNamedEntry('Second', '09:02', '09:04'),
    buildNamedEntry('Third', '09:04', '09:06'),
  ];
  const columns = [
    ['First', 0.15],
    ['Second', 0.5],
    ['Third', 0.85],
  ];

  test('an empty day says how to log time', async () => {
    await renderApp();

    expect(screen.getByText('Drag to log your first block or start the timer')).toBeVisible();
  });

  test('the daily total leaves out breaks and shows them separately', async () => {
    const lunch = buildEntry({ ...parseRange('12:00', '12:45'), is_break: true });
    await renderApp({ timeEntries: [buildEntry(), lunch] });

    expect(screen.getByRole('heading', { name: 'Daily total 1:00, 0:45 break' })).toBeVisible();
  });

  test("the header's rewrite button has a visible name", async () => {
    await renderApp({ timeEntries: [buildNamedEntry('Design', '09:00', '10:00')] });

    expect(getButton('Rewrite this day')).toHaveTextContent(/Rewrite/);
  });

  test("an admin's timeline leaves out other members' entries", async () => {
    await renderApp({ plan: 'team', timeEntries: [buildEntry({ user_id: 'user2' })] });

    expect(screen.getByRole('heading', { name: 'Daily total 0:00' })).toBeVisible();
  });

  test('three overlapping entries are each flagged', async () => {
    await renderApp({ timeEntries: overlappingEntries });

    expect(screen.getAllByRole('button', { name: /overlaps another entry/ })).toHaveLength(3);
  });

  test.each(columns)('a tap opens the overlapping entry %s', async (description, position) => {
    await renderApp({ timeEntries: overlappingEntries });

    await tapGrid(getGridPoint('09:45', { position }));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(description);
  });

  test.each(columns)('a tap opens the 2-minute entry %s', async (description, position) => {
    await renderApp({ timeEntries: shortEntries });

    await tapGrid(getGridPoint('09:08', { position }));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(description);
  });

  test.each([
    [MONDAY, 'Daily total 1:30'],
    [TUESDAY, 'Daily total 6:30'],
  ])('an entry across midnight has a block on %s and gives %s', async (date, expectedTotal) => {
    const entry = buildEntry({
      start: parseTime('22:30', MONDAY),
      end: parseTime('06:30', TUESDAY),
    });
    await renderApp({ timeEntries: [entry] });

    await openTab('Timeline', { date });

    expect(getButton('No project, 22:30 to 06:30, 8:00')).toBeVisible();
    expect(screen.getByRole('heading', { name: expectedTotal })).toBeVisible();
  });

  test('23:10 on a 25-hour day is drawn just below the 23:00 label', async () => {
    setTimeZone('Europe/Berlin');
    await renderApp({ timeEntries: [buildNamedEntry('Late', '23:10', '23:50', '2026-10-25')] });

    await openTab('Timeline', { date: '2026-10-25' });

    expect(screen.getByText('23:00', HIDDEN)).toHaveStyle({ top: '96%' });
    expect(getButton(/^Late/)).toHaveStyle({ top: '96.66666666666667%' });
  });

  test('01:30 to 03:30 on a 23-hour day totals 1:00', async () => {
    setTimeZone('Europe/Berlin');
    await renderApp({ timeEntries: [buildEntry(parseRange('01:30', '03:30', '2027-03-28'))] });

    await openTab('Timeline', { date: '2027-03-28' });

    expect(screen.getByRole('heading', { name: 'Daily total 1:00' })).toBeVisible();
  });
});

describe('the clock', () => {
  const buildRunningEntry = () =>
    buildEntry({ description: 'Call', start: parseTime('14:00'), end: null });

  test("the running timer's block and the daily total grow", async () => {
    await renderApp({ timeEntries: [buildRunningEntry()] });

    await advanceTime(120_000);

    expect(getButton('Call, No project, 14:00 to now, 1:02')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Daily total 1:02' })).toBeVisible();
  });

  test("the running timer's block is drawn above the now line", async () => {
    await renderApp({ timeEntries: [buildRunningEntry()] });

    expect(getButton(/^Call,/)).toHaveStyle({ zIndex: 1 });
  });

  test("a tick renders the running timer's block and no other", async () => {
    await renderApp({ timeEntries: [buildEntry(), buildRunningEntry()] });
    const describeBlock = jest.spyOn(blockText, 'describeBlock');

    await advanceTime(60_000);

    expect(describeBlock.mock.calls).toMatchObject([[{ isRunning: true }, undefined]]);
  });

  test('today and the now line roll over at midnight', async () => {
    jest.setSystemTime(parseTime('23:59'));
    await renderApp();

    await advanceTime(60_000);

    expect(getButton('Thu, 14 Jan, choose a date')).toBeVisible();
    expect(screen.getByTestId('now-line')).toHaveStyle({ top: '0%' });
  });
});

describe('choosing a day', () => {
  test.each([
    [-400, 'Thu, 14 Jan'],
    [400, 'Tue, 12 Jan'],
    [-40, 'Wed, 13 Jan'],
  ])('a horizontal swipe of %d dp shows %s', async (translationX, expectedDate) => {
    await renderApp();

    await swipeGrid(translationX);

    expect(getButton(`${expectedDate}, choose a date`)).toBeVisible();
  });

  test("the week strip shows a day's total and opens that day", async () => {
    await renderApp({ timeEntries: [buildNamedEntry('Audit', '09:00', '11:15', MONDAY)] });

    await pressButton('Mon, 11 Jan, 2:15 tracked');

    expect(getButton(/^Audit/)).toBeVisible();
  });

  test('a swipe on the week strip opens the same weekday of the previous week', async () => {
    await renderApp();

    await swipeWeekStrip(400);

    expect(getButton('Wed, 6 Jan, choose a date')).toBeVisible();
  });

  test('the month picker marks a tracked day in an earlier month and opens it', async () => {
    await renderApp({ timeEntries: [buildNamedEntry('Audit', '09:00', '10:00', '2026-12-02')] });

    await pressButton(/choose a date/);
    await pressButton('Previous month');
    await pressButton('Wed, 2 Dec 2026, has tracked time');

    expect(getButton(/^Audit/)).toBeVisible();
  });

  test('Today returns from another day', async () => {
    await renderApp();
    await openTab('Timeline', { date: MONDAY });

    await pressButton('Today');

    expect(getButton('Wed, 13 Jan, choose a date')).toBeVisible();
  });

  test('an impossible date parameter opens today', async () => {
    await renderApp();

    await openTab('Timeline', { date: '2027-02-31' });

    expect(getButton('Wed, 13 Jan, choose a date')).toBeVisible();
  });

  test('opening a day scrolls to just above its first entry', async () => {
    await renderApp({ timeEntries: [buildEntry(parseRange('05:00', '06:00', MONDAY))] });

    await openTab('Timeline', { date: MONDAY });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 344, animated: false });
  });

  test('today opens at now when an entry is visible there', async () => {
    await renderApp({ timeEntries: [buildEntry(parseRange('12:00', '13:00'))] });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: expect.closeTo(544, 0),
      animated: false,
    });
  });

  test('today opens with now inside a short viewport', async () => {
    await renderApp();

    setViewportHeight(200);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 964, animated: false });
  });

  test('today opens at the nearest entry when none is visible at now', async () => {
    await renderApp({ timeEntries: [buildEntry(parseRange('06:00', '07:30'))] });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: expect.closeTo(4, 0),
      animated: false,
    });
  });
});

describe('the week view', () => {
  const MONDAY_COLUMN = { position: 0.07 };

  async function renderWeek() {
    await renderApp({
      timeEntries: [buildEntry(), buildNamedEntry('Audit', '09:00', '11:00', MONDAY)],
    });
    await pressButton('Show week');
  }

  test("the header totals the week's entries", async () => {
    await renderWeek();

    expect(screen.getByRole('heading', { name: 'Weekly total 3:00' })).toBeVisible();
  });

  test('a tap on a block opens its entry', async () => {
    await renderWeek();

    await tapGrid(getGridPoint('10:00', MONDAY_COLUMN));

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Audit');
  });

  test('a tap on empty space opens that day', async () => {
    await renderWeek();

    await tapGrid(getGridPoint('14:00', MONDAY_COLUMN));

    expect(getButton('Mon, 11 Jan, choose a date')).toBeVisible();
  });

  test('a swipe opens the next week', async () => {
    await renderWeek();

    await swipeGrid(-400);

    expect(getButton('Mon, 18 Jan, 0:00 tracked')).toBeVisible();
  });
});
