import { screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { buildEntry, buildProject, parseTime } from '../../../test/support/documents';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import {
  dragAfterLongPress,
  dragDirectly,
  getGridPoint,
  listEntryTimes,
  longPressAt,
  renderEntry,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';
import { setTimeZone } from '../../../test/support/timeZone';

const GRIP = { position: 0.5 };
const START_HANDLE = { position: 0.75 };
const END_HANDLE = { position: 0.25 };

describe('creating', () => {
  test('acceptance 1: a long press at 09:00 dragged to 10:30 logs 1:30 to a new project', async () => {
    await renderApp();

    await dragAfterLongPress(getGridPoint('09:00'), getGridPoint('10:30'));
    await pressButton('New project');
    await typeText('Project name', 'Website');
    await pressButton('Create project');

    expect(screen.getByRole('button', { name: 'Website, 09:00 to 10:30, 1:30' })).toBeVisible();
    await openTab('Agenda');
    expect(screen.getByRole('heading', { name: 'Today, total 1:30' })).toBeOnTheScreen();
  });

  test('a long press without a drag creates 30 minutes', async () => {
    const { tables } = await renderApp();

    await longPressAt(getGridPoint('11:00'));

    expect(listEntryTimes(tables)).toEqual(['11:00-11:30']);
  });

  test('a long press between two entries fills their gap', async () => {
    const timeEntries = [buildEntry(), buildEntry(parseRange('11:45', '12:00'))];
    const { tables } = await renderApp({ timeEntries });

    await longPressAt(getGridPoint('11:00'));

    expect(listEntryTimes(tables)).toEqual(['09:00-10:00', '10:00-11:45', '11:45-12:00']);
  });

  test('one tap after the gesture assigns the project and its billable setting', async () => {
    const { tables } = await renderApp({ projects: [buildProject({ billable: false })] });

    await longPressAt(getGridPoint('11:00'));
    await pressControl('radio', /Website/);

    expect(tables.timeEntries.list()).toMatchObject([{ project_id: 'project1', billable: false }]);
  });

  test('dismissing the project sheet keeps the entry', async () => {
    await renderApp();

    await longPressAt(getGridPoint('11:00'));
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'No project, 11:00 to 11:30, 0:30' })).toBeVisible();
  });

  test('Undo removes a created entry after its project was chosen', async () => {
    const { tables } = await renderApp({ projects: [buildProject()] });
    await longPressAt(getGridPoint('11:00'));
    await pressControl('radio', /Website/);

    await pressButton('Undo');

    expect(listEntryTimes(tables)).toEqual([]);
  });

  test('a mouse creates an entry without a long press', async () => {
    const { tables } = await renderApp();

    await dragDirectly(getGridPoint('09:00'), getGridPoint('09:45'), PointerType.MOUSE);

    expect(listEntryTimes(tables)).toEqual(['09:00-09:45']);
  });
});

