import { buildEntry } from '../support/documents';
import { expect, test } from './fixtures';
import { openTab, parseTimeToday, seedAccount, signIn, tapButton } from './steps';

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

  await tapButton(page, 'Rewrite');
  await tapButton(page, 'Allow');
  await tapButton(page, 'Accept');
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: `${PROPOSAL}, ` })).toBeVisible();

  await tapButton(page, 'Undo');
  await expect(page.getByRole('button', { name: `${NOTE}, ` })).toBeVisible();
});
