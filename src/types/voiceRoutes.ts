import type { ActionFormValues } from '../domain/voice/actionForm';
import type { VoiceAction } from '../domain/voice/voiceAction';
import type { PromptParams } from './prompt';

export type VoiceRoutes = {
  Voice: PromptParams;
  ProposalEditor: PromptParams<{ values: ActionFormValues }>;
  PasteTodos: PromptParams<{ projectId: string }>;
};

export type VoiceResults = {
  Voice: undefined;
  ProposalEditor: VoiceAction;
  PasteTodos: undefined;
};