describe('moving and resizing', () => {
  test('acceptance 2: dragging the bottom edge to 10:20 saves 1:20 and updates the daily total', async () => {
    const { tables } = await renderEntry();

    await dragDirectly(getGridPoint('10:00', GRIP), getGridPoint('10:20', GRIP));

    expect(listEntryTimes(tables)).toEqual(['09:00-10:20']);
    expect(screen.getByRole('heading', { name: 'Daily total 1:20' })).toBeVisible();
  });

  test('a drag from the top grip changes the start', async () => {
    const { tables } = await renderEntry();

    await dragDirectly(getGridPoint('09:00', GRIP), getGridPoint('08:31', GRIP));

    expect(listEntryTimes(tables)).toEqual(['08:30-10:00']);
  });

  test("a swipe on an unselected block's body scrolls and leaves the entry unchanged", async () => {
    const { tables } = await renderEntry();

    const isDrag = await dragDirectly(getGridPoint('09:30', GRIP), getGridPoint('11:00', GRIP));

    expect(isDrag).toBe(false);
    expect(listEntryTimes(tables)).toEqual(['09:00-10:00']);
  });

  test('a long press on a block and a drag move it', async () => {
    const { tables } = await renderEntry();

    await dragAfterLongPress(getGridPoint('09:30'), getGridPoint('11:01'));

    expect(listEntryTimes(tables)).toEqual(['10:30-11:30']);
  });

  test('a long press without a drag leaves unsnapped times unchanged', async () => {
    const { entry, tables } = await renderEntry(parseRange('09:02:17', '10:03:41'));

    await dragAfterLongPress(getGridPoint('09:30'), getGridPoint('09:32'));

    expect(tables.timeEntries.list()).toEqual([entry]);
  });

  test('a selected block moves without another long press', async () => {
    const { tables } = await renderEntry();
    await longPressAt(getGridPoint('09:30'));

    await dragDirectly(getGridPoint('09:30'), getGridPoint('09:45'));

    expect(listEntryTimes(tables)).toEqual(['09:15-10:15']);
  });

  test('the start handle of a 5-minute entry resizes it', async () => {
    const { tables } = await renderEntry(parseRange('09:00', '09:05'));
    await longPressAt(getGridPoint('09:03'));

    await dragDirectly(getGridPoint('08:45', START_HANDLE), getGridPoint('08:15', START_HANDLE));

    expect(listEntryTimes(tables)).toEqual(['08:30-09:05']);
  });

  test('the end handle of a 5-minute entry resizes it', async () => {
    const { tables } = await renderEntry(parseRange('09:00', '09:05'));
    await longPressAt(getGridPoint('09:03'));

    await dragDirectly(getGridPoint('09:30', END_HANDLE), getGridPoint('10:00', END_HANDLE));

    expect(listEntryTimes(tables)).toEqual(['09:00-09:35']);
  });

  test("an edge close to a neighbour takes the neighbour's exact timestamp", async () => {
    const entry = buildEntry();
    const { tables } = await renderApp({
      timeEntries: [entry, buildEntry(parseRange('10:32:17', '11:00'))],
    });

    await dragDirectly(getGridPoint('10:00', GRIP), getGridPoint('10:30', GRIP));

    expect(tables.timeEntries.get(entry.id).end).toBe(parseTime('10:32:17'));
  });

  test("dragging the running timer's start keeps it running", async () => {
    const { tables } = await renderEntry({ start: parseTime('14:00'), end: null });

    await dragDirectly(getGridPoint('14:00', GRIP), getGridPoint('13:15', GRIP));

    expect(listEntryTimes(tables)).toEqual(['13:15-now']);
  });

  test('Undo restores the times from before a move', async () => {
    const { tables } = await renderEntry();
    await dragAfterLongPress(getGridPoint('09:30'), getGridPoint('11:00'));

    await pressButton('Undo');

    expect(listEntryTimes(tables)).toEqual(['09:00-10:00']);
  });
});

describe('clock changes in Europe/Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('23:10 to 23:50 on a 25-hour day can be dragged', async () => {
    const date = '2026-10-25';
    const { tables } = await renderEntry(parseRange('23:10', '23:50', date));
    await openTab('Timeline', { date });

    await dragAfterLongPress(getGridPoint('23:30', { date }), getGridPoint('22:30', { date }));

    expect(tables.timeEntries.list()).toMatchObject([parseRange('22:10', '22:50', date)]);
  });

  test('an entry created and resized on another day of that week stays on its day', async () => {
    const date = '2026-10-23';
    const { tables } = await renderApp();
    await openTab('Timeline', { date });

    await dragAfterLongPress(getGridPoint('22:00', { date }), getGridPoint('23:00', { date }));
    await pressButton('Close');
    await dragDirectly(getGridPoint('23:00', { ...GRIP, date }), getGridPoint('23:55', { date }));

    expect(tables.timeEntries.list()).toMatchObject([parseRange('22:00', '23:55', date)]);
  });
});
