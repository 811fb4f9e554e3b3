import { buildMember, buildWorkspace } from './documents';
import { createFakeServices } from './fakeServices';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { buildListingReply, buildStudioMembership } from './teamFixtures';

export const PERSONAL_MEMBERSHIP = {
  workspace: buildWorkspace({ plan: 'team' }),
  member: buildMember(),
};

export function mockReply(data) {
  return jest.fn(() => ({ status: 'ok', data }));
}

/** Launches the personal workspace on Team, with `handlers` as the server's functions. */
export async function renderTeamApp(handlers = {}, options = {}) {
  const services = createFakeServices();
  Object.assign(services.functions.handlers, {
    listWorkspaces: () =>
      buildListingReply({ memberships: [PERSONAL_MEMBERSHIP, buildStudioMembership()] }),
    listInvitations: mockReply({ invitations: [] }),
    ...handlers,
  });
  const app = await renderApp({ services, plan: 'team', ...options });
  const getOpenName = () => app.sessionStore.getState().session.appStore.getState().workspace.name;
  return { ...app, getOpenName };
}

/** A prompt resolves when it unmounts, and the work that follows needs further renders. */
export async function answerPrompt(name) {
  await pressButton(name);
  await advanceTime(10);
  await advanceTime(10);
}
