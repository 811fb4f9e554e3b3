import { z } from 'zod';

import type { VoiceAction } from '../voice/voiceAction';
import type { SyncFields } from './fields';

export const voiceCommandFieldsSchema = z.strictObject({
  status: z.enum(['proposed', 'applied', 'rejected']),
});

export type VoiceCommandFields = z.infer<typeof voiceCommandFieldsSchema>;

/** Created only by the server. */
export interface VoiceCommand extends VoiceCommandFields, SyncFields {
  user_id: string;
  created_at: number;
  transcript: string;
  actions: VoiceAction[];
}
