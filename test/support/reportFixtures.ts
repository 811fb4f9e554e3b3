import {
  buildClient,
  buildEntry,
  buildMember,
  buildProject,
  buildRate,
  parseTime,
} from './documents';
import { openTab, renderApp } from './renderApp';
import type { TestWorkspaceOptions } from './testStore';

export const HOURLY_WORK = {
  clients: [buildClient()],
  projects: [buildProject({ client_id: 'client1', member_ids: ['user1'] })],
  rates: [buildRate('client1', 90)],
  timeEntries: [
    buildEntry({ project_id: 'project1', description: 'checkout page', end: parseTime('11:00') }),
    buildEntry({
      description: 'bookkeeping',
      billable: false,
      start: parseTime('12:00'),
      end: parseTime('12:30'),
    }),
  ],
};

export const TEAM: TestWorkspaceOptions = {
  plan: 'team',
  members: [buildMember({ user_id: 'user2', role: 'member' })],
  timeEntries: [
    buildEntry(),
    buildEntry({
      user_id: 'user2',
      description: 'workshop',
      start: parseTime('06:00'),
      end: parseTime('14:00'),
    }),
  ],
};

export async function openReports(options: TestWorkspaceOptions, params?) {
  await renderApp(options);
  await openTab('Reports', params);
}
