import { toFile } from 'openai';
import { z } from 'zod';

import type { AudioClip } from '../../../src/domain/callables/voice';
import { AiError } from '../ai/AiError';
import { callModelServer, readModelSettings } from '../ai/modelServer';

/** Converts speech to text. It rejects with an `AiError`. */
export interface Transcriber {
  transcribeAudio(audio: AudioClip, signal: AbortSignal): Promise<string>;
}

/** Some servers select a decoder by the file name and ignore the content type. */
const FILE_NAMES: Record<AudioClip['mimeType'], string> = {
  'audio/mp4': 'command.m4a',
  'audio/webm': 'command.webm',
  'audio/ogg': 'command.ogg',
  'audio/wav': 'command.wav',
};

const transcriptionSchema = z.object({ text: z.string().trim() });

/** Returns the transcriber for the `TRANSCRIPTION_*` variables, or null when `environment` has none. */
export function createTranscriber(
  environment: Record<string, string | undefined>,
): Transcriber | null {
  if (!environment.TRANSCRIPTION_BASE_URL && !environment.TRANSCRIPTION_MODEL) return null;
  return {
    async transcribeAudio({ base64, mimeType }, signal) {
      const settings = readModelSettings(environment, 'TRANSCRIPTION');
      const file = await toFile(Buffer.from(base64, 'base64'), FILE_NAMES[mimeType], {
        type: mimeType,
      });
      const reply = await callModelServer(settings, signal, (client) =>
        client.audio.transcriptions.create({ file, model: settings.model }, { signal }),
      );
      const transcription = transcriptionSchema.safeParse(reply);
      if (!transcription.success)
        throw new AiError('invalidReply', 'The response body is not a transcription');
      return transcription.data.text;
    },
  };
}
