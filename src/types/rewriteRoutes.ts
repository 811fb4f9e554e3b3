import type { PromptParams } from './prompt';

/** A description to rewrite, with the project and task that give it context. */
export interface RewriteSource {
  text: string;
  projectId: string | null;
  taskId: string | null;
}

export type RewriteRoutes = {
  AiConsent: PromptParams;
  Rewrite: PromptParams<RewriteSource>;
  RewriteEditor: PromptParams<{ original: string; proposal: string }>;
  RewriteAll: PromptParams<{ entryIds: string[] }>;
};

export type RewriteResults = {
  /** Whether the user consented. */
  AiConsent: boolean;
  /** The accepted text. */
  Rewrite: string;
  RewriteEditor: string;
  RewriteAll: undefined;
};
