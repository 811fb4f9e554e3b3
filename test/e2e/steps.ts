import { expect, type Page } from '@playwright/test';
import dayjs from 'dayjs';
import { getAuth } from 'firebase-admin/auth';

import type { Workspace } from '../../src/domain/documents/workspace';
import type { Plan } from '../../src/domain/plans/entitlements';
import type { SessionUser } from '../../src/services/authentication';
import {
  TEST_USER,
  buildMember,
  buildWorkspace,
  parseTime,
  type DocumentLists,
} from '../support/documents';
import { TEST_PASSWORD, seedDocuments } from '../support/emulatorAccounts';

/** Covers the first callable of a run, which also starts the emulator's runtime. */
const SIGN_IN_TIMEOUT_MS = 60_000;

interface AccountOptions extends DocumentLists {
  user?: SessionUser;
  plan?: Plan;
  workspace?: Partial<Workspace>;
}

/** Creates a user, their personal workspace and `documents` in the emulators. */
export async function seedAccount(options: AccountOptions = {}) {
  const { user = TEST_USER, plan = 'free', workspace, ...documents } = options;
  const { id, email } = user;
  await getAuth().createUser({ uid: id, email, emailVerified: true, password: TEST_PASSWORD });
  await seedDocuments({
    workspaces: [
      buildWorkspace({ id, owner_id: id, plan, time_zone: process.env.TZ, ...workspace }),
    ],
    members: [buildMember({ workspace_id: id, user_id: id, invite_email: email })],
  });
  await seedDocuments(documents);
}

/** Opens the app, signs in with the form, and waits for the tab bar. */
export async function signIn(page: Page, user: SessionUser = TEST_USER) {
  await page.goto('/');
  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await tapButton(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible({
    timeout: SIGN_IN_TIMEOUT_MS,
  });
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

/** Returns the timestamp of `clockTime` (HH:mm) today. A run starts between 15:00 and 16:00. */
export function parseTimeToday(clockTime: string): number {
  return parseTime(clockTime, dayjs().format('YYYY-MM-DD'));
}
