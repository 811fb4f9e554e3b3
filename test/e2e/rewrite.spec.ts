import { buildEntry } from '../support/documents';
import { expect, test } from './fixtures';
import { openTab, parseTimeToday, seedAccount, signIn } from './steps';

const NOTE = 'fix nav bug + call';
const PROPOSAL = 'Fixed navigation bug and attended a call.';

test('acceptance 6: accepting a rewrite replaces the description, and Undo restores it', async ({
  page,
}) => {
  const entry = buildEntry({
    start: parseTimeToday('14:00'),
    end: parseTimeToday('15:00'),
    description: NOTE,
  });
  await seedAccount({ plan: 'solo_pro', timeEntries: [entry] });
  await signIn(page);
  await openTab(page, 'Agenda');
  await page.getByRole('button', { name: `${NOTE}, ` }).tap();

  await page.getByRole('button', { name: 'Rewrite', exact: true }).tap();
  await page.getByRole('button', { name: 'Allow', exact: true }).tap();
  await page.getByRole('button', { name: 'Accept', exact: true }).tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('button', { name: `${PROPOSAL}, ` })).toBeVisible();

  await page.getByRole('button', { name: 'Undo', exact: true }).tap();
  await expect(page.getByRole('button', { name: `${NOTE}, ` })).toBeVisible();
});
