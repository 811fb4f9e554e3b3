import { act, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/support/documents';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { createTestStore } from '../../../test/support/testStore';

const SAVE_FAILURE_TEXT = /Couldn't save to this device/;

async function renderWithFailedWrite() {
  const entry = buildEntry();
  const { services, store } = await renderApp({ timeEntries: [entry] });
  services.storage.shouldFailWrite = () => true;
  await act(async () =>
    store.getState().applyChanges([
      {
        type: 'update',
        collection: 'timeEntries',
        id: entry.id,
        fields: { description: 'Call' },
      },
    ]),
  );
  return services;
}

test('a failed storage write shows a message', async () => {
  await renderWithFailedWrite();

  expect(screen.getByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();
});

test('a failed storage write is retried until it succeeds', async () => {
  const services = await renderWithFailedWrite();

  services.storage.shouldFailWrite = () => false;
  await advanceTime(5000);

  expect(screen.queryByText(SAVE_FAILURE_TEXT)).not.toBeOnTheScreen();
});

test('an unreadable partition shows a message', async () => {
  const { services } = await createTestStore({ timeEntries: [buildEntry()] });
  services.storage.values.set(services.storage.writtenKeys.at(-1), '{"version":1,"da');

  await renderApp({ services });

  expect(screen.getByText(/Some saved data couldn't be read/)).toBeOnTheScreen();
});
