import type { CommandInput } from '../../../src/domain/callables/voice';
import { voiceActionSchema, type VoiceAction } from '../../../src/domain/voice/voiceAction';
import { AiError } from '../ai/AiError';
import type { AiProvider } from '../ai/aiProvider';

const MAX_ACTION_COUNT = 50;

/** Asks `provider` for the actions of a command, and discards each invalid one with its reason. */
export async function proposeActions(
  provider: AiProvider,
  input: CommandInput,
  signal: AbortSignal,
): Promise<{ actions: VoiceAction[]; discardReasons: string[] }> {
  const candidates = await provider.parseCommand(input, signal);
  if (candidates.length > MAX_ACTION_COUNT) {
    throw new AiError(
      'invalidReply',
      `Expected at most ${MAX_ACTION_COUNT} actions, received ${candidates.length}`,
    );
  }
  const results = candidates.map((candidate) =>
    voiceActionSchema.safeParse(candidate, { error: () => 'invalid' }),
  );
  return {
    actions: results.flatMap((result) => result.data ?? []),
    discardReasons: results.flatMap((result) => result.error?.issues[0]?.message ?? []),
  };
}
