import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { readCsvColumn } from '../../../test/support/csv';
import { buildEntry, parseTime } from '../../../test/support/documents';
import { advanceTime, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { HOURLY_WORK, TEAM, openReports } from '../../../test/support/reportFixtures';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function readSharedFile(): Promise<string> {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]).text();
}

async function exportCsv(buttonName: string | RegExp = 'Export CSV'): Promise<string> {
  await pressButton(buttonName);
  return readSharedFile();
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

describe('export', () => {
  test('shares a file of the filtered entries', async () => {
    await openReports(HOURLY_WORK, { projectId: 'project1' });

    expect(readCsvColumn(await exportCsv(), 'Description')).toEqual(['checkout page']);
  });

  test("acceptance 12: a member's CSV has no rate or amount", async () => {
    await openReports({ ...TEAM, ...HOURLY_WORK, role: 'member' });

    expect(await exportCsv()).not.toMatch(/rate|amount|cost|EUR/i);
  });

  test('Settings exports entries of any date', async () => {
    const entry = buildEntry({
      start: parseTime('09:00', '2020-05-04'),
      end: parseTime('10:00', '2020-05-04'),
    });
    await renderApp({ timeEntries: [entry] });
    await openTab('Settings');

    expect(readCsvColumn(await exportCsv(/^Export all/), 'Date')).toEqual(['2020-05-04']);
  });

  test('an export during a first download includes an entry that arrives later', async () => {
    const { putDocuments, setHistoryDownloading } = (await renderApp(HOURLY_WORK)).store.getState();
    act(() => setHistoryDownloading(true));
    await openTab('Reports');
    await pressButton('Export CSV');

    const document = buildEntry({ description: 'downloaded' });
    await act(() => putDocuments([{ collection: 'timeEntries', document }]));
    act(() => setHistoryDownloading(false));
    await advanceTime();

    expect(readCsvColumn(await readSharedFile(), 'Description')).toContain('downloaded');
  });

  test('a failure to share is shown', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Simulated share failure'));
    await openReports(HOURLY_WORK);

    await pressButton('Export CSV');

    expect(screen.getByText(/^Couldn't export the file/)).toBeOnTheScreen();
  });
});
