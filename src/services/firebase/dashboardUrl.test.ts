import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { getDeployedDashboardUrl } from './dashboardUrl';

test('getDeployedDashboardUrl names the region and project of the callables', () => {
  const functions = getFunctions(initializeApp({ projectId: 'demo-daystint' }));

  expect(getDeployedDashboardUrl(functions)).toBe(
    'https://us-central1-demo-daystint.cloudfunctions.net/getDashboard',
  );
});
