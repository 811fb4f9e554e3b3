import { randomBytes, randomUUID } from 'node:crypto';

import { getEmulatorDashboardUrl } from '../../dev/emulators';
import { UNAVAILABLE_PAGE } from '../../functions/src/dashboards/renderPage';
import { REVOKE_DASHBOARD, SAVE_DASHBOARD } from '../../src/domain/callables/dashboards';
import { buildDashboard } from '../support/dashboards';
import { buildEntry, buildProject, buildRate, buildTodo } from '../support/documents';
import {
  createAccount,
  createEmulatorClient,
  createTeammate,
  seedDocuments,
} from '../support/emulatorClient';

const callers = {};
let workspace;
let project;
let dashboard;

function saveDashboard(caller, overrides = {}) {
  return caller.callFunction(SAVE_DASHBOARD, {
    workspaceId: workspace.id,
    token: null,
    projectId: project.id,
    widgets: ['hours'],
    ...overrides,
  });
}

function revokeDashboard(caller, workspaceId = workspace.id) {
  return caller.callFunction(REVOKE_DASHBOARD, { workspaceId, token: dashboard.id });
}

async function fetchPage(query = `token=${dashboard.id}`) {
  const response = await fetch(`${getEmulatorDashboardUrl('127.0.0.1')}?${query}`);
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, html: await response.text() };
}

async function seedProject(workspaceId) {
  const newProject = buildProject({ id: randomUUID(), workspace_id: workspaceId });
  await seedDocuments({ projects: [newProject] });
  return newProject;
}

function seedEntry(description, workspaceId = workspace.id) {
  const fields = { id: randomUUID(), workspace_id: workspaceId, project_id: project.id };
  return seedDocuments({ timeEntries: [buildEntry({ ...fields, description })] });
}

beforeAll(async () => {
  callers.owner = await createAccount('team');
  workspace = callers.owner.workspace;
  callers.admin = await createTeammate(workspace, { role: 'admin' });
  callers.member = await createTeammate(workspace, { role: 'member' });
  callers.removedAdmin = await createTeammate(workspace, { role: 'admin', status: 'removed' });
  callers.otherAdmin = await createAccount('team');
  callers.signedOut = createEmulatorClient();
});

beforeEach(async () => {
  project = await seedProject(workspace.id);
  dashboard = buildDashboard({
    id: randomBytes(16).toString('hex'),
    workspace_id: workspace.id,
    project_id: project.id,
    widgets: ['hours', 'progress', 'scope', 'report'],
  });
  await seedDocuments({ workspaces: [workspace], dashboards: [dashboard] });
});

const OK = { status: 'ok' };
const FORBIDDEN = { reason: 'forbidden' };
const PLAN_REQUIRED = { reason: 'planRequired' };
const UNAUTHENTICATED = { reason: 'unauthenticated' };

describe.each([
  ['owner', 'team', OK, OK],
  ['admin', 'team', OK, OK],
  ['member', 'team', FORBIDDEN, FORBIDDEN],
  ['removedAdmin', 'team', FORBIDDEN, FORBIDDEN],
  ['otherAdmin', 'team', FORBIDDEN, FORBIDDEN],
  ['signedOut', 'team', UNAUTHENTICATED, UNAUTHENTICATED],
  ['owner', 'solo_plus', OK, OK],
  ['admin', 'solo_plus', PLAN_REQUIRED, OK],
  ['owner', 'free', PLAN_REQUIRED, OK],
])('for caller %s on plan %s', (callerName, plan, expectedSave, expectedRevoke) => {
  beforeEach(() => seedDocuments({ workspaces: [{ ...workspace, plan }] }));

  test(`creating a dashboard gives ${Object.values(expectedSave)}`, async () => {
    expect(await saveDashboard(callers[callerName])).toMatchObject(expectedSave);
  });

  test(`editing a dashboard gives ${Object.values(expectedSave)}`, async () => {
    expect(await saveDashboard(callers[callerName], { token: dashboard.id })).toMatchObject(
      expectedSave,
    );
  });

  test(`revoking a dashboard gives ${Object.values(expectedRevoke)}`, async () => {
    expect(await revokeDashboard(callers[callerName])).toMatchObject(expectedRevoke);
  });
});

