import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { scrollTo, setGestureState } from 'react-native-reanimated';

import { buildEntry } from '../../../test/support/documents';
import { launchApp, renderApp } from '../../../test/support/renderApp';
import {
  getGridPoint,
  longPressAt,
  pinchGrid,
  renderEntry,
  scrollGridTo,
  startPinch,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

describe('zoom', () => {
  test('a pinch keeps the time between the fingers still', async () => {
    await renderApp();

    await pinchGrid(getGridPoint('03:00'), 2);

    expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), 0, 216, false);
  });

  test('a second finger activates the pinch before either finger moves', async () => {
    await renderApp();
    jest.mocked(setGestureState).mockClear();

    startPinch(getGridPoint('03:00'));

    expect(setGestureState).toHaveBeenCalledWith(expect.any(Number), State.ACTIVE);
  });

  test('a finger that lifts and returns during a pinch does not apply the scale twice', async () => {
    await renderApp();
    const pinch = startPinch(getGridPoint('03:00'));
    pinch.scaleTo(2);

    pinch.replaceFinger();
    pinch.scaleTo(2);
    pinch.release();
    await longPressAt(getGridPoint('04:00', { pixelsPerHour: 144 }));

    expect(screen.getByText('Logged 04:00 – 04:30')).toBeOnTheScreen();
  });

  test('the zoom is remembered after a restart', async () => {
    const { services } = await renderApp();
    await pinchGrid(getGridPoint('03:00'), 2);
    screen.unmount();

    await launchApp(services);
    await longPressAt(getGridPoint('04:00', { pixelsPerHour: 144 }));

    expect(screen.getByText('Logged 04:00 – 04:30')).toBeOnTheScreen();
  });
});

describe('the text of a block', () => {
  test('a 45-minute block shows two lines', async () => {
    await renderEntry(parseRange('09:00', '09:45'));

    expect(screen.getByRole('button', { name: /^Design/ })).toHaveTextContent(
      'Design0:45 · No project',
    );
  });

  test('a block in a narrow column shows its duration without the times', async () => {
    const timeEntries = ['A', 'B', 'C'].map((description) => buildEntry({ description }));

    await renderApp({ timeEntries });

    expect(screen.getByRole('button', { name: /^A,/ })).toHaveTextContent(/No project1:00$/);
  });

  test.each([
    ['stays at the top of a block that is fully in view', '08:00', 0],
    ['follows the top of the viewport through a tall block', '10:00', 72],
    ['stops at the bottom of its block', '11:55', 156],
  ])('the text %s', async (_outcome, topClockTime, translateY) => {
    await renderEntry(parseRange('09:00', '12:00'));
    const label = screen.getByTestId('sticky-label');
    fireEvent(label, 'layout', { nativeEvent: { layout: { height: 46 } } });

    await scrollGridTo(getGridPoint(topClockTime).y);

    expect(label).toHaveAnimatedStyle({ transform: [{ translateY }] });
  });
});
