import { act, screen } from '@testing-library/react-native';

import { parseFakeReceipt } from '../../../dev/fakeReceipts';
import { buildEntry, buildProject, buildWorkspace } from '../../../test/support/documents';
import { createFakeServices } from '../../../test/support/fakeServices';
import {
  advanceTime,
  navigateTo,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { unavailableBilling } from '../../services/billing';

function buildProjects(projectCount) {
  return Array.from({ length: projectCount }, (_, index) =>
    buildProject({ id: `project${index}`, name: `Project ${index}` }),
  );
}

/** Makes the server accept each receipt and publish its plan to the workspace listener. */
function acceptReceipts({ functions, database }) {
  functions.handlers.verifyPurchase = ({ receipt }) => {
    const plan = parseFakeReceipt(receipt).tier;
    database.pushDocuments({ workspaces: [buildWorkspace({ plan })] });
    return { status: 'ok', data: { status: 'active' } };
  };
}

async function openPaywall(options = {}) {
  const app = await renderApp(options);
  await navigateTo('Paywall', { feature: 'voice' });
  return { ...app, getPlan: () => app.store.getState().workspace.plan };
}

describe('an eleventh project on Free', () => {
  async function createEleventhProject() {
    const entry = buildEntry();
    const app = await renderApp({ projects: buildProjects(10), timeEntries: [entry] });
    acceptReceipts(app.services);
    await navigateTo('EntryEditor', { entryId: entry.id });
    await typeText('Description', 'Kick-off call');
    await pressButton(/^Project/);
    await pressButton('New project');
    await typeText('Project name', 'Rebrand');
    await pressButton('Create project');
    return app;
  }

  test('is created after a purchase, with the entry form intact', async () => {
    const { tables } = await createEleventhProject();

    await pressButton('Get Solo Plus');
    await advanceTime();

    expect(tables.projects.list()).toHaveLength(11);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Kick-off call');
  });

  test('keeps its typed name when the Paywall is dismissed', async () => {
    const { tables } = await createEleventhProject();

    await pressButton('Close');

    expect(tables.projects.list()).toHaveLength(10);
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Rebrand');
  });
});

describe('Paywall', () => {
  test('names the action, its tier and the price', async () => {
    await openPaywall();

    expect(screen.getByText('Voice commands need Solo Pro.')).toBeOnTheScreen();
    expect(screen.getByText('$9.99')).toBeOnTheScreen();
  });

  test.each([
    ['failure', /Couldn't complete the purchase/],
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
  ])('explains the outcome %s and keeps the plan', async (outcome, expectedMessage) => {
    const { services, getPlan } = await openPaywall();
    acceptReceipts(services);
    services.billing.setNextOutcome(outcome);

    await pressButton('Get Solo Pro');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getPlan()).toBe('free');
  });

  test('finishes a purchase that the server did not confirm through Restore', async () => {
    const { services, getPlan } = await openPaywall();
    await pressButton('Get Solo Pro');
    expect(screen.getByText(/Tap Restore purchases to finish/)).toBeOnTheScreen();
    acceptReceipts(services);

    await pressButton('Restore purchases');

    expect(getPlan()).toBe('solo_pro');
  });

  test('stays open after the purchase of a tier that lacks the feature', async () => {
    const { services } = await openPaywall();
    acceptReceipts(services);

    await pressControl('tab', 'Solo Plus');
    await pressButton('Get Solo Plus');

    expect(screen.getByText('Your current plan')).toBeOnTheScreen();
  });

  test('says that nothing can be bought in a build without a store', async () => {
    await openPaywall({ services: { ...createFakeServices(), billing: unavailableBilling } });

    expect(screen.getByText(/can't be bought in this version/)).toBeOnTheScreen();
  });

  test('explains that buying needs a connection', async () => {
    const { services } = await openPaywall();

    act(() => services.connectivity.setOnline(false));
    await advanceTime();

    expect(screen.getByText(/Connect to buy or restore a plan/)).toBeOnTheScreen();
  });

  test("tells an admin to ask the workspace's owner", async () => {
    await openPaywall({ role: 'admin', workspace: { owner_id: 'user2' } });

    expect(screen.getByText(/Only the owner of My workspace/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Solo Pro' })).toBeNull();
  });
});

test('the plan card counts only projects that are not archived', async () => {
  const archivedProject = buildProject({ id: 'archived', status: 'archived' });
  await renderApp({ projects: [...buildProjects(3), archivedProject] });

  await openTab('Settings');

  expect(screen.getByText('3 of 10')).toBeOnTheScreen();
});

test('a downgrade keeps every project and its time readable', async () => {
  const { services, store, tables } = await renderApp({
    plan: 'solo_pro',
    projects: [...buildProjects(11), buildProject({ id: 'fixed', billing: 'fixed' })],
    timeEntries: [buildEntry({ project_id: 'fixed', description: 'Wireframes' })],
  });

  act(() => services.database.pushDocuments({ workspaces: [buildWorkspace({ plan: 'free' })] }));
  await openTab('Agenda');

  expect(store.getState().workspace.plan).toBe('free');
  expect(tables.projects.list()).toHaveLength(12);
  expect(screen.getByText('Wireframes')).toBeOnTheScreen();
});

describe('the launch check', () => {
  async function listRefreshRequests(options) {
    const { services } = await renderApp(options);
    const calls = services.functions.calls.filter(({ name }) => name === 'refreshPlan');
    return calls.map(({ request }) => request);
  }

  test('reports a paid plan that has no purchase on the device', async () => {
    expect(await listRefreshRequests({ plan: 'solo_pro' })).toEqual([{ receipt: null }]);
  });

  test('runs on reconnect after an offline launch', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);
    await renderApp({ services, plan: 'solo_pro' });

    await act(async () => services.connectivity.setOnline(true));
    await advanceTime();

    expect(services.functions.calls).toContainEqual({
      name: 'refreshPlan',
      request: { receipt: null },
    });
  });

  test('reports a pending purchase that has been approved', async () => {
    const services = createFakeServices();
    services.billing.setNextOutcome('pending');
    await services.billing.purchase('team');
    await services.billing.approvePendingPurchase();

    expect(await listRefreshRequests({ services })).toEqual([
      { receipt: expect.stringContaining('team:active') },
    ]);
  });

  test('reports nothing when the store fails', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.billing, 'currentEntitlement')
      .mockRejectedValue(new Error('Store failure'));

    expect(await listRefreshRequests({ services, plan: 'solo_pro' })).toEqual([]);
  });
});
