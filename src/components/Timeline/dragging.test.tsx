import { act, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';

import { buildEntry, buildProject, listRecords, parseTime } from '../../../test/support/documents';
import {
  advanceTime,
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
  performAccessibilityAction,
  setViewportHeight,
  startLongPress,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';
import { setTimeZone } from '../../../test/support/timeZone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
}));

const GRIP = { position: 0.5 };
const START_HANDLE = { position: 0.75 };
const END_HANDLE = { position: 0.25 };

/** Renders one entry from 09:00 to 10:00, unless `overrides` give other times. */
async function renderEntry(overrides = {}) {
  const entry = buildEntry({ description: 'Design', ...overrides });
  return { entry, ...(await renderApp({ timeEntries: [entry] })) };
}

function receiveRemoteEntry(store, entry) {
  return act(() => store.getState().putDocuments(listRecords({ timeEntries: [entry] })));
}

// Reanimated unregisters a frame callback in a timer. One left active would block the next test's.
afterEach(() => advanceTime(20));

test.each(['timeline-direct-drag', 'timeline-long-press-drag', 'timeline-pinch', 'timeline-swipe'])(
  'every callback of the gesture %s is a worklet',
  async (testId) => {
    await renderApp();

    expect(getByGestureTestId(testId).handlers.isWorklet).not.toContain(false);
  },
);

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

describe('during a drag', () => {
  test('the preview follows the snapped range, and an outline stays at the old position', async () => {
    await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));

    await drag.moveTo(getGridPoint('10:31'));

    expect(screen.getByTestId('drag-preview')).toHaveAnimatedStyle({ top: 744, height: 72 });
    expect(screen.getByTestId('drag-origin')).toHaveAnimatedStyle({ top: 672, height: 72 });
  });

  test('each snap plays one haptic, and a move within a step plays none', async () => {
    await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));
    jest.mocked(selectionAsync).mockClear();

    await drag.moveTo(getGridPoint('09:35'));
    await drag.moveTo(getGridPoint('09:36'));
    await drag.moveTo(getGridPoint('09:40'));

    expect(selectionAsync).toHaveBeenCalledTimes(2);
  });

  test('a drag of several moves writes to storage once', async () => {
    const { services } = await renderEntry();
    services.storage.writtenKeys.length = 0;
    const drag = await startLongPress(getGridPoint('09:30'));

    await drag.moveTo(getGridPoint('10:00'));
    await drag.moveTo(getGridPoint('11:00'));
    await drag.release();

    expect(services.storage.writtenKeys).toHaveLength(1);
  });

  test('a cancelled drag saves nothing', async () => {
    const { entry, tables } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));

    await drag.moveTo(getGridPoint('11:00'));
    await drag.cancel();

    expect(tables.timeEntries.list()).toEqual([entry]);
  });

  test('a long press that a scroll cancelled leaves no preview', async () => {
    await renderEntry();

    await (await startLongPress(getGridPoint('12:00'))).cancel();

    expect(screen.getByTestId('drag-preview')).toHaveAnimatedStyle({ opacity: 0 });
  });

  test('a long press straight after a cancelled one drags', async () => {
    const { tables } = await renderEntry();
    await (await startLongPress(getGridPoint('12:00'))).cancel();

    await dragAfterLongPress(getGridPoint('09:30'), getGridPoint('10:30'));

    expect(listEntryTimes(tables)).toEqual(['10:00-11:00']);
  });

  test('a remote change of the dragged entry neither resets the drag nor is lost', async () => {
    const { entry, store, tables } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));
    await drag.moveTo(getGridPoint('10:30'));

    await receiveRemoteEntry(store, { ...entry, description: 'Remote', updated_at: 2 });
    await drag.moveTo(getGridPoint('11:30'));
    await drag.release();

    expect(tables.timeEntries.list()).toMatchObject([
      { ...parseRange('11:00', '12:00'), description: 'Remote' },
    ]);
  });

  test('releasing an entry that another device deleted says so', async () => {
    const { entry, store } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));
    await drag.moveTo(getGridPoint('10:30'));

    await receiveRemoteEntry(store, { ...entry, deleted_at: 2, updated_at: 2 });
    await drag.release();

    expect(screen.getByText('That item has been deleted')).toBeOnTheScreen();
  });
});

describe('auto-scroll', () => {
  /** The viewport ends just below 10:30. */
  async function dragToBottomEdge() {
    const drag = await startLongPress(getGridPoint('09:30'));
    setViewportHeight(790);
    await drag.moveTo(getGridPoint('10:30'));
    return drag;
  }

  test('a finger held at the bottom edge carries the block to the end of the day', async () => {
    const { tables } = await renderEntry();
    const drag = await dragToBottomEdge();

    await advanceTime(4000);
    await drag.release();

    expect(listEntryTimes(tables)).toEqual(['23:00-00:00']);
  });

  test.each(['release', 'cancel'])('scrolling stops on %s', async (ending) => {
    await renderEntry();
    const drag = await dragToBottomEdge();
    await advanceTime(100);

    await drag[ending]();
    jest.mocked(scrollTo).mockClear();
    await advanceTime(500);

    expect(scrollTo).not.toHaveBeenCalled();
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
