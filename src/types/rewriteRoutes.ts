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
  RewriteAll: PromptParams<{ entryIds: string[] }>;
};

export type RewriteResults = {
  /** Whether the user consented. */
  AiConsent: boolean;
  /** The accepted text. */
  Rewrite: string;
  RewriteAll: undefined;
};
