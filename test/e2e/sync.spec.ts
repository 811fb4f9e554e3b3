import { buildEntry } from '../support/documents';
import { expect, test } from './fixtures';
import { openTab, parseTimeToday, seedAccount, signIn, tapButton } from './steps';

// Chromium and the Firestore SDK log each request that fails while the page is offline.
test.use({ expectedConsolePattern: /ERR_INTERNET_DISCONNECTED|@firebase\/firestore/ });

test('acceptance 8: an entry edited in airplane mode appears on a second device after reconnecting', async ({
  page,
  context,
  openSecondDevice,
}) => {
  const entry = buildEntry({
    start: parseTimeToday('14:00'),
    end: parseTimeToday('15:00'),
    description: 'Draft',
  });
  await seedAccount({ plan: 'solo_plus', timeEntries: [entry] });
  const secondPage = await openSecondDevice();
  await signIn(secondPage);
  await openTab(secondPage, 'Agenda');
  await signIn(page);
  await openTab(page, 'Agenda');
  await page.getByRole('button', { name: /Draft/ }).first().tap();

  await context.setOffline(true);
  await page.getByLabel('Description', { exact: true }).fill('Edited in flight');
  await tapButton(page, 'Save');
  await openTab(page, 'Settings');
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText('1 change')).toBeVisible();
  await context.setOffline(false);

  await expect(secondPage.getByRole('button', { name: /Edited in flight/ }).first()).toBeVisible({
    timeout: 5000,
  });
});
