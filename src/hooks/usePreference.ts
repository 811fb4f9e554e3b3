import { useCallback } from 'react';

import { selectPreference, type Preference } from '../store/preferences';
import { useAppStore } from './useAppStore';

export function usePreference<T>(preference: Preference<T>): [T, (value: T) => void] {
  const value = useAppStore((state) => selectPreference(state, preference));
  const setPreference = useAppStore((state) => state.setPreference);
  const setValue = useCallback(
    (newValue: T) => void setPreference(preference, newValue),
    [preference, setPreference],
  );
  return [value, setValue];
}
