import type { Functions } from 'firebase/functions';

/** Returns the address at which Cloud Functions serves `getDashboard`. */
export function getDeployedDashboardUrl({ region, app }: Functions): string {
  return `https://${region}-${app.options.projectId}.cloudfunctions.net/getDashboard`;
}
