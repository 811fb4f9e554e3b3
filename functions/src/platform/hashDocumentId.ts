import { createHash } from 'node:crypto';

/** Returns a valid document id for `key`, which may be long, private or contain a slash. */
export function hashDocumentId(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}
