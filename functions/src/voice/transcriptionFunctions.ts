import { GET_TRANSCRIBER_STATUS, TRANSCRIBE_AUDIO } from '../../../src/domain/callables/voice';
import { AiError } from '../ai/AiError';
import { createAiCallable } from '../ai/createAiCallable';
import { createUserCallable } from '../platform/callables';
import type { Transcriber } from './transcriber';

export function createTranscriptionFunctions(transcriber: Transcriber | null) {
  return {
    getTranscriberStatus: createUserCallable(GET_TRANSCRIBER_STATUS, async () => ({
      isConfigured: transcriber !== null,
    })),
    transcribeAudio: createAiCallable(TRANSCRIBE_AUDIO, 'voice', async ({ audio }, { signal }) => {
      if (!transcriber)
        throw new AiError(
          'notConfigured',
          'TRANSCRIPTION_BASE_URL and TRANSCRIPTION_MODEL must be set',
        );
      return { transcript: await transcriber.transcribeAudio(audio, signal) };
    }),
  };
}
