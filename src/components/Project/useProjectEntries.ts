import { useCallback } from 'react';

import { isAdminRole } from '../../domain/documents/member';
import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { listProjectEntries } from '../../domain/projects/projectEntries';
import { compareByStart } from '../../domain/tables/TimedDocumentTable';
import { useDerivedState } from '../../hooks/useDerivedState';

/** Returns the finished entries of `projectId` that the user may see, latest first. */
export function useProjectEntries(projectId: string): FinishedEntry[] {
  return useDerivedState(
    useCallback(
      ({ tables, member }) =>
        listProjectEntries(tables, [projectId])
          .filter((entry) => isAdminRole(member.role) || entry.user_id === member.user_id)
          .sort((first, second) => compareByStart(second, first)),
      [projectId],
    ),
  );
}
