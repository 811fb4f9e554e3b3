import type { RatePeriod } from '../domain/documents/rate';
import type { PromptParams } from './prompt';

/** `subjectId` is a client, project or user id. A user's rate is their hourly cost. */
type RateParams = { subjectId: string };

export type ProjectRoutes = {
  ProjectDetail: { projectId: string };
  ProjectEntries: { projectId: string };
  /** Edits the project `projectId`, or creates one for the client `clientId`. */
  ProjectEditor: PromptParams<{ projectId?: string; clientId?: string }>;
  ClientDetail: { clientId: string };
  /** Edits the client `clientId`, or creates one. */
  ClientEditor: PromptParams<{ clientId?: string }>;
  BilledThrough: { clientId: string };
  TodoEditor: { todoId: string };
  RateHistory: RateParams;
  NewRate: RateParams;
  RateCorrection: RateParams & { period: RatePeriod };
  CurrencyPicker: undefined;
};

export type ProjectResults = {
  /** The user chose the project that already has the typed name. */
  ProjectEditor: { existingProjectId: string };
  /** The saved client, or the one that already has the typed name. */
  ClientEditor: { clientId: string };
};
