import { getAuth } from 'firebase-admin/auth';
import { Timestamp, getFirestore } from 'firebase-admin/firestore';
import { doc, getDoc } from 'firebase/firestore';

import { getCodeReference } from '../../functions/src/accounts/signInCodes';
import { requireCaller, requireVerifiedEmail } from '../../functions/src/platform/callers';
import { hashDocumentId } from '../../functions/src/platform/hashDocumentId';
import { ISSUE_MAGIC_CODE, VERIFY_MAGIC_CODE } from '../../src/domain/callables/accounts';
import { ENSURE_WORKSPACE } from '../../src/domain/callables/ensureWorkspace';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import {
  TEST_PASSWORD,
  WORKSPACE_DEFAULTS,
  createAccount,
  createEmail,
  createEmulatorClient,
} from '../support/emulatorClient';
import { createMailInbox } from '../support/mailInbox';

const CALL_OPTIONS = { timeoutMs: 60_000 };
const inbox = createMailInbox();
const signedOutClient = createEmulatorClient();

beforeAll(inbox.start);
afterAll(inbox.stop);

function issueCode(email) {
  return signedOutClient.callFunction(ISSUE_MAGIC_CODE, { email }, CALL_OPTIONS);
}

async function receiveCode(email) {
  await issueCode(email);
  return inbox.readLatestCode(email);
}

async function verifyCode(email, code, client = signedOutClient) {
  return (await client.callFunction(VERIFY_MAGIC_CODE, { email, code }, CALL_OPTIONS)).data;
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function repeatCall(callCount, sendCall) {
  for (let index = 0; index < callCount; index += 1) await sendCall();
}

async function readCaller({ clients }) {
  return requireCaller(await getAuth().verifyIdToken(await clients.auth.currentUser.getIdToken()));
}

describe('issueMagicCode', () => {
  test('gives the same response for a known and an unknown address', async () => {
    const { user } = await createAccount();

    const results = [await issueCode(user.email), await issueCode(createEmail())];

    expect(results.map((result) => result.data)).toEqual([{ status: 'sent' }, { status: 'sent' }]);
  });

  test('stores neither the code nor the address', async () => {
    const email = createEmail();
    await issueCode(email);

    expect((await getCodeReference(email).get()).data()).toEqual({
      salt: expect.objectContaining({ length: 16 }),
      code_hash: expect.objectContaining({ length: 32 }),
      failed_attempt_count: 0,
      is_used: false,
      expires_at: expect.any(Timestamp),
    });
  });

  test('refuses the sixth code in an hour', async () => {
    const email = createEmail();
    await repeatCall(5, () => issueCode(email));

    expect((await issueCode(email.toUpperCase())).data).toEqual({ status: 'hourlyLimit' });
    expect(inbox.listMessages(email)).toHaveLength(5);
  });

  test('refuses the eleventh code in a day', async () => {
    const email = createEmail();
    await getFirestore()
      .doc(`usageCounters/signInCodes_${hashDocumentId(email)}`)
      .set({ request_times: Array(10).fill(Date.now() - 2 * MS_PER_HOUR) });

    expect((await issueCode(email)).data).toEqual({ status: 'dailyLimit' });
  });

  test('refuses a list of addresses', async () => {
    const result = await issueCode('first@example.com, second@example.com');

    expect(result).toEqual({ status: 'failed', reason: 'invalid' });
  });
});

describe('verifyMagicCode', () => {
  test('creates a verified account for a new address', async () => {
    const email = createEmail();
    const client = createEmulatorClient();

    const { token } = await verifyCode(email, await receiveCode(email));
    await client.auth.signInWithToken(token);

    expect(client.clients.auth.currentUser).toMatchObject({ email, emailVerified: true });
  });

  test('refuses a wrong code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    expect(await verifyCode(email, getWrongCode(code))).toEqual({ status: 'wrongCode' });
  });

  test('refuses an expired code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await getCodeReference(email).update({ expires_at: Timestamp.now() });

    expect(await verifyCode(email, code)).toEqual({ status: 'expiredCode' });
  });

  test.each([
    [4, 'verified'],
    [5, 'attemptLimit'],
  ])('after %i wrong attempts answers the right code with %s', async (attemptCount, expected) => {
    const email = createEmail();
    const code = await receiveCode(email);
    await repeatCall(attemptCount, () => verifyCode(email, getWrongCode(code)));

    expect((await verifyCode(email, code)).status).toBe(expected);
  });

  test('accepts a code once under concurrent attempts', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const results = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(results.map((result) => result.status).sort()).toEqual(['usedCode', 'verified']);
  });
});

describe('a code entered inside the account', () => {
  let account;

  beforeEach(async () => {
    account = await createAccount();
    await verifyCode(account.user.email, await receiveCode(account.user.email), account);
  });

  test('verifies the address', async () => {
    expect(requireVerifiedEmail(await readCaller(account))).toBe(account.user.email);
  });

  test('keeps the password', async () => {
    expect(await account.auth.signIn(account.user.email, TEST_PASSWORD)).toEqual({ status: 'ok' });
  });

  test('lets a later code sign-in keep the password', async () => {
    await verifyCode(account.user.email, await receiveCode(account.user.email));

    expect(await account.auth.signIn(account.user.email, TEST_PASSWORD)).toEqual({ status: 'ok' });
  });
});

describe('a code that proves an unverified address from outside the account', () => {
  let registrant;
  let verification;
  const addressOwner = createEmulatorClient();

  function readWorkspace({ clients }) {
    return getDoc(doc(clients.firestore, 'workspaces', registrant.workspace.id));
  }

  beforeAll(async () => {
    registrant = await createAccount();
    const { email } = registrant.user;
    verification = await verifyCode(email, await receiveCode(email));
    await addressOwner.auth.signInWithToken(verification.token);
  });

  test('reports that the password was reset', () => {
    expect(verification.isPasswordReset).toBe(true);
  });

  test("invalidates the registrant's password", async () => {
    const result = await createEmulatorClient().auth.signIn(registrant.user.email, TEST_PASSWORD);

    expect(result).toEqual({ status: 'failed', reason: 'wrongCredentials' });
  });

  test("makes callables refuse the registrant's unexpired ID token", async () => {
    const result = await registrant.callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

    expect(result).toEqual({ status: 'failed', reason: 'unauthenticated' });
  });

  test("makes the rules refuse the registrant's unexpired ID token", async () => {
    await expect(readWorkspace(registrant)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test("gives the address's owner access to the database", async () => {
    expect((await readWorkspace(addressOwner)).exists()).toBe(true);
  });

  test('opens the existing workspace', async () => {
    const result = await addressOwner.callFunction(ENSURE_WORKSPACE, WORKSPACE_DEFAULTS);

    expect(result.data.workspace.id).toBe(registrant.workspace.id);
  });
});

test('requireVerifiedEmail refuses a caller who only registered the address', async () => {
  const caller = await readCaller(await createAccount());

  expect(() => requireVerifiedEmail(caller)).toThrow('is not verified');
});

test('sendPasswordReset succeeds for an address without an account', async () => {
  expect(await signedOutClient.auth.sendPasswordReset(createEmail())).toEqual({ status: 'ok' });
});
