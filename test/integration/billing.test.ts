import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { doc, getDoc } from 'firebase/firestore';

import { formatFakeReceipt } from '../../dev/fakeReceipts';
import { grantPlan } from '../../functions/src/billing/subscriptions';
import { REFRESH_PLAN, VERIFY_PURCHASE } from '../../src/domain/callables/billing';
import { buildEntry, buildWorkspace } from '../support/documents';
import {
  createAccount,
  createTeammate,
  readDocument,
  seedDocuments,
} from '../support/emulatorClient';

function createReceipts(tier) {
  const id = randomUUID();
  return {
    active: formatFakeReceipt({ id, tier, isActive: true }),
    expired: formatFakeReceipt({ id, tier, isActive: false }),
  };
}

async function buyTier(account, tier) {
  const receipts = createReceipts(tier);
  await account.callFunction(VERIFY_PURCHASE, { receipt: receipts.active });
  return receipts;
}

async function readPlan(workspace) {
  return (await readDocument('workspaces', workspace)).plan;
}

describe('verifyPurchase', () => {
  test('sets the plan of every workspace that the buyer owns', async () => {
    const account = await createAccount();
    const secondWorkspace = buildWorkspace({ id: randomUUID(), owner_id: account.user.id });
    await seedDocuments({ workspaces: [secondWorkspace] });

    await buyTier(account, 'solo_pro');

    expect(await readPlan(account.workspace)).toBe('solo_pro');
    expect(await readPlan(secondWorkspace)).toBe('solo_pro');
  });

  test('leaves a workspace that the buyer only administers unchanged', async () => {
    const { workspace } = await createAccount();

    await buyTier(await createTeammate(workspace, { role: 'admin' }), 'team');

    expect(await readPlan(workspace)).toBe('free');
  });

  test('leaves updated_at unchanged, so that pending settings still upload', async () => {
    const account = await createAccount();
    await seedDocuments({ workspaces: [{ ...account.workspace, updated_at: 5 }] });

    await buyTier(account, 'team');

    expect(await readDocument('workspaces', account.workspace)).toMatchObject({
      plan: 'team',
      updated_at: 5,
    });
  });

  test('refuses a receipt that another account used', async () => {
    const receipts = await buyTier(await createAccount(), 'team');
    const account = await createAccount();

    const result = await account.callFunction(VERIFY_PURCHASE, { receipt: receipts.active });

    expect(result.data).toEqual({ status: 'otherAccount' });
    expect(await readPlan(account.workspace)).toBe('free');
  });

  test.each([
    ['invalid', 'not a receipt'],
    ['expired', createReceipts('team').expired],
  ])('grants nothing for an %s receipt', async (status, receipt) => {
    const account = await createAccount();

    const result = await account.callFunction(VERIFY_PURCHASE, { receipt });

    expect(result.data).toEqual({ status });
    expect(await readPlan(account.workspace)).toBe('free');
  });
});

describe('refreshPlan', () => {
  test('lowers an expired purchase to Free', async () => {
    const account = await createAccount();
    await buyTier(account, 'solo_plus');
    const receipts = await buyTier(account, 'solo_pro');

    await account.callFunction(REFRESH_PLAN, { receipt: receipts.expired });

    expect(await readPlan(account.workspace)).toBe('free');
  });

  test('leaves entries readable after a downgrade', async () => {
    const account = await createAccount();
    const receipts = await buyTier(account, 'solo_pro');
    const entry = buildEntry({ workspace_id: account.workspace.id, user_id: account.user.id });
    await seedDocuments({ timeEntries: [entry] });

    await account.callFunction(REFRESH_PLAN, { receipt: receipts.expired });

    const snapshot = await getDoc(doc(account.clients.firestore, 'timeEntries', entry.id));
    expect(snapshot.exists()).toBe(true);
  });

  test('applies a purchase that the server has not seen', async () => {
    const account = await createAccount();

    await account.callFunction(REFRESH_PLAN, { receipt: createReceipts('solo_plus').active });

    expect(await readPlan(account.workspace)).toBe('solo_plus');
  });

  test.each([
    ['no purchase', null],
    ['another expired purchase', createReceipts('team').expired],
    ['a cheaper purchase', createReceipts('solo_plus').active],
  ])('keeps an active purchase when the device has %s', async (_condition, receipt) => {
    const account = await createAccount();
    await buyTier(account, 'solo_pro');

    await account.callFunction(REFRESH_PLAN, { receipt });

    expect(await readPlan(account.workspace)).toBe('solo_pro');
  });

  test('keeps a seeded plan when there is no purchase', async () => {
    const account = await createAccount('team');

    await account.callFunction(REFRESH_PLAN, { receipt: null });

    expect(await readPlan(account.workspace)).toBe('team');
  });

  test('returns to the seeded plan when a higher purchase expires', async () => {
    const account = await createAccount('solo_plus');
    const receipts = await buyTier(account, 'team');

    await account.callFunction(REFRESH_PLAN, { receipt: receipts.expired });

    expect(await readPlan(account.workspace)).toBe('solo_plus');
  });

  test('keeps a plan that an operator granted during a purchase', async () => {
    const account = await createAccount();
    const receipts = await buyTier(account, 'solo_plus');
    await grantPlan(account.user.id, 'team');

    await account.callFunction(REFRESH_PLAN, { receipt: receipts.expired });

    expect(await readPlan(account.workspace)).toBe('team');
  });
});

test('the set-plan script sets the plan of the account with the given address', async () => {
  const { user, workspace } = await createAccount();

  await promisify(execFile)('npm', ['run', 'set-plan', '--', 'demo-daystint', user.email, 'team']);

  expect(await readPlan(workspace)).toBe('team');
});
