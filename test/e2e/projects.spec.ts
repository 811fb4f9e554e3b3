import { buildProject } from '../support/documents';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn } from './steps';

test('acceptance 3: adding an 11th project on Free opens the Paywall and creates nothing', async ({
  page,
}) => {
  const projects = Array.from({ length: 10 }, (_, index) =>
    buildProject({ id: `project${index}`, name: `Project ${index + 1}` }),
  );
  await seedAccount({ plan: 'free', projects });
  await signIn(page);
  await openTab(page, 'Projects');
  await expect(page.getByText('Project 1', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eleventh');
  await page.getByRole('button', { name: 'Create project' }).tap();

  const paywall = page.getByRole('dialog', { name: 'Plans' });
  await expect(paywall).toContainText('Free includes 10 projects. Another one needs Solo Plus.');

  await paywall.getByRole('button', { name: 'Close' }).tap();
  await page
    .getByRole('dialog', { name: 'New project' })
    .getByRole('button', { name: 'Close' })
    .tap();
  await page.getByRole('button', { name: 'Discard changes' }).tap();
  await page.getByRole('searchbox', { name: 'Search projects' }).fill('Eleventh');
  await expect(page.getByText('Nothing matches')).toBeVisible();
});
