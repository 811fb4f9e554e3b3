import type { Page } from '@playwright/test';

import { TEST_USER, buildProject } from '../support/documents';
import { TEST_PASSWORD } from '../support/emulatorAccounts';
import { createMailInbox } from '../support/mailInbox';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn, tapButton } from './steps';

const SECOND_USER = { id: 'user2', email: 'user2@example.com' };
const DESCRIPTION = 'Kick-off call';
const REQUEST_FAILURE_PATTERN = /Failed to load resource|@firebase\/firestore/;

const inbox = createMailInbox();
test.beforeAll(inbox.start);
test.afterAll(inbox.stop);

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function signUp(page: Page) {
  await page.goto('/');
  await tapButton(page, 'Create an account');
  await fillField(page, 'E-mail', TEST_USER.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await tapButton(page, 'Create account');
}

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** Signs in on Free, so that the entry exists only on the device. */
async function signInAndAddEntry(page: Page) {
  await seedAccount();
  await signIn(page);
  await openTab(page, 'Agenda');
  await tapButton(page, 'Add your first entry');
  await fillField(page, 'Description', DESCRIPTION);
  await tapButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function expectEntryInAgenda(page: Page) {
  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: `Continue ${DESCRIPTION}` })).toBeVisible();
}

test('signing up opens the timeline', async ({ page }) => {
  await signUp(page);

  await expect(page.getByRole('tab', { name: 'Timeline', selected: true })).toBeVisible();
});

test('an e-mailed code signs in', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Use a one-time code');
  await fillField(page, 'E-mail', TEST_USER.email);
  await tapButton(page, 'Send code');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();

  await fillField(page, 'Code', inbox.readLatestCode(TEST_USER.email));
  await tapButton(page, 'Sign in');

  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
});

test('an entry survives a restart', async ({ page }) => {
  await signInAndAddEntry(page);

  await page.reload();

  await expectEntryInAgenda(page);
});

test('a second account sees no entries, and signing back in restores them', async ({ page }) => {
  await seedAccount({ user: SECOND_USER });
  await signInAndAddEntry(page);

  await signOut(page);
  await signIn(page, SECOND_USER);
  await openTab(page, 'Agenda');
  await expect(page.getByText('No time tracked yet')).toBeVisible();

  await signOut(page);
  await signIn(page);
  await expectEntryInAgenda(page);
});

test('a purchase reaches the app through the workspace listener', async ({ page }) => {
  await seedAccount();
  await signIn(page);
  await openTab(page, 'Settings');
  await tapButton(page, 'See plans');

  await tapButton(page, 'Get Solo Plus');

  await expect(page.getByText("You're on Solo Plus now")).toBeVisible();
});

test.describe('with failing requests', () => {
  test.use({ expectedConsolePattern: REQUEST_FAILURE_PATTERN });

  test('a signed-in user launches without the server', async ({ page }) => {
    await signInAndAddEntry(page);
    // A phone has the app installed, so only the app's own files stay reachable.
    const appOrigin = new URL(page.url()).origin;
    await page.route(
      (url) => url.origin !== appOrigin,
      (route) => route.abort('internetdisconnected'),
    );

    await page.reload();

    await expectEntryInAgenda(page);
  });

  test('a deleted account can no longer sign in', async ({ page }) => {
    await seedAccount({ plan: 'solo_plus', projects: [buildProject()] });
    await signIn(page);
    await openTab(page, 'Settings');
    await tapButton(page, 'Delete account');
    await page.getByRole('switch', { name: "I know this can't be undone" }).tap();
    await tapButton(page, 'Delete my account');
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();

    await fillField(page, 'E-mail', TEST_USER.email);
    await fillField(page, 'Password', TEST_PASSWORD);
    await tapButton(page, 'Sign in');

    await expect(page.getByText("That e-mail address or password isn't right.")).toBeVisible();
  });
});
