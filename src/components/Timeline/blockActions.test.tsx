import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildEntry, buildProject } from '../../../test/support/documents';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import {
  dragAfterLongPress,
  getGridPoint,
  listEntryTimes,
  longPressAt,
  performAccessibilityAction,
  renderEntry,
  tapGrid,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';

describe('gaps', () => {
  const timeEntries = [buildEntry(), buildEntry(parseRange('10:45', '12:00'))];

  test('a gap shows its length', async () => {
    await renderApp({ timeEntries });

    expect(
      screen.getByRole('button', { name: 'Fill the 0:45 gap, 10:00 to 10:45' }),
    ).toHaveTextContent('+ 0:45 gap');
  });

  test.each([
    ['Log work', false],
    ['Log a break', true],
  ])('a tap on a gap and "%s" fill it', async (choice, isBreak) => {
    const { tables } = await renderApp({ timeEntries });

    await tapGrid(getGridPoint('10:20'));
    await pressButton(choice);

    expect(tables.timeEntries.list()).toContainEqual(
      expect.objectContaining({ ...parseRange('10:00', '10:45'), is_break: isBreak }),
    );
  });
});

describe('actions on the selected block', () => {
  async function renderSelectedEntry() {
    const entry = buildEntry({ description: 'Design', project_id: 'project1' });
    const { tables } = await renderApp({ projects: [buildProject()], timeEntries: [entry] });
    await longPressAt(getGridPoint('09:30'));
    return tables;
  }

  test('Continue starts a timer with the same description and project', async () => {
    const tables = await renderSelectedEntry();

    await pressButton('Continue');

    expect(tables.timeEntries.listRunning()).toMatchObject([
      { description: 'Design', project_id: 'project1' },
    ]);
  });

  test('Duplicate adds a copy after the entry', async () => {
    await renderSelectedEntry();

    await pressButton('Duplicate');

    expect(
      screen.getByRole('button', { name: 'Design, Website, 10:00 to 11:00, 1:00' }),
    ).toBeVisible();
  });

  describe('in a narrow window', () => {
    const defaultWindow = Dimensions.get('window');
    const setWindow = (overrides) => Dimensions.set({ window: { ...defaultWindow, ...overrides } });
    const getToolbar = () => screen.getByLabelText('Actions for the selected entry');

    afterAll(() => setWindow({}));

    test.each([
      [360, 1, 7],
      [320, 1, 6],
      [320, 2, 4],
    ])(
      'at width %d and font scale %d the toolbar has %d buttons',
      async (width, fontScale, expectedCount) => {
        setWindow({ width, fontScale });

        await renderSelectedEntry();

        expect(within(getToolbar()).getAllByRole('button')).toHaveLength(expectedCount);
      },
    );

    test('More runs an action that does not fit', async () => {
      setWindow({ width: 320, fontScale: 1 });
      const tables = await renderSelectedEntry();

      await pressButton('More actions');
      await pressButton('Mark as break');

      expect(tables.timeEntries.list()).toMatchObject([{ is_break: true }]);
    });
  });

  test('Split divides the entry at the chosen time', async () => {
    const tables = await renderSelectedEntry();

    await pressButton('Split');
    await pressButton('5 minutes later');
    await pressButton('Split in two');

    expect(listEntryTimes(tables)).toEqual(['09:00-09:35', '09:35-10:00']);
  });

  test('Move to another day keeps the clock times', async () => {
    const tables = await renderSelectedEntry();

    await pressButton('Move to another day');
    await pressButton('Mon, 11 Jan 2027');

    expect(tables.timeEntries.list()).toMatchObject([parseRange('09:00', '10:00', '2027-01-11')]);
  });

  test('Mark as break takes the entry out of the total', async () => {
    await renderSelectedEntry();

    await pressButton('Mark as break');

    expect(screen.getByRole('heading', { name: 'Daily total 0:00, 1:00 break' })).toBeVisible();
  });

  test('Delete removes the entry', async () => {
    const tables = await renderSelectedEntry();

    await pressButton('Delete');

    expect(listEntryTimes(tables)).toEqual([]);
  });

  test.each(['Duplicate', 'Mark as break', 'Delete'])('Undo reverts %s', async (action) => {
    const tables = await renderSelectedEntry();
    await pressButton(action);

    await pressButton('Undo');

    expect(tables.timeEntries.list()).toMatchObject([
      { ...parseRange('09:00', '10:00'), is_break: false },
    ]);
  });

  test.each([
    ['Split', 'Split in two'],
    ['Move to another day', 'Mon, 11 Jan 2027'],
  ])('Undo reverts %s', async (action, confirmation) => {
    const tables = await renderSelectedEntry();
    await pressButton(action);
    await pressButton(confirmation);

    await pressButton('Undo');

    expect(tables.timeEntries.list()).toMatchObject([parseRange('09:00', '10:00')]);
  });

  test('a tap on empty space ends the selection', async () => {
    await renderSelectedEntry();

    await tapGrid(getGridPoint('13:00'));

    expect(screen.queryByRole('button', { name: 'Duplicate' })).toBeNull();
  });
});

describe('a break dragged over work', () => {
  test.each([
    ['Cut it out', ['09:00-12:00', '12:00-12:30', '12:30-14:00']],
    ['Keep both', ['09:00-14:00', '12:00-12:30']],
  ])('"%s" leaves %j', async (choice, expectedTimes) => {
    const lunch = buildEntry({ ...parseRange('14:00', '14:30'), is_break: true });
    const { tables } = await renderApp({
      timeEntries: [buildEntry(parseRange('09:00', '14:00')), lunch],
    });

    await dragAfterLongPress(getGridPoint('14:15'), getGridPoint('12:15'));
    await pressButton(choice);

    expect(listEntryTimes(tables)).toEqual(expectedTimes);
  });
});

describe('with a screen reader', () => {
  test('Add entry creates an entry after the last one', async () => {
    const { tables } = await renderEntry();

    await pressButton('Add entry');
    await pressButton('Save');

    expect(listEntryTimes(tables)).toEqual(['09:00-10:00', '10:00-10:30']);
  });

  test.each([
    ['moveEarlier', '08:55-09:55'],
    ['moveLater', '09:05-10:05'],
    ['startEarlier', '08:55-10:00'],
    ['startLater', '09:05-10:00'],
    ['endEarlier', '09:00-09:55'],
    ['endLater', '09:00-10:05'],
  ])('the action %s changes 09:00-10:00 to %s', async (actionName, expectedTimes) => {
    const { tables } = await renderEntry();

    await performAccessibilityAction(/^Design/, actionName);

    expect(listEntryTimes(tables)).toEqual([expectedTimes]);
  });

  test('activating a block opens the editor', async () => {
    await renderEntry();

    await performAccessibilityAction(/^Design/, 'activate');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Design');
  });

  test("the select action shows the block's toolbar", async () => {
    await renderEntry();

    await performAccessibilityAction(/^Design/, 'select');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  });
});
