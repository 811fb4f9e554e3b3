import { buildConnection } from './calendarDocuments';
import { createCalendarServices, getTestCredential } from './calendarServices';
import { renderApp } from './renderApp';
import type { TestWorkspaceOptions } from './testStore';

/** Launches the app on Solo Plus, on a phone that has connected Google Calendar. */
export async function renderConnectedApp(options: TestWorkspaceOptions = {}) {
  const { services, syncCalendar } = createCalendarServices();
  await getTestCredential(services).write('refresh-token');
  const externalCalendars = [buildConnection()];
  const app = await renderApp({ services, plan: 'solo_plus', externalCalendars, ...options });
  return { ...app, syncCalendar };
}
