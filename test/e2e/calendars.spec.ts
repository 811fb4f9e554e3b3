import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startCalendarServer } from '../../dev/calendars/calendarServer';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn } from './steps';

let server: Awaited<ReturnType<typeof startCalendarServer>>;

test.beforeEach(async () => {
  server = await startCalendarServer();
});
test.afterEach(() => server.close());

function renameAtProvider(title: string, newTitle: string) {
  return promisify(execFile)('npm', ['run', 'calendar:rename', '--', title, newTitle]);
}

test('acceptance 7: a tracked event keeps its entry when its title changes at the provider', async ({
  page,
}) => {
  await seedAccount({ plan: 'solo_plus' });
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Calendar import/ }).tap();
  await page.getByRole('group', { name: 'Google Calendar' }).getByRole('button').tap();
  await expect(page.getByText(/^Last synced today/)).toBeVisible({ timeout: 60_000 });
  await page.getByLabel(/back$/i).tap();
  await openTab(page, 'Timeline');

  await page.getByRole('button', { name: /^Calendar event, Design review/ }).click();
  await page.getByRole('button', { name: 'Track this' }).tap();
  const entryBlock = page.getByRole('button', {
    name: 'Design review, No project, 14:00 to 15:00, 1:00',
  });
  await expect(entryBlock).toBeVisible();

  await renameAtProvider('Design review', 'Design critique');
  await renameAtProvider('Team stand-up', 'Daily check');
  await page.reload();

  // The untracked event shows that the sync on opening has run.
  await expect(page.getByRole('button', { name: /^Calendar event, Daily check/ })).toBeAttached();
  await expect(entryBlock).toBeVisible();
  await expect(page.getByText('Design critique')).toHaveCount(0);
});
