import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildEvent } from '../../../test/support/calendarDocuments';
import { buildEntry, buildProject, parseTime } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/support/renderApp';
import { renderConnectedApp } from '../../../test/support/renderConnectedApp';
import {
  dragAfterLongPress,
  getGridPoint,
  listEntryTimes,
  performAccessibilityAction,
  tapGrid,
} from '../../../test/support/timelineGestures';
import { parseRange } from '../../../test/support/timeRanges';

const EVENT_LABEL = 'Calendar event, Design review, 14:00 to 15:00';

function renderEvent(eventFields = {}, options = {}) {
  return renderConnectedApp({ externalEvents: [buildEvent(eventFields)], ...options });
}

async function openEventOffline(options = {}) {
  const app = await renderEvent({}, options);
  await act(async () => app.services.connectivity.setOnline(false));
  await tapGrid(getGridPoint('14:30'));
  return app;
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

describe('on the timeline', () => {
  test('an event counts toward no total', async () => {
    await renderEvent({}, { timeEntries: [buildEntry()] });

    expect(screen.getByText(/^1:00\s+tracked$/)).toBeVisible();
  });

  test('an entry at the time of an event is not flagged as overlapping', async () => {
    await renderEvent({}, { timeEntries: [buildEntry(parseRange('14:00', '15:00'))] });

    expect(screen.getByRole('button', { name: 'No project, 14:00 to 15:00, 1:00' })).toBeVisible();
  });

  test('a tap beside an overlapping entry opens the event', async () => {
    await renderEvent({}, { timeEntries: [buildEntry(parseRange('14:00', '15:00'))] });

    await tapGrid(getGridPoint('14:30', { position: 0.9 }));

    expect(screen.getByRole('button', { name: 'Track this' })).toBeVisible();
  });

  test('an event moves aside when a running timer reaches it', async () => {
    const timeEntries = [buildEntry({ start: parseTime('14:00'), end: null })];
    await renderEvent(parseRange('15:01', '16:00'), { timeEntries });

    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: /^Calendar event/ })).toHaveStyle({ left: '50%' });
  });

  test('a long press on an event drags a new entry', async () => {
    const { tables } = await renderEvent();

    await dragAfterLongPress(getGridPoint('14:15'), getGridPoint('14:45'));

    expect(listEntryTimes(tables)).toEqual(['14:15-14:45']);
  });

  test('a screen reader opens an untitled event', async () => {
    await renderEvent({ title: '' });

    await performAccessibilityAction('Calendar event, Untitled event, 14:00 to 15:00', 'activate');

    expect(screen.getByRole('heading', { name: 'Untitled event' })).toBeVisible();
  });

  test('the empty-day hint does not cover a day with events', async () => {
    await renderEvent();

    expect(screen.queryByText('Drag to log your first block or start the timer')).toBeNull();
  });

  test('a pull syncs the calendars again', async () => {
    const { syncCalendar } = await renderEvent();

    await pullToRefresh();

    expect(syncCalendar).toHaveBeenCalledTimes(2);
  });

  test('a pull while offline is explained', async () => {
    const { services } = await renderEvent();
    await act(async () => services.connectivity.setOnline(false));

    await pullToRefresh();

    expect(screen.getByText(/You're offline, so calendars can't sync/)).toBeOnTheScreen();
  });

  test('a pull while offline keeps the event', async () => {
    const { services } = await renderEvent();
    await act(async () => services.connectivity.setOnline(false));

    await pullToRefresh();

    expect(screen.getByRole('button', { name: EVENT_LABEL })).toBeVisible();
  });
});

describe('actions while offline', () => {
  test('Track this creates the entry', async () => {
    const { tables } = await openEventOffline();

    await pressButton('Track this');

    expect(tables.timeEntries.list()).toMatchObject([
      {
        ...parseRange('14:00', '15:00'),
        description: 'Design review',
        source: 'calendar',
        external_event_id: 'event1',
      },
    ]);
  });

  test('Track this locks the event', async () => {
    const { tables } = await openEventOffline();

    await pressButton('Track this');

    expect(tables.externalEvents.get('event1').locked).toBe(true);
  });

  test('a tracked event shows as its entry only', async () => {
    await openEventOffline();

    await pressButton('Track this');

    expect(screen.getAllByRole('button', { name: /Design review/ })).toHaveLength(1);
  });

  test('Undo after Track this shows the event again', async () => {
    await openEventOffline();
    await pressButton('Track this');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: EVENT_LABEL })).toBeVisible();
  });

  test('Track this uses the project last used for the title', async () => {
    const { tables } = await openEventOffline({
      projects: [buildProject({ billable: false })],
      timeEntries: [buildEntry({ description: 'Design review', project_id: 'project1' })],
    });

    await pressButton('Track this');

    expect(tables.timeEntries.get('user1_event1')).toMatchObject({
      project_id: 'project1',
      billable: false,
    });
  });

  test('assigning a project locks the event', async () => {
    const { tables } = await openEventOffline({ projects: [buildProject()] });

    await pressButton('Assign to a project');
    await pressControl('radio', /Website/);

    expect(tables.externalEvents.list()).toMatchObject([{ project_id: 'project1', locked: true }]);
  });

  test('editing the title and duration locks the event', async () => {
    const { tables } = await openEventOffline();

    await pressButton('Edit event');
    await typeText('Title', 'Checkout review');
    await typeText('Duration', '45m');
    await pressButton('Save');

    expect(tables.externalEvents.list()).toMatchObject([
      { title: 'Checkout review', ...parseRange('14:00', '14:45'), locked: true },
    ]);
  });
});

test('Track this names the limit for an event over 24 hours', async () => {
  await renderEvent({ end: parseTime('15:00', '2027-01-15') });
  await navigateTo('ExternalEvent', { eventId: 'event1' });

  await pressButton('Track this');

  expect(screen.getByText('An entry lasts at most 24 hours')).toBeOnTheScreen();
});

test('the sheet of a removed event reports the removal', async () => {
  await renderEvent({ deleted_at: 1 });

  await navigateTo('ExternalEvent', { eventId: 'event1' });

  expect(screen.getByText('This event is no longer in your calendar')).toBeVisible();
});
