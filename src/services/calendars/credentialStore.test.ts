import { FakeKeychain } from '../../../test/support/fakeCalendarAccess';
import { createCredentialStore } from './credentialStore';

const LONG_TOKEN = '0123456789'.repeat(500);

function createFixture() {
  const keychain = new FakeKeychain();
  const store = createCredentialStore(keychain);
  return { keychain, store, credential: store.getCredential('user1', 'connection1') };
}

test('a token longer than the keychain limit is read back whole', async () => {
  const { credential } = createFixture();

  await credential.write(LONG_TOKEN);

  expect(await credential.read()).toBe(LONG_TOKEN);
});

test('an interrupted write leaves the previous token readable', async () => {
  const { keychain, credential } = createFixture();
  await credential.write('previous');
  keychain.shouldFailWrite = (key) => key.endsWith('.1');

  await expect(credential.write(LONG_TOKEN)).rejects.toThrow();

  expect(await credential.read()).toBe('previous');
});

test('removeAllCredentials empties the keychain of the tokens of every connection', async () => {
  const { keychain, store, credential } = createFixture();
  await credential.write(LONG_TOKEN);
  await store.getCredential('user1', 'connection2').write('token');

  await store.removeAllCredentials();

  expect(keychain.values.size).toBe(0);
});

test("a user cannot read another user's token", async () => {
  const { store, credential } = createFixture();
  await credential.write('token');

  expect(await store.getCredential('user2', 'connection1').read()).toBeNull();
});

test('replace stores nothing after the credential was removed', async () => {
  const { store, credential } = createFixture();
  await credential.write('old');
  await store.removeAllCredentials();

  await credential.replace('old', 'new');

  expect(await credential.read()).toBeNull();
});
