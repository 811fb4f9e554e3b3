import { Platform } from 'react-native';

import type { SignedOutRoutes } from '../../types/accountRoutes';
import type { MainTabRoutes } from '../../types/mainTabRoutes';
import type { PromptResults, RootRoutes } from '../../types/routes';

export const TAB_PATHS = {
  Timeline: 'timeline',
  Agenda: 'agenda',
  Projects: 'projects',
  Reports: 'reports',
  Settings: 'settings',
} as const satisfies Record<keyof MainTabRoutes, string>;

/** Starts with the path of the tab that a link opens under the screen. */
type ScreenPath = `${(typeof TAB_PATHS)[keyof MainTabRoutes]}/${string}` | '*';

/** Every root route but the tabs and the prompts, so that a new screen without a path is a type error. */
type StackRouteName = Exclude<keyof RootRoutes, 'Main' | keyof PromptResults>;

/** Null marks a sheet, which keeps the URL of the screen under it. */
export const STACK_PATHS: Record<StackRouteName, ScreenPath | null> = {
  ProjectDetail: 'projects/:projectId',
  ProjectEntries: 'projects/:projectId/entries',
  ClientDetail: 'projects/clients/:clientId',
  ReportEntries: 'reports/entries',
  Analytics: 'reports/analytics',
  Calendars: 'settings/calendars',
  CsvImport: 'settings/import',
  Dashboards: 'settings/dashboards',
  Team: 'settings/team',
  TeamMember: 'settings/team/:userId',
  Workspaces: 'settings/workspaces',
  // On a phone the scheme also receives OAuth redirects, which must not navigate.
  NotFound: Platform.OS === 'web' ? '*' : null,

  BilledThrough: null,
  BreakRule: null,
  CalendarSelection: null,
  CurrencyPicker: null,
  DashboardEditor: null,
  DashboardLink: null,
  DashboardPreview: null,
  DeleteAccount: null,
  EntryEditor: null,
  ExternalEvent: null,
  ExternalEventEditor: null,
  InviteMember: null,
  NewRate: null,
  ProjectMembers: null,
  RateCorrection: null,
  RateHistory: null,
  SplitEntry: null,
  Timer: null,
  TodoEditor: null,
};

export const SIGNED_OUT_PATHS: Record<keyof SignedOutRoutes, string> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  PasswordReset: 'reset-password',
  CodeSignIn: 'sign-in/code',
};
