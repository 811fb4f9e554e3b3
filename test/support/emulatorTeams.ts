import { getAuth } from 'firebase-admin/auth';

import type { CallableContract } from '../../src/domain/callables/callable';
import type { Services } from '../../src/services/services';
import { createAccount } from './emulatorAccounts';

/** The first call of each function also starts its runtime in the emulator. */
export function callAs(
  account: Pick<Services, 'callFunction'>,
  contract: CallableContract,
  request: object,
) {
  return account.callFunction(contract, request, { timeoutMs: 60_000 });
}

export async function markEmailVerified({ user }: { user: { id: string } }) {
  await getAuth().updateUser(user.id, { emailVerified: true });
}

export async function createVerifiedAccount() {
  const account = await createAccount();
  await markEmailVerified(account);
  return account;
}
