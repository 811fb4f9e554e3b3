import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountResults, AccountRoutes } from './accountRoutes';
import type { CalendarResults, CalendarRoutes } from './calendarRoutes';
import type { CsvResults, CsvRoutes } from './csvRoutes';
import type { DashboardResults, DashboardRoutes } from './dashboardRoutes';
import type { EntryResults, EntryRoutes } from './entryRoutes';
import type { PlanResults, PlanRoutes } from './planRoutes';
import type { ProjectResults, ProjectRoutes } from './projectRoutes';
import type { ReportResults, ReportRoutes } from './reportRoutes';
import type { RewriteResults, RewriteRoutes } from './rewriteRoutes';
import type { TeamResults, TeamRoutes } from './teamRoutes';
import type { TimelineResults, TimelineRoutes } from './timelineRoutes';
import type { TimerResults, TimerRoutes } from './timerRoutes';
import type { VoiceResults, VoiceRoutes } from './voiceRoutes';
import type { ChoiceResults, ChoiceRoutes } from './choiceRoutes';
import type { MainTabRoutes } from './mainTabRoutes';

export type RootRoutes = {
  Main: NavigatorScreenParams<MainTabRoutes> | undefined;
  NotFound: undefined;
} & ChoiceRoutes &
  AccountRoutes &
  CalendarRoutes &
  CsvRoutes &
  DashboardRoutes &
  EntryRoutes &
  PlanRoutes &
  ProjectRoutes &
  ReportRoutes &
  RewriteRoutes &
  TeamRoutes &
  TimelineRoutes &
  TimerRoutes &
  VoiceRoutes;

/** What each prompt route returns to `usePrompt`. */
export type PromptResults = ChoiceResults &
  AccountResults &
  CalendarResults &
  CsvResults &
  DashboardResults &
  EntryResults &
  PlanResults &
  ProjectResults &
  ReportResults &
  RewriteResults &
  TeamResults &
  TimelineResults &
  TimerResults &
  VoiceResults;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;
