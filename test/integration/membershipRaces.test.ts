import { buildInvitation, saveInvitation } from '../../functions/src/teams/invitationDocuments';
import { endMembership, updateMember } from '../../functions/src/teams/updateMember';
import { createAccount, createEmail, createTeammate } from '../support/emulatorClient';

const FORBIDDEN = { details: { reason: 'forbidden' } };

// These call the step that follows a callable's role check, as a request in flight would.
describe('a caller who was demoted after the role check', () => {
  let workspace;
  let caller;
  let request;

  beforeEach(async () => {
    ({ workspace } = await createAccount('team'));
    ({ user: caller } = await createTeammate(workspace, { role: 'member' }));
    request = { workspaceId: workspace.id, userId: caller.id, callerId: caller.id };
  });

  test('cannot promote themselves', async () => {
    await expect(updateMember(request, { role: 'admin' })).rejects.toMatchObject(FORBIDDEN);
  });

  test('cannot remove an admin', async () => {
    const admin = await createTeammate(workspace, { role: 'admin' });

    await expect(endMembership({ ...request, userId: admin.user.id })).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test('cannot store an invitation', async () => {
    const invitation = buildInvitation(workspace.id, caller, {
      email: createEmail(),
      role: 'admin',
    });

    await expect(saveInvitation(invitation)).rejects.toMatchObject(FORBIDDEN);
  });

  test('can leave', async () => {
    expect(await endMembership(request)).toMatchObject({ status: 'removed' });
  });
});
