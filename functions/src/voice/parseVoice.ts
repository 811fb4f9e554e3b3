import { PARSE_VOICE } from '../../../src/domain/callables/voice';
import type { VoiceCommand } from '../../../src/domain/documents/voiceCommand';
import type { AiProvider } from '../ai/aiProvider';
import { createAiCallable } from '../ai/createAiCallable';
import { buildSyncFields, getCollection } from '../platform/documents';
import { proposeActions } from './proposeActions';

export function createParseVoice(getAiProvider: () => AiProvider) {
  return createAiCallable(
    PARSE_VOICE,
    'voice',
    async ({ workspaceId, ...input }, { member, signal }) => {
      const { actions, discardReasons } = await proposeActions(getAiProvider(), input, signal);
      // Speech that is not a command is not stored.
      if (actions.length === 0) return { command: null, discardReasons };

      const reference = getCollection('voiceCommands').doc();
      const command: VoiceCommand = {
        ...buildSyncFields(reference.id, workspaceId),
        user_id: member.user_id,
        created_at: Date.now(),
        transcript: input.transcript,
        actions,
        status: 'proposed',
      };
      await reference.create(command);
      return { command, discardReasons };
    },
  );
}
