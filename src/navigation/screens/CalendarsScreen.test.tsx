import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildConnection } from '../../../test/support/calendarDocuments';
import { buildFailureReply, createCalendarServices } from '../../../test/support/calendarServices';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { renderConnectedApp } from '../../../test/support/renderConnectedApp';
import { MS_PER_MINUTE } from '../../domain/time/units';

async function openCalendars(options = {}) {
  const { services } = createCalendarServices();
  const app = await renderApp({ services, plan: 'solo_plus', ...options });
  await openTab('Settings');
  await pressButton(/^Calendar import/);
  return app;
}

async function pressButtonIn(containerLabel, name) {
  fireEvent.press(within(screen.getByLabelText(containerLabel)).getByRole('button', { name }));
  await advanceTime();
}

async function setAppState(status) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}

describe('connecting', () => {
  test('connecting selects the default calendar', async () => {
    const { tables } = await openCalendars();

    await pressButtonIn('Google Calendar', 'Connect');

    expect(tables.externalCalendars.list()).toMatchObject([{ calendar_ids: ['work'] }]);
  });

  test('connecting shows the last sync', async () => {
    await openCalendars();

    await pressButtonIn('Google Calendar', 'Connect');

    expect(screen.getByText('Last synced today at 15:00')).toBeVisible();
  });

  test('a denied iPhone permission is explained and connects nothing', async () => {
    const { services, tables } = await openCalendars();
    services.calendars.phoneCalendars.isPermissionGranted = false;

    await pressButtonIn('Apple Calendar', 'Connect');

    expect(screen.getByRole('alert')).toHaveTextContent(/Allow it in Settings/);
    expect(tables.externalCalendars.list()).toEqual([]);
  });

  test('the Free plan offers the plans instead of Connect', async () => {
    await openCalendars({ plan: 'free' });

    expect(screen.getByRole('button', { name: 'See plans' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });

  test('a browser says to connect on the phone', async () => {
    const { services } = createCalendarServices();
    services.calendars.credentials = null;

    await openCalendars({ services });

    expect(screen.getByText(/Connect calendars in Daystint on your phone/)).toBeVisible();
  });

  test('a second phone without the token offers to connect there', async () => {
    await openCalendars({ externalCalendars: [buildConnection()] });

    expect(screen.getByRole('button', { name: 'Connect on this device' })).toBeVisible();
  });
});

describe('a connected provider', () => {
  test('choosing another calendar syncs it', async () => {
    const { syncCalendar } = await renderConnectedApp();
    await navigateTo('Calendars');

    await pressButton(/^Choose calendars/);
    await pressControl('checkbox', 'Client calls');
    await pressButton('Save');

    expect(syncCalendar.mock.lastCall[0].calendarIds).toEqual(['work', 'clients']);
  });

  test('a selection without a calendar cannot be saved', async () => {
    await renderConnectedApp();
    await navigateTo('CalendarSelection', { provider: 'google' });

    await pressControl('checkbox', 'Work');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failed sync shows its error', async () => {
    const { syncCalendar } = await renderConnectedApp();
    syncCalendar.mockReturnValue(buildFailureReply('providerError'));
    await navigateTo('Calendars');

    await pressButton('Sync now');

    expect(screen.getByRole('alert')).toHaveTextContent(/No events were changed/);
  });

  test('Sync now is disabled offline, with an explanation', async () => {
    const { services } = await renderConnectedApp();
    await navigateTo('Calendars');

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
    expect(screen.getByText(/You're offline, so calendars can't sync/)).toBeVisible();
  });

  test('a lasting 401 shows the banner on the timeline', async () => {
    const { syncCalendar } = await renderConnectedApp();
    syncCalendar.mockReturnValue(buildFailureReply('unauthorized'));

    await advanceTime(15 * MS_PER_MINUTE);

    expect(screen.getByText(/Google Calendar has stopped syncing/)).toBeVisible();
  });

  test('reconnecting from the banner ends reauth and keeps the selection', async () => {
    const connection = buildConnection({ status: 'reauth', calendar_ids: ['clients'] });
    const { services } = createCalendarServices();
    const { tables } = await renderApp({
      services,
      plan: 'solo_plus',
      externalCalendars: [connection],
    });

    await pressButton('Reconnect');
    await pressButtonIn('Google Calendar', 'Reconnect');

    expect(tables.externalCalendars.list()).toMatchObject([
      { status: 'ok', calendar_ids: ['clients'] },
    ]);
  });
});

describe('token removal', () => {
  test('disconnecting removes the token', async () => {
    const { services } = await renderConnectedApp();
    await navigateTo('Calendars');

    await pressButton('Disconnect');
    await pressButtonIn('Disconnect Google Calendar?', 'Disconnect');

    expect(services.calendars.keychain.values.size).toBe(0);
  });

  test('signing out removes the token', async () => {
    const { services, sessionStore } = await renderConnectedApp();

    await act(() => sessionStore.getState().signOut());
    await advanceTime();

    expect(services.calendars.keychain.values.size).toBe(0);
  });

  test('deleting the account removes the token', async () => {
    const { services, sessionStore } = await renderConnectedApp();
    services.functions.handlers.deleteAccount = () => ({
      status: 'ok',
      data: { status: 'deleted' },
    });

    await act(() => sessionStore.getState().deleteAccount());

    expect(services.calendars.keychain.values.size).toBe(0);
  });
});

describe('automatic sync', () => {
  test('opening the app syncs once', async () => {
    const { syncCalendar } = await renderConnectedApp();

    expect(syncCalendar).toHaveBeenCalledTimes(1);
  });

  test('30 minutes in the foreground add two syncs', async () => {
    const { syncCalendar } = await renderConnectedApp();

    await advanceTime(30 * MS_PER_MINUTE);

    expect(syncCalendar).toHaveBeenCalledTimes(3);
  });

  test('30 minutes in the background add one sync, on return', async () => {
    const { syncCalendar } = await renderConnectedApp();

    await setAppState('background');
    await advanceTime(30 * MS_PER_MINUTE);
    await setAppState('active');

    expect(syncCalendar).toHaveBeenCalledTimes(2);
  });

  test('nothing syncs after a downgrade', async () => {
    const { syncCalendar } = await renderConnectedApp({ plan: 'free' });

    expect(syncCalendar).not.toHaveBeenCalled();
  });
});
