import type { PromptParams } from './prompt';

export type EntryRoutes = {
  /** Edits the entry `entryId`, or creates one from `start` to `end`. */
  EntryEditor: { entryId: string } | { start: number; end: number };
  /** Ticks `selectedProjectId`: "No project" for null, and nothing when it is omitted. */
  ProjectPicker: PromptParams<{ selectedProjectId?: string | null; title?: string }>;
};

export type EntryResults = {
  ProjectPicker: { projectId: string | null };
};
