import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn } from './steps';

// On Free nothing syncs, so an entry can reach the other tab only through the browser's storage.
test.beforeEach(async ({ page }) => {
  await seedAccount({ plan: 'free' });
  await signIn(page);
  await openTab(page, 'Agenda');
});

async function addEntry(page: Page, description: string) {
  await page.getByRole('button', { name: 'Add entry', exact: true }).tap();
  await page.getByLabel('Description', { exact: true }).fill(description);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(getEntry(page, description)).toBeVisible();
}

function getEntry(page: Page, description: string) {
  return page.getByRole('button', { name: `Continue ${description}` });
}

function tapUseHere(page: Page) {
  return page.getByRole('button', { name: 'Use here' }).tap();
}

async function openSecondTab(page: Page) {
  const secondTab = await page.context().newPage();
  await secondTab.goto('/agenda');
  await expect(secondTab.getByText('Daystint is open in another tab')).toBeVisible();
  return secondTab;
}

/** Makes every IndexedDB write of `page` fail. Returns a function that restores them. */
async function failWrites(page: Page) {
  const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
  return () =>
    originalPut.evaluate((put) => {
      IDBObjectStore.prototype.put = put;
    });
}

test('two tabs that take turns keep the entries of both', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  await addEntry(page, 'First');
  await tapUseHere(secondTab);
  await addEntry(secondTab, 'Second');

  await tapUseHere(page);

  await expect(getEntry(page, 'First')).toBeVisible();
  await expect(getEntry(page, 'Second')).toBeVisible();
});

test('the first tab writes an unsaved entry before the second one reads', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  const restoreWrites = await failWrites(page);
  await addEntry(page, 'Unsaved');
  await restoreWrites();

  await tapUseHere(secondTab);

  await expect(getEntry(secondTab, 'Unsaved')).toBeVisible();
});

test('the first tab stays active while it cannot save an entry', async ({ page }) => {
  const secondTab = await openSecondTab(page);
  await failWrites(page);
  await addEntry(page, 'Unsaved');

  await tapUseHere(secondTab);

  await expect(secondTab.getByText('The other tab may have unsaved changes')).toBeVisible();
  await expect(getEntry(page, 'Unsaved')).toBeVisible();
});

test.describe('with a dirty form in the first tab', () => {
  let secondTab: Page;

  test.beforeEach(async ({ page }) => {
    secondTab = await openSecondTab(page);
    await page.getByRole('button', { name: 'Add entry', exact: true }).tap();
    await page.getByLabel('Description', { exact: true }).fill('Draft');
    await tapUseHere(secondTab);
    await expect(secondTab.getByText('The other tab may have unsaved changes')).toBeVisible();
  });

  test('a takeover leaves the typed text in the form', async ({ page }) => {
    await expect(page.getByLabel('Description', { exact: true })).toHaveValue('Draft');
  });

  test('a takeover succeeds after the form is saved', async ({ page }) => {
    await page.getByRole('button', { name: 'Save', exact: true }).tap();
    await expect(page.getByRole('dialog')).toBeHidden();

    await tapUseHere(secondTab);

    await expect(getEntry(secondTab, 'Draft')).toBeVisible();
  });
});
