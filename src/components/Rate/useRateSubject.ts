import { useShallow } from 'zustand/react/shallow';

import { findRateSubject } from '../../domain/rates/rateSubject';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';

/** Returns the client, project or user `subjectId`; undefined for a member, who sees no rates. */
export function useRateSubject(subjectId: string) {
  return useAppStore(
    useShallow((state) =>
      selectIsAdmin(state)
        ? findRateSubject(state.tables, state.workspace.id, subjectId)
        : undefined,
    ),
  );
}
