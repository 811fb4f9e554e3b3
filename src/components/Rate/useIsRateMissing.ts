import type { Project } from '../../domain/documents/project';
import { isRateMissing } from '../../domain/revenue/pricing';
import { getDayRange } from '../../domain/time/days';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePricing } from '../../hooks/usePricing';
import { selectIsAdmin } from '../../store/selectors';

/** Returns a predicate for projects that lack a rate today. A member's device has no rates to check. */
export function useIsRateMissing(): (project: Project) => boolean {
  const isAdmin = useAppStore(selectIsAdmin);
  const pricing = usePricing();
  const { start } = getDayRange(useToday());
  return (project) => isAdmin && isRateMissing(pricing, project, start);
}
