import type { CsvFailure } from './csvRows';

export const MAX_CSV_FILE_BYTES = 50 * 1024 * 1024;

export function decodeCsvFile(bytes: Uint8Array): { status: 'ok'; text: string } | CsvFailure {
  if (bytes.length > MAX_CSV_FILE_BYTES) return { status: 'error', reason: 'fileTooLarge' };
  try {
    return { status: 'ok', text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { status: 'error', reason: 'encodingNotUtf8' };
  }
}
