import { act, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';

import { listRecords } from '../../../test/support/documents';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import {
  dragAfterLongPress,
  getGridPoint,
  listEntryTimes,
  renderEntry,
  sendTouchDown,
  setViewportHeight,
  startLongPress,
  startPinch,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';

const playNativeTick = Platform.select({
  android: performAndroidHapticsAsync,
  ios: selectionAsync,
});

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

test('the long-press drag fails before a move alone could activate it', async () => {
  await renderApp();

  expect(getByGestureTestId('timeline-long-press-drag').config).toMatchObject({
    failOffsetXEnd: 10,
    failOffsetYEnd: 10,
    minDist: 20,
  });
});

test.each(['timeline-direct-drag', 'timeline-long-press-drag', 'timeline-swipe'])(
  'the gesture %s refuses a finger that lands during a pinch',
  async (testId) => {
    await renderEntry();
    startPinch(getGridPoint('09:30'));

    expect(sendTouchDown(testId, getGridPoint('10:00', { position: 0.5 }))).toBe(false);
  },
);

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
    jest.mocked(playNativeTick).mockClear();

    await drag.moveTo(getGridPoint('09:35'));
    await drag.moveTo(getGridPoint('09:36'));
    await drag.moveTo(getGridPoint('09:40'));

    expect(playNativeTick).toHaveBeenCalledTimes(2);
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

  test('a second finger cancels a long-press drag', async () => {
    const { entry, tables } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));
    await drag.moveTo(getGridPoint('11:00'));

    drag.addFinger();
    await drag.release();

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

  test('a resize of the end keeps a start that another device changed meanwhile', async () => {
    const { entry, store, tables } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:58', { position: 0.5 }));
    await drag.moveTo(getGridPoint('10:28', { position: 0.5 }));

    await receiveRemoteEntry(store, { ...entry, ...parseRange('08:00', '10:00'), updated_at: 2 });
    await drag.release();

    expect(listEntryTimes(tables)).toEqual(['08:00-10:30']);
  });

  test('a timer that another device stops while its start is dragged stays stopped', async () => {
    const { entry, store, tables } = await renderEntry({ end: null });
    const drag = await startLongPress(getGridPoint('09:30'));
    await drag.moveTo(getGridPoint('09:00'));

    await receiveRemoteEntry(store, { ...entry, ...parseRange('09:00', '14:00'), updated_at: 2 });
    await drag.release();

    expect(listEntryTimes(tables)).toEqual(['08:30-14:00']);
  });

  test('a move saves the previewed times after another device changed the end', async () => {
    const { entry, store, tables } = await renderEntry();
    const drag = await startLongPress(getGridPoint('09:30'));
    await drag.moveTo(getGridPoint('11:30'));

    await receiveRemoteEntry(store, { ...entry, ...parseRange('09:00', '10:30'), updated_at: 2 });
    await drag.release();

    expect(listEntryTimes(tables)).toEqual(['11:00-12:00']);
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
