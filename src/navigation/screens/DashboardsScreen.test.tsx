import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { TEST_TOKEN, buildDashboard } from '../../../test/support/dashboards';
import { buildEntry, buildProject } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LINK = `https://functions.example.com/getDashboard?token=${TEST_TOKEN}`;

async function openNewDashboard(options = {}) {
  const app = await renderApp({ plan: 'solo_plus', projects: [buildProject()], ...options });
  await navigateTo('ProjectDetail', { projectId: 'project1' });
  await pressButton(/^Share dashboard/);
  return app;
}

async function openSharedDashboard(plan = 'solo_plus') {
  const app = await renderApp({ plan, projects: [buildProject()], dashboards: [buildDashboard()] });
  await openTab('Settings');
  await pressButton(/^Client dashboards/);
  await pressButton('Website, Hours');
  return app;
}

async function setSwitch(name, isEnabled) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isEnabled);
  await advanceTime();
}

async function revokeLink() {
  await pressButton('Revoke link');
  await pressButton('Revoke');
}

describe('a new dashboard', () => {
  test('shows its link once the server confirms', async () => {
    const { services } = await openNewDashboard();
    services.functions.handlers.saveDashboard = () => ({ status: 'ok', data: buildDashboard() });

    await setSwitch('Scope', false);
    await pressButton('Create link');

    expect(screen.getByText(LINK)).toBeOnTheScreen();
  });

  test('keeps the form and shows the reason when the request fails', async () => {
    await openNewDashboard();

    await pressButton('Create link');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't reach Daystint. Try again.");
    expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled();
  });

  test('says that the report shows descriptions as typed', async () => {
    await openNewDashboard();

    expect(
      screen.getByText(/Descriptions appear as typed, including any amounts/),
    ).toBeOnTheScreen();
  });

  test('needs a widget', async () => {
    await openNewDashboard();

    await setSwitch('Hours', false);
    await setSwitch('Progress', false);
    await setSwitch('Scope', false);

    expect(screen.getByText('Switch on at least one widget')).toBeOnTheScreen();
  });

  test('needs a project', async () => {
    await renderApp({ plan: 'solo_plus' });
    await navigateTo('Dashboards');
    await pressButton('New dashboard');

    await pressButton('Create link');

    expect(screen.getByText('Choose a project')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { services } = await openNewDashboard();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  test('opens the Paywall on Free', async () => {
    await openNewDashboard({ plan: 'free' });

    expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  });

  test('previews only the chosen widgets', async () => {
    const timeEntries = [buildEntry({ project_id: 'project1', description: 'Wireframes' })];
    await openNewDashboard({ timeEntries });
    await setSwitch('Hours', false);
    await setSwitch('Report', true);

    await pressButton('Preview');

    expect(screen.getByText('Wireframes')).toBeOnTheScreen();
    expect(screen.queryByText('1:00 tracked in total')).toBeNull();
  });
});

describe('a shared dashboard', () => {
  test('passes its link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openSharedDashboard();

    await pressButton('Share link');

    expect(share).toHaveBeenCalledWith({ message: LINK });
  });

  test('copies its link', async () => {
    await openSharedDashboard();

    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(LINK);
  });

  test('keeps its link when its widgets are edited', async () => {
    const { services } = await openSharedDashboard();
    services.functions.handlers.saveDashboard = ({ token, widgets }) => ({
      status: 'ok',
      data: buildDashboard({ id: token, widgets, updated_at: 2 }),
    });

    await pressButton('Edit widgets');
    await setSwitch('Report', true);
    await pressButton('Save');

    expect(screen.getByText('Hours, Report')).toBeOnTheScreen();
    expect(screen.getByText(LINK)).toBeOnTheScreen();
  });

  test('leaves the list when it is revoked on Free', async () => {
    const { services } = await openSharedDashboard('free');
    const data = buildDashboard({ revoked: true, updated_at: 2 });
    services.functions.handlers.revokeDashboard = () => ({ status: 'ok', data });

    await revokeLink();

    expect(screen.getByText('No dashboards shared')).toBeOnTheScreen();
  });

  test('stays shared with a warning when revoking fails', async () => {
    await openSharedDashboard();

    await revokeLink();

    expect(screen.getByText(/^The link may still work/)).toBeOnTheScreen();
    expect(screen.getByText(LINK)).toBeOnTheScreen();
  });
});

test('Settings offers no dashboards to a member', async () => {
  await renderApp({ plan: 'team', role: 'member' });

  await openTab('Settings');

  expect(screen.queryByText('Client dashboards')).toBeNull();
});
