import { File } from 'expo-file-system';

import type { AudioClip } from '../../domain/callables/voice';

export async function readRecordingFile(uri: string): Promise<AudioClip> {
  return { base64: await new File(uri).base64(), mimeType: 'audio/mp4' };
}

export function deleteRecordingFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
