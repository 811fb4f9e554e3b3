import { z } from 'zod';

import { idSchema, nameSchema } from '../documents/fields';
import type { VoiceCommand } from '../documents/voiceCommand';

export const MAX_TRANSCRIPT_LENGTH = 2000;
export const MAX_NAME_COUNT = 300;
/** About 1.5 MB of audio, which is several times the size of a 60-second recording. */
const MAX_AUDIO_BASE64_LENGTH = 2_000_000;

export const audioClipSchema = z.strictObject({
  base64: z.base64().min(1).max(MAX_AUDIO_BASE64_LENGTH),
  mimeType: z.enum(['audio/mp4', 'audio/webm', 'audio/ogg', 'audio/wav']),
});
export type AudioClip = z.infer<typeof audioClipSchema>;

/** Lets the app offer the text box before the user speaks. It uses no quota. */
export const GET_TRANSCRIBER_STATUS = {
  name: 'getTranscriberStatus',
  request: z.strictObject({}),
  response: z.object({ isConfigured: z.boolean() }),
};

export const TRANSCRIBE_AUDIO = {
  name: 'transcribeAudio',
  request: z.strictObject({ workspaceId: idSchema, audio: audioClipSchema }),
  response: z.object({ transcript: z.string() }),
};

const commandInputSchema = z.strictObject({
  transcript: z.string().trim().min(1).max(MAX_TRANSCRIPT_LENGTH),
  localDate: z.iso.date(),
  localTime: z.iso.time({ precision: -1 }),
  clientNames: z.array(nameSchema).max(MAX_NAME_COUNT),
  projectNames: z.array(nameSchema).max(MAX_NAME_COUNT),
});

/** Everything that the model server receives about a command. */
export type CommandInput = z.infer<typeof commandInputSchema>;

export const PARSE_VOICE = {
  name: 'parseVoice',
  request: commandInputSchema.extend({ workspaceId: idSchema }),
  response: z.object({
    /** Null when the transcript holds no valid action. */
    command: z.custom<VoiceCommand>().nullable(),
    /** The validation message of each action that the model proposed and the server discarded. */
    discardReasons: z.array(z.string()),
  }),
};
