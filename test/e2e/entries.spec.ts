import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { openTab, parseTimeToday, seedAccount, signIn, tapButton } from './steps';

/** Starts a timer for "Workshop", and moves its start back to 13:00. */
async function startWorkshopTimer(page: Page) {
  await tapButton(page, 'Start timer');
  await tapButton(page, /^Running timer, Add/);
  await page.getByLabel('Description', { exact: true }).fill('Workshop');
  await page.getByLabel('Start', { exact: true }).fill('13:00');
  await tapButton(page, 'Close');
  await expect(
    page.getByRole('button', { name: 'Running timer, Workshop', exact: true }),
  ).toBeVisible();
}

test('an entry saved in the editor is in Agenda after a reload', async ({ page }) => {
  await seedAccount();
  await signIn(page);
  await openTab(page, 'Agenda');
  await tapButton(page, 'Add entry');
  await page.getByLabel('Description', { exact: true }).fill('Kick-off call');
  await page.getByLabel('Start', { exact: true }).fill('09:00');
  await page.getByLabel('Duration').fill('1h30');
  await tapButton(page, 'Save');
  await expect(page.getByText('Entry saved')).toBeVisible();

  await page.reload();
  await openTab(page, 'Agenda');

  await expect(page.getByRole('heading', { name: 'Today, total 1:30' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue Kick-off call' })).toBeVisible();
});

test('a running timer continues from its start after a reload', async ({ page }) => {
  await seedAccount();
  await signIn(page);
  await startWorkshopTimer(page);

  await page.reload();

  await expect(page.getByRole('timer')).toHaveText(/^[23]:\d\d:\d\d$/);
});

test('acceptance 4: Discard leaves out 3 idle minutes at a threshold of 1 minute', async ({
  page,
}) => {
  await seedAccount({ workspace: { idle_threshold_min: 1 } });
  await page.clock.setFixedTime(parseTimeToday('15:00'));
  await signIn(page);
  await startWorkshopTimer(page);

  await page.clock.setFixedTime(parseTimeToday('15:03'));
  await tapButton(page, 'Discard');
  await openTab(page, 'Agenda');

  await expect(page.getByRole('heading', { name: 'Today, total 2:00' })).toBeVisible();
});
