import { getDocumentAsync } from 'expo-document-picker';

import type { CsvFailure } from '../../domain/csv/csvRows';
import { MAX_CSV_FILE_BYTES, decodeCsvFile } from '../../domain/csv/decodeCsvFile';
import { readFileBytes } from './deviceFiles';

// Android's file providers label CSV files with any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** Lets the user choose a file, and reads it as text. Resolves to null when they cancel. */
export async function pickCsvFile(): Promise<{ status: 'ok'; text: string } | CsvFailure | null> {
  try {
    const { assets } = await getDocumentAsync({
      type: CSV_MIME_TYPES,
      base64: false,
      // The picked file is readable as it is. A copy is made on the main thread whatever its size,
      // stays in the cache, and on Android is outside the directories that Expo Go may read.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    if ((asset.size ?? 0) > MAX_CSV_FILE_BYTES) return { status: 'error', reason: 'fileTooLarge' };
    return decodeCsvFile(await readFileBytes(asset.uri));
  } catch {
    return { status: 'error', reason: 'fileUnreadable' };
  }
}
