import type { Change, Refusal } from '../changes/change';
import type { TimeEntry } from '../documents/timeEntry';
import type { DateRange } from '../reports/dateRanges';
import type { VoiceAction } from './voiceAction';

export type NameSubject = 'client' | 'project' | 'todo';

export interface Proposal {
  /** Also the source of the ids of the documents that this proposal creates. */
  id: string;
  action: VoiceAction;
  /** The id of the option that the user picked for each question. */
  answers: Partial<Record<NameSubject, string>>;
}

export interface NameOption {
  kind: 'existing' | 'new' | 'none';
  id: string;
  name: string;
  /** The client of a project, or the project of a todo. */
  parentName?: string;
  isArchived?: boolean;
}

/** Asks which document a spoken name means. */
export interface NameQuestion {
  subject: NameSubject;
  /** The spoken name, when no document has it. */
  unknownName: string | null;
  options: NameOption[];
  selectedId: string | null;
}

export type PlanError =
  Refusal | { status: 'unanswered' | 'noRunningTimer' | 'timerStartedLater' | 'timerTooLong' };

/** What confirming one proposal does. */
export interface ProposalEffect {
  changes: Change[];
  questions: NameQuestion[];
  error?: PlanError;
  /** The names of the selected documents, which can differ from the spoken ones. */
  names?: Partial<Record<NameSubject, string>>;
  times?: Pick<TimeEntry, 'start' | 'end'>;
  report?: DateRange & { clientId?: string; projectId?: string };
  note?: 'alreadyExists' | 'stopsRunningTimer' | 'overlaps' | 'endsInFuture';
}

export type ProposalPlan = Proposal & ProposalEffect;
