import { FakeStorage } from '../../../test/support/fakeStorage';
import { createPreferenceStorage } from './preferenceStorage';

async function createStoredPreferences() {
  const storage = new FakeStorage();
  const preferences = createPreferenceStorage(storage, 'user1');
  await preferences.write({ theme: 'dark' });
  return { storage, preferences };
}

test('write keeps the stored values after a failed read', async () => {
  const { storage, preferences } = await createStoredPreferences();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));
  await preferences.read();

  await preferences.write({ zoom: 2 });

  expect(await preferences.read()).toEqual({ theme: 'dark', zoom: 2 });
});

test('write changes nothing while the stored values cannot be read', async () => {
  const { storage, preferences } = await createStoredPreferences();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));

  await preferences.write({ zoom: 2 });

  expect(await preferences.read()).toEqual({ theme: 'dark' });
});

test('write replaces a stored value that is not JSON', async () => {
  const { storage, preferences } = await createStoredPreferences();
  storage.values.set('daystint/users/user1/preferences', '{"version');

  await preferences.write({ zoom: 2 });

  expect(await preferences.read()).toEqual({ zoom: 2 });
});