describe('saveDashboard', () => {
  test('gives each dashboard its own token of 32 characters', async () => {
    const first = await saveDashboard(callers.owner);
    const second = await saveDashboard(callers.owner);

    expect(first.data.share_token).toHaveLength(32);
    expect(second.data.share_token).not.toBe(first.data.share_token);
  });

  test('refuses a token that the caller chose', async () => {
    expect(await saveDashboard(callers.owner, { token: 'a'.repeat(32) })).toMatchObject({
      reason: 'notFound',
    });
  });

  test("refuses another workspace's project", async () => {
    const { id } = await seedProject(callers.otherAdmin.workspace.id);

    expect(await saveDashboard(callers.owner, { projectId: id })).toMatchObject({
      reason: 'notFound',
    });
  });

  test('refuses to point an existing link at another project', async () => {
    const { id } = await seedProject(workspace.id);

    const result = await saveDashboard(callers.owner, { token: dashboard.id, projectId: id });

    expect(result).toMatchObject({ reason: 'invalid' });
  });

  test('refuses to edit a revoked dashboard', async () => {
    await revokeDashboard(callers.owner);

    expect(await saveDashboard(callers.owner, { token: dashboard.id })).toMatchObject({
      reason: 'notFound',
    });
  });

  test('removes a widget from the page of the same link', async () => {
    await seedEntry('Private note');

    await saveDashboard(callers.admin, { token: dashboard.id, widgets: ['hours'] });

    expect(await fetchPage()).toMatchObject({
      status: 200,
      html: expect.not.stringContaining('Private note'),
    });
  });
});

test("revokeDashboard refuses a token from outside the caller's workspace", async () => {
  const { otherAdmin } = callers;

  expect(await revokeDashboard(otherAdmin, otherAdmin.workspace.id)).toMatchObject({
    reason: 'notFound',
  });
});

describe('getDashboard', () => {
  const UNAVAILABLE = { status: 404, html: UNAVAILABLE_PAGE };

  test("serves the project's entries and todos without an account", async () => {
    const todoFields = { id: randomUUID(), workspace_id: workspace.id, project_id: project.id };
    await seedDocuments({ todos: [buildTodo(todoFields)] });
    await seedEntry('Wireframes');

    const { html } = await fetchPage();

    expect(html).toContain('Wireframes');
    expect(html).toContain('0 of 1 todo done');
  });

  test('forbids scripts, caching, indexing and referrers', async () => {
    expect((await fetchPage()).headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
  });

  test('sends no money and no e-mail address', async () => {
    await seedDocuments({ rates: [buildRate(project.id, 987, { workspace_id: workspace.id })] });
    await seedEntry('Wireframes');

    expect((await fetchPage()).html).not.toMatch(/987|€|EUR|example\.com/);
  });

  test('ignores an entry of another workspace that names the project', async () => {
    await seedEntry('Foreign entry', callers.otherAdmin.workspace.id);

    expect((await fetchPage()).html).toContain('No time has been tracked yet.');
  });

  test('serves a dashboard after a downgrade', async () => {
    await seedDocuments({ workspaces: [{ ...workspace, plan: 'free' }] });

    expect((await fetchPage()).status).toBe(200);
  });

  test('serves a dashboard when the page number is malformed', async () => {
    expect((await fetchPage(`token=${dashboard.id}&page=last`)).status).toBe(200);
  });

  test.each([
    ['missing', ''],
    ['unknown', `token=${'z'.repeat(32)}`],
    ['malformed', 'token=a/b'],
    ['repeated', 'token=a&token=b'],
  ])('is unavailable when the token is %s', async (_kind, query) => {
    expect(await fetchPage(query)).toMatchObject(UNAVAILABLE);
  });

  test('serves an error page when the stored dashboard is malformed', async () => {
    await seedDocuments({ dashboards: [{ ...dashboard, widgets: null }] });

    expect(await fetchPage()).toMatchObject({
      status: 500,
      html: expect.stringContaining('<h1>Something went wrong</h1>'),
    });
  });

  test('is unavailable after revocation', async () => {
    await revokeDashboard(callers.owner);

    expect(await fetchPage()).toMatchObject(UNAVAILABLE);
  });

  test.each([
    ['deleted', { deleted_at: 2 }],
    ['in another workspace', { workspace_id: 'other' }],
  ])('is unavailable when the project is %s', async (_state, fields) => {
    await seedDocuments({ projects: [{ ...project, ...fields }] });

    expect(await fetchPage()).toMatchObject(UNAVAILABLE);
  });
});
