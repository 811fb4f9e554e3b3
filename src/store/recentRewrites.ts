import type { AppState } from './appState';
import { selectPreference, type Preference } from './preferences';

interface AcceptedRewrite {
  original: string;
  accepted: string;
}

const MAX_RECENT_REWRITE_COUNT = 20;

/** Newest first. It lets a form offer Undo after the entry was saved and opened again. */
const RECENT_REWRITES_PREFERENCE: Preference<readonly AcceptedRewrite[]> = {
  key: 'recentRewrites',
  defaultValue: [],
};

export function recordRewrite(state: AppState, rewrite: AcceptedRewrite): void {
  const rewrites = [rewrite, ...selectPreference(state, RECENT_REWRITES_PREFERENCE)];
  void state.setPreference(RECENT_REWRITES_PREFERENCE, rewrites.slice(0, MAX_RECENT_REWRITE_COUNT));
}

/** Returns the note that a recent rewrite replaced with `text`, if there is one. */
export function selectOriginalNote(state: AppState, text: string): string | undefined {
  return selectPreference(state, RECENT_REWRITES_PREFERENCE).find(
    ({ accepted }) => accepted === text,
  )?.original;
}
