import { audioClipSchema, type AudioClip } from '../../domain/callables/voice';

export async function readRecordingFile(uri: string): Promise<AudioClip> {
  const blob = await (await fetch(uri)).blob();
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return audioClipSchema.parse({
    base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    // The browser chooses the container, and appends its codec to the type.
    mimeType: blob.type.split(';')[0],
  });
}

export function deleteRecordingFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
