/** A small JSON value that one user keeps on this device. Declare each beside its feature. */
export interface Preference<T> {
  key: string;
  defaultValue: T;
}

export type PreferenceValues = Readonly<Record<string, unknown>>;

export function selectPreference<T>(
  state: { preferences: PreferenceValues },
  preference: Preference<T>,
): T {
  return preference.key in state.preferences
    ? (state.preferences[preference.key] as T)
    : preference.defaultValue;
}
