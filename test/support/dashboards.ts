import type { Dashboard } from '../../src/domain/documents/dashboard';
import { TEST_USER, buildSyncFields } from './documents';

export const TEST_TOKEN = 'abcdefghijklmnopqrstuvwxyz012345';

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  const token = overrides.id ?? TEST_TOKEN;
  return {
    ...buildSyncFields(token),
    owner_id: TEST_USER.id,
    project_id: 'project1',
    share_token: token,
    widgets: ['hours'],
    revoked: false,
    ...overrides,
  };
}
