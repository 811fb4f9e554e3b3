import { REFUSAL_REASONS } from '../../domain/sync/refusals';
import { translator } from '../../locales/translator';

/** Returns the user's text for a document's `sync_error`. */
export function getRefusalMessage(syncError: string | null): string {
  const reason = REFUSAL_REASONS.find((candidate) => candidate === syncError) ?? 'invalid';
  return translator.t(`syncRefusal.reasons.${reason}`);
}
