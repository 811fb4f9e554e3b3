import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '../../src/navigation/createApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openTestStore, type TestWorkspaceOptions } from './testStore';

/** Advances the fake clock and lets timers, promises and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on `services` as they are. */
export async function launchApp(services) {
  const { App, sessionStore } = createApp(services);
  render(<App />);
  await advanceTime();
  // Runs the timers that the first render set, such as the one that loads history.
  await advanceTime();
  return sessionStore;
}

/** Launches the whole app, signed in as `TEST_USER`, with the given documents on the device. */
export async function renderApp(options: TestWorkspaceOptions = {}) {
  const { services } = await openTestStore(options);
  const sessionStore = await launchApp(services);
  const store = sessionStore.getState().session.appStore;
  return { services, sessionStore, store, tables: store.getState().tables };
}

export async function navigateTo(name, params?) {
  act(() => navigationRef.navigate(name, params));
  await advanceTime();
}

export function listRouteNames() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

export function openTab(name, params?) {
  return navigateTo('Main', { screen: name, params });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
