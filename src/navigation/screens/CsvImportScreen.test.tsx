import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { readCsvFixture } from '../../../test/support/csv';
import { buildEntry } from '../../../test/support/documents';
import {
  advanceTime,
  navigateTo,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { hasUnsavedWork } from '../../hooks/useUnsavedWork';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile(content: string | Uint8Array, size = content.length) {
  const file = new File(Paths.cache, 'import.csv');
  file.create({ overwrite: true });
  file.write(content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
}

async function chooseFile(content: string | Uint8Array, size?: number) {
  mockPickedFile(content, size);
  const app = await renderApp();
  await navigateTo('CsvImport');
  await pressButton('Choose a CSV file');
  return app;
}

test('the preview lists the entries before anything is written', async () => {
  const { tables } = await chooseFile(readCsvFixture('toggl-classic'));

  expect(screen.getByText('Menü überarbeitet, Teil 2')).toBeOnTheScreen();
  expect(tables.timeEntries.list()).toEqual([]);
});

test('the preview gives a skipped row its number and reason', async () => {
  await chooseFile(readCsvFixture('harvest'));

  await pressControl('radio', 'Skipped (1)');

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('Its duration is negative (-1.0)')).toBeOnTheScreen();
});

test('the preview says how many new projects get no rate', async () => {
  await chooseFile('Date,Hours,Project\n2026-11-05,1,Website');

  expect(screen.getByText(/^1 new project gets no rate or fixed price/)).toBeOnTheScreen();
});

test('an import during a first download leaves out an entry that arrives later', async () => {
  mockPickedFile(
    'Date,Start,End,Description\n2027-01-13,09:00,10:00,call\n2027-01-13,11:00,12:00,design',
  );
  const { putDocuments, setHistoryDownloading } = (await renderApp()).store.getState();
  act(() => setHistoryDownloading(true));
  await navigateTo('CsvImport');
  await pressButton('Choose a CSV file');

  const document = buildEntry({ description: 'call' });
  await act(() => putDocuments([{ collection: 'timeEntries', document }]));
  act(() => setHistoryDownloading(false));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

test('imported time appears in Reports', async () => {
  await chooseFile(readCsvFixture('clockify-day-first'));

  await pressButton('Import 2 entries');
  await pressButton('View in Reports');

  expect(screen.getByLabelText('Hours, 3:45')).toBeOnTheScreen();
});

test('one Undo removes an import', async () => {
  const { tables } = await chooseFile(readCsvFixture('toggl-classic'));

  await pressButton('Import 3 entries');
  await pressButton('Undo import');

  expect(tables.timeEntries.list()).toEqual([]);
});

describe('a takeover by another browser tab', () => {
  function suspendWrites({ storage }) {
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));
  }

  test('is blocked while an import is written', async () => {
    const { services } = await chooseFile(readCsvFixture('toggl-classic'));
    suspendWrites(services);

    await pressButton('Import 3 entries');

    expect(hasUnsavedWork()).toBe(true);
  });

  test('is blocked while an import is undone', async () => {
    const { services } = await chooseFile(readCsvFixture('toggl-classic'));
    await pressButton('Import 3 entries');
    suspendWrites(services);

    await pressButton('Undo import');

    expect(hasUnsavedWork()).toBe(true);
  });

  test('is allowed after an import', async () => {
    await chooseFile(readCsvFixture('toggl-classic'));

    await pressButton('Import 3 entries');

    expect(hasUnsavedWork()).toBe(false);
  });
});

test('ambiguous dates are read in the order that the user picks', async () => {
  await chooseFile(readCsvFixture('clockify-ambiguous-dates'));

  await pressButton('Month first: 4 Mar 2026');

  expect(screen.getByLabelText('New entries, 1, Wed, 4 Mar 2026')).toBeOnTheScreen();
});

test("a file with several people imports only the picked person's rows", async () => {
  const { tables } = await chooseFile(
    'Date,Hours,User,Notes\n2026-11-05,1,Ann,design\n2026-11-05,2,Ben,testing',
  );

  await pressControl('radio', 'Ben, 1 row');
  await pressButton('Import 1 entry');

  expect(tables.timeEntries.list()).toMatchObject([{ description: 'testing' }]);
});

test('a summary report is refused with a request for the detailed one', async () => {
  await chooseFile(readCsvFixture('clockify-summary'));

  expect(screen.getByRole('alert')).toHaveTextContent(/Export the detailed report/);
});

test('a file in another encoding is refused with the cause', async () => {
  await chooseFile(Uint8Array.from(Buffer.from(readCsvFixture('clockify-day-first'), 'latin1')));

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't UTF-8/);
});

test('a file over 50 MB is refused with the limit', async () => {
  await chooseFile('Date,Hours', 52_428_801);

  expect(screen.getByRole('alert')).toHaveTextContent(/over 50 MB/);
});

test('the picked file is not copied to the cache', async () => {
  await chooseFile('Date,Hours');

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
});
