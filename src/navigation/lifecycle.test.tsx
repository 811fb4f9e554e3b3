import { act } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';

import { TEST_USER, parseTime } from '../../test/support/documents';
import { createFakeServices } from '../../test/support/fakeServices';
import {
  advanceTime,
  launchApp,
  navigateTo,
  pressButton,
  renderApp,
} from '../../test/support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('the splash screen', () => {
  async function launchWithSlowWorkspace() {
    const services = createFakeServices(TEST_USER);
    services.functions.handlers.ensureWorkspace = () => new Promise(() => {});
    await launchApp(services);
  }

  test('hides once a stored workspace is open', async () => {
    await renderApp();

    expect(hideAsync).toHaveBeenCalled();
  });

  test('stays while the workspace opens', async () => {
    await launchWithSlowWorkspace();

    expect(hideAsync).not.toHaveBeenCalled();
  });

  test('hides when opening takes 2 seconds', async () => {
    await launchWithSlowWorkspace();

    await advanceTime(2000);

    expect(hideAsync).toHaveBeenCalled();
  });
});

describe('a time-zone change', () => {
  const RANGE = { start: parseTime('09:00'), end: parseTime('10:00') };

  beforeEach(async () => {
    getCalendars.mockReturnValue([{ timeZone: 'UTC' }]);
    await renderApp();
  });

  async function resumeInTokyo() {
    getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );
    await advanceTime();
  }

  test('restarts the app', async () => {
    await resumeInTokyo();

    expect(reloadAppAsync).toHaveBeenCalled();
  });

  test('does not restart the app while a form is open', async () => {
    await navigateTo('EntryEditor', RANGE);

    await resumeInTokyo();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('restarts the app after the open form is saved', async () => {
    await navigateTo('EntryEditor', RANGE);
    await resumeInTokyo();

    await pressButton('Save');

    expect(reloadAppAsync).toHaveBeenCalled();
  });
});
