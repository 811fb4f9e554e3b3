import type { Role } from '../../src/domain/documents/member';
import type { Plan } from '../../src/domain/plans/entitlements';
import { DEMO_CLIENTS, TEN_PROJECT_CLIENT, type DemoClient } from './demoCatalog';

export const DEMO_PASSWORD = 'daystint-demo';

export interface DemoLogin {
  /** The local part of the address. */
  name: string;
  summary: string;
  /** The plan and clients of the login's own workspace. */
  plan: Plan;
  clients: readonly DemoClient[];
  workspaceName?: string;
  /** The role of each other login that belongs to this login's workspace, by login name. */
  teammates?: Record<string, Role>;
}

export const DEMO_LOGINS: DemoLogin[] = [
  { name: 'pro', summary: 'Solo Pro', plan: 'solo_pro', clients: DEMO_CLIENTS },
  { name: 'pro-empty', summary: 'Solo Pro with no clients', plan: 'solo_pro', clients: [] },
  { name: 'plus', summary: 'Solo Plus', plan: 'solo_plus', clients: DEMO_CLIENTS },
  { name: 'free', summary: 'Free', plan: 'free', clients: DEMO_CLIENTS.slice(0, 1) },
  {
    name: 'free-full',
    summary: 'Free with 10 projects',
    plan: 'free',
    clients: [TEN_PROJECT_CLIENT],
  },
  {
    name: 'owner',
    summary: 'Team: owner of Fieldwork Studio',
    plan: 'team',
    clients: DEMO_CLIENTS,
    workspaceName: 'Fieldwork Studio',
    teammates: { admin: 'admin', member: 'member', member2: 'member' },
  },
  { name: 'admin', summary: 'Admin of Fieldwork Studio', plan: 'free', clients: [] },
  { name: 'member', summary: 'Member of Fieldwork Studio', plan: 'free', clients: [] },
  { name: 'member2', summary: 'Member of Fieldwork Studio', plan: 'free', clients: [] },
];

export function getDemoEmail(loginName: string): string {
  return `${loginName}@daystint.test`;
}

export function getDemoUserId(loginName: string): string {
  return `demo-${loginName}`;
}
