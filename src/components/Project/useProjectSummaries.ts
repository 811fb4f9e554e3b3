import { useCallback } from 'react';

import { listProjectSummaries, type ProjectSummary } from '../../domain/projects/projectSummaries';
import { useToday } from '../../hooks/useClock';
import { useDerivedState } from '../../hooks/useDerivedState';

export function useProjectSummaries(): ProjectSummary[] {
  const today = useToday();
  return useDerivedState(useCallback((state) => listProjectSummaries(state, today), [today]));
}
