import { act, screen } from '@testing-library/react-native';

import { parseTime } from './documents';
import { advanceTime, pressButton, renderApp } from './renderApp';

/** Launches the app at 09:00 and taps Start. */
export async function startTimer(options = {}) {
  jest.setSystemTime(parseTime('09:00'));
  const app = await renderApp(options);
  await pressButton('Start timer');
  return app;
}

/** Skips to `clockTime` as a suspended app does, and runs the timers of its last two seconds. */
export async function resumeAt(clockTime) {
  jest.setSystemTime(parseTime(clockTime) - 2000);
  await advanceTime(2000);
  await advanceTime();
}

export async function touchScreenAt(clockTime) {
  jest.setSystemTime(parseTime(clockTime));
  const tracker = screen.root.find((node) => node.props.onStartShouldSetResponderCapture);
  await act(async () => tracker.props.onStartShouldSetResponderCapture());
}

export async function restartApp(services) {
  screen.unmount();
  await renderApp({ services });
  await advanceTime(100);
}
