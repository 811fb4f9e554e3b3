import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '../store/appState';
import { useAppStore } from './useAppStore';

export type DocumentState = Pick<AppState, 'tables' | 'revision' | 'user' | 'workspace' | 'member'>;

/**
 * Returns `derive` of the documents, computed again when any of them, or `derive`, changes.
 * Pass a module-level function or one from `useCallback`.
 */
export function useDerivedState<T>(derive: (state: DocumentState) => T): T {
  const state = useAppStore(
    useShallow(({ tables, revision, user, workspace, member }) => ({
      tables,
      revision,
      user,
      workspace,
      member,
    })),
  );
  return useMemo(() => derive(state), [derive, state]);
}
