import { buildEntry, buildProject } from '../support/documents';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn, tapButton } from './steps';

test.use({ expectedConsolePattern: /status of 404.*getDashboard/ });

test('acceptance 11: the link of a revoked dashboard shows "Dashboard unavailable"', async ({
  page,
  openSecondDevice,
}) => {
  await seedAccount({
    plan: 'solo_plus',
    projects: [buildProject()],
    timeEntries: [buildEntry({ project_id: 'project1', description: 'Wireframes' })],
  });
  await signIn(page);
  await openTab(page, 'Projects');
  await page.getByRole('button', { name: /^Website/ }).tap();
  await page.getByRole('button', { name: 'Share dashboard' }).tap();
  await page.getByRole('switch', { name: 'Report' }).tap();
  await page.getByRole('button', { name: 'Create link' }).tap();

  const clientPage = await openSecondDevice();
  await clientPage.goto(await page.getByText('getDashboard?token=').innerText());
  await expect(clientPage.getByRole('cell', { name: 'Wireframes' })).toBeVisible();

  await page.getByRole('button', { name: 'Revoke link' }).tap();
  await tapButton(page, 'Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();

  await clientPage.reload();
  await expect(clientPage.getByRole('heading')).toHaveText('Dashboard unavailable');
});
