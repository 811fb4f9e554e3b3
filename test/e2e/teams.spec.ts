import { TEST_USER, buildEntry, buildMember, buildProject, buildRate } from '../support/documents';
import { createMailInbox } from '../support/mailInbox';
import { expect, test } from './fixtures';
import { openTab, parseTimeToday, seedAccount, signIn, tapButton } from './steps';

const SAM = { id: 'sam', email: 'sam@example.com' };
const STUDIO = { plan: 'team', workspace: { name: 'Studio' } } as const;
/** The first call of each function also starts its runtime in the emulator. */
const FIRST_CALL = { timeout: 60_000 };
const inbox = createMailInbox();

test.beforeAll(inbox.start);
test.afterAll(inbox.stop);

function buildWork(userId: string, endTime: string) {
  return buildEntry({
    user_id: userId,
    project_id: 'project1',
    start: parseTimeToday('09:00'),
    end: parseTimeToday(endTime),
  });
}

test("acceptance 12: Reports hides revenue and others' rates from a member", async ({
  page,
  openSecondDevice,
}) => {
  await seedAccount({ user: SAM });
  await seedAccount({
    ...STUDIO,
    members: [buildMember({ user_id: SAM.id, role: 'member' })],
    projects: [buildProject({ member_ids: [SAM.id] })],
    rates: [buildRate('project1', 100), buildRate(TEST_USER.id, 40)],
    timeEntries: [buildWork(SAM.id, '11:00'), buildWork(TEST_USER.id, '12:00')],
  });
  const ownerPage = await openSecondDevice();
  await signIn(ownerPage);
  await openTab(ownerPage, 'Reports');
  await expect(ownerPage.getByLabel(/^Revenue, €500.00/)).toBeVisible();

  await signIn(page, SAM);
  await openTab(page, 'Reports');

  await expect(page.getByLabel('Hours, 2:00', { exact: true })).toBeVisible();
  await expect(page.getByText(/€|revenue|profit|\brate|cost/i)).toHaveCount(0);
});

test('an invitee joins from the notice, and is told when they are removed', async ({
  page,
  openSecondDevice,
}) => {
  test.slow();
  await seedAccount({ user: SAM });
  await seedAccount(STUDIO);
  await signIn(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Team members' }).tap();
  await page.getByRole('button', { name: 'Invite someone' }).tap();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(SAM.email);
  await page.getByRole('button', { name: 'Send invitation' }).tap();
  await expect(page.getByText('Member · Expires')).toBeVisible(FIRST_CALL);

  const samPage = await openSecondDevice();
  await signIn(samPage, SAM);
  await tapButton(samPage, 'View');
  await samPage.getByRole('button', { name: 'Accept' }).tap();
  await expect(samPage.getByText("You're now in Studio")).toBeVisible(FIRST_CALL);

  await page.getByRole('button', { name: 'sam@example.com, Member · No projects yet' }).tap();
  await page.getByRole('button', { name: 'Remove from team' }).tap();
  await tapButton(page, 'Remove');
  await expect(samPage.getByText('An admin removed you from Studio')).toBeVisible(FIRST_CALL);

  await samPage.getByRole('button', { name: 'Go to my workspace' }).tap();
  await expect(samPage.getByText("You're now in My workspace")).toBeVisible();
});
