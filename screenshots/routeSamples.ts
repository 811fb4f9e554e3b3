import { DASHBOARD_WIDGETS } from '../src/domain/documents/dashboard';
import type { SignedOutRoutes } from '../src/types/accountRoutes';
import type { MainTabRoutes } from '../src/types/mainTabRoutes';
import type { RootRoutes } from '../src/types/routes';
import { TEST_DATE, parseTime } from '../test/support/documents';
import {
  CLIENT_ID,
  DASHBOARD,
  ENTRY,
  EXTERNAL_EVENT,
  PROJECT_ID,
  RUNNING_ENTRY,
  TEAMMATE,
  TODO_ID,
} from './sampleWorkspace';

/** The button of `SignIn` that opens each other signed-out route. */
export const SIGNED_OUT_BUTTONS: Record<Exclude<keyof SignedOutRoutes, 'SignIn'>, string> = {
  SignUp: 'Create an account',
  PasswordReset: 'Forgot password?',
  CodeSignIn: 'Use a one-time code',
};

const TAB_PARAMS: MainTabRoutes = {
  Timeline: undefined,
  Agenda: undefined,
  Projects: undefined,
  Reports: { from: '2027-01-04', to: '2027-01-10' },
  Settings: undefined,
};

/** The type requires a property for every route, so a new route does not compile without one. */
const STACK_PARAMS: Omit<RootRoutes, 'Main'> = {
  EntryEditor: { entryId: ENTRY.id },
  ProjectPicker: { selectedProjectId: PROJECT_ID },
  MonthPicker: { selectedDate: TEST_DATE },
  SplitEntry: { entryId: ENTRY.id },
  Timer: undefined,
  TimerEnd: { start: parseTime('09:00', '2027-01-11') },
  Inactivity: { entryId: RUNNING_ENTRY.id },

  AiConsent: {},
  Rewrite: { text: ENTRY.description, projectId: PROJECT_ID, taskId: TODO_ID },
  RewriteEditor: { original: 'fix NW-214 nav bug', proposal: 'Fixed the navigation bug.' },
  RewriteAll: { entryIds: [ENTRY.id, RUNNING_ENTRY.id] },
  Voice: {},
  ProposalEditor: {
    values: {
      type: 'logTime',
      description: 'Call',
      projectName: 'Website',
      start: ENTRY.start,
      durationMinutes: '1h',
    },
  },
  PasteTodos: { projectId: PROJECT_ID },

  ProjectDetail: { projectId: PROJECT_ID },
  ProjectEntries: { projectId: PROJECT_ID },
  ProjectEditor: { projectId: PROJECT_ID },
  TodoEditor: { todoId: TODO_ID },
  ClientDetail: { clientId: CLIENT_ID },
  ClientEditor: { clientId: CLIENT_ID },
  BilledThrough: { clientId: CLIENT_ID },
  RateHistory: { subjectId: CLIENT_ID },
  NewRate: { subjectId: CLIENT_ID },
  RateCorrection: { subjectId: CLIENT_ID, period: { effective_from: null, amount: 90 } },
  CurrencyPicker: undefined,

  ReportEntries: undefined,
  ReportRange: { from: '2027-01-01', to: TEST_DATE },
  ReportFilter: { filterName: 'projectId' },
  Analytics: undefined,
  BreakRule: undefined,
  CsvImport: undefined,

  Dashboards: undefined,
  DashboardEditor: { token: DASHBOARD.id },
  DashboardLink: { token: DASHBOARD.id },
  DashboardPreview: { projectId: PROJECT_ID, widgets: [...DASHBOARD_WIDGETS] },

  Calendars: undefined,
  CalendarSelection: { provider: 'google' },
  ExternalEvent: { eventId: EXTERNAL_EVENT.id },
  ExternalEventEditor: { eventId: EXTERNAL_EVENT.id },

  Workspaces: undefined,
  NewWorkspace: {},
  RenameWorkspace: {},
  Team: undefined,
  TeamMember: { userId: TEAMMATE.user_id },
  InviteMember: undefined,
  ProjectMembers: { projectId: PROJECT_ID },

  Paywall: {},
  VerifyEmail: {},
  Reauthenticate: {},
  DeleteAccount: undefined,

  Choice: {
    title: 'Discard changes?',
    choices: [
      { value: true, label: 'Discard', variant: 'destructive' },
      { value: false, label: 'Keep editing', variant: 'secondary' },
    ],
  },
  OptionPicker: {
    title: 'Week starts on',
    options: [
      { value: 1, label: 'Monday' },
      { value: 0, label: 'Sunday' },
    ],
    selectedValue: 1,
  },
  NotFound: undefined,
};

/** Every signed-in route. Its params refer to the documents of `createSampleServices`. */
export const SIGNED_IN_ROUTE_NAMES = Object.keys({ ...TAB_PARAMS, ...STACK_PARAMS });

/** Returns the name and params with which the root stack navigates to the route `name`. */
export function getNavigationArguments(name: string): [string, object | undefined] {
  const paramsByName: Record<string, object | undefined> = { ...TAB_PARAMS, ...STACK_PARAMS };
  const params = paramsByName[name];
  return name in TAB_PARAMS ? ['Main', { screen: name, params }] : [name, params];
}
