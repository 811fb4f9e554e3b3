import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { TEST_USER, buildProject } from '../support/documents';
import { TEST_PASSWORD } from '../support/emulatorAccounts';
import { expect, test } from './fixtures';
import { seedAccount } from './steps';

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

test.beforeEach(() => seedAccount({ plan: 'solo_plus', projects: [buildProject()] }));

async function signInAt(page: Page, path: string) {
  await page.goto(path);
  await page.getByLabel('E-mail', { exact: true }).fill(TEST_USER.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${TEST_PASSWORD}\n`);
  await expect(page.getByRole('navigation')).toBeVisible({ timeout: 60_000 });
}

function clickSidebarTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openProjectForm(page: Page) {
  await signInAt(page, '/projects');
  await getButton(page, 'New project').press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
}

test('a user creates a project, plans todos, reads a report and downloads its CSV', async ({
  page,
}) => {
  await openProjectForm(page);
  await page.keyboard.type('Online shop\n');
  await getButton(page, /^Online shop/).click();

  await page.getByLabel('New todo').pressSequentially('Checkout\n');
  await expect(page.getByLabel('New todo')).toBeEmpty();
  await page.keyboard.type('Payments\n');
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await clickSidebarTab(page, 'Agenda');
  await getButton(page, 'Add entry').click();
  await getButton(page, 'Project, No project').click();
  await page.getByRole('radio', { name: 'Online shop' }).click();
  await page.getByLabel('Start', { exact: true }).fill('09:00');
  await page.getByLabel('Duration').fill('1h30');
  await page.keyboard.press('Enter');

  await clickSidebarTab(page, 'Reports');
  await expect(page.getByRole('group', { name: /^Hours, 1:30/ })).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  const csvText = await readFile(await (await download).path(), 'utf8');
  expect(csvText).toContain('Online shop');
  expect(csvText).toContain('5400');
});

test.describe('URLs', () => {
  test('a screen keeps its URL and title through sign-in and a reload', async ({ page }) => {
    await signInAt(page, '/projects/project1');

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Website' })).toBeVisible();
    await expect(page).toHaveURL('/projects/project1');
    await expect(page).toHaveTitle('Project · Daystint');
  });

  test('Back retraces tabs and pushed screens', async ({ page }) => {
    await signInAt(page, '/');
    await clickSidebarTab(page, 'Projects');
    await getButton(page, /^Website/).click();
    await clickSidebarTab(page, 'Reports');
    await expect(page).toHaveTitle('Reports · Daystint');

    await page.goBack();
    await expect(page).toHaveTitle('Project · Daystint');
    await page.goBack();
    await expect(page).toHaveTitle('Projects · Daystint');
    await page.goBack();
    await expect(page).toHaveTitle('Timeline · Daystint');
  });

  test("the sidebar keeps a tab's date when it leaves a pushed screen", async ({ page }) => {
    await signInAt(page, '/timeline?date=2026-03-04');
    await clickSidebarTab(page, 'Projects');
    await getButton(page, /^Website/).click();

    await clickSidebarTab(page, 'Reports');
    await expect(page).toHaveURL('/reports');
    await clickSidebarTab(page, 'Timeline');

    await expect(page).toHaveURL('/timeline?date=2026-03-04');
  });

  test('the sidebar opens a tab from a screen that was loaded by its URL', async ({ page }) => {
    await signInAt(page, '/projects/project1');

    await clickSidebarTab(page, 'Reports');

    await expect(page).toHaveURL('/reports');
  });

  test('a reload with a sheet open shows the screen under it', async ({ page }) => {
    await openProjectForm(page);

    await page.reload();

    await expect(getButton(page, /^Website/)).toBeVisible();
    await expect(page).toHaveURL('/projects');
  });

  test('an unknown URL offers the timeline', async ({ page }) => {
    await signInAt(page, '/invoices');

    await getButton(page, 'Go to your timeline').click();

    await expect(page).toHaveURL('/timeline');
  });

  test('the sign-up screen opens from its URL', async ({ page }) => {
    await page.goto('/sign-up');

    await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  });
});

test.describe('the keyboard', () => {
  test.beforeEach(({ page }) => openProjectForm(page));

  test('Tab moves from the last control of a sheet to its first', async ({ page }) => {
    await getButton(page, 'Create project').press('Tab');

    await expect(getButton(page, 'Close')).toBeFocused();
    await expect(getButton(page, 'Close')).toHaveCSS('outline-width', '2px');
  });

  test('Space selects a radio button', async ({ page }) => {
    await page.getByRole('radio', { name: 'Green' }).press('Space');

    await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  test('Escape closes a sheet and returns the focus to its opener', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'New project')).toBeFocused();
  });

  test('Escape closes only the top sheet', async ({ page }) => {
    await page.keyboard.type('Draft');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Draft');
  });
});
