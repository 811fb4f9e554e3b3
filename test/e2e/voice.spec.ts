import { getCollection } from '../../functions/src/platform/documents';
import type { CollectionName } from '../../src/domain/documents/collections';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn, tapButton } from './steps';

async function listStoredDocuments(collection: CollectionName) {
  const snapshot = await getCollection(collection).get();
  return snapshot.docs.map((document) => document.data());
}

// The emulators have no transcriber, so the sheet offers its text box.
test('acceptance 5: a command proposes 2 actions, which create Acme and a 2 h entry', async ({
  page,
}) => {
  await seedAccount({ plan: 'solo_pro' });
  await signIn(page);
  await page.getByRole('button', { name: 'Voice command' }).tap();
  await tapButton(page, 'Allow');

  await page
    .getByRole('textbox', { name: 'Command' })
    .fill('Create client Acme and log two hours design today');
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByRole('button', { name: /^Remove: / })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: 'New project “Acme”' })).toBeChecked();
  await page.getByRole('button', { name: 'Confirm 2 actions' }).tap();

  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: /^Design, / })).toContainText('2:00');
  await expect.poll(() => listStoredDocuments('clients')).toMatchObject([{ name: 'Acme' }]);
  await expect.poll(() => listStoredDocuments('timeEntries')).toMatchObject([{ source: 'voice' }]);
  await expect
    .poll(() => listStoredDocuments('voiceCommands'))
    .toMatchObject([{ status: 'applied' }]);
});
