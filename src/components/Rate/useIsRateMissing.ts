import type { Project } from '../../domain/documents/project';
import { isRateMissing } from '../../domain/revenue/pricing';
import { useAppStore } from '../../hooks/useAppStore';
import { usePricing } from '../../hooks/usePricing';
import { selectIsAdmin } from '../../store/selectors';

/** Returns a predicate for projects that lack any rate. A member's device has no rates to check. */
export function useIsRateMissing(): (project: Project) => boolean {
  const isAdmin = useAppStore(selectIsAdmin);
  const pricing = usePricing();
  return (project) => isAdmin && isRateMissing(pricing, project);
}
