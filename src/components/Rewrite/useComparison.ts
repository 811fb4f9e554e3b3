import { useMemo } from 'react';

import { countMismatches, findFactMismatches } from '../../domain/rewrite/findFactMismatches';
import { markDifferences } from '../../domain/rewrite/markDifferences';

export function useComparison(original: string, proposal: string) {
  return useMemo(() => {
    const mismatches = findFactMismatches(original, proposal);
    return {
      ...markDifferences(original, proposal),
      mismatches,
      hasMismatch: countMismatches(mismatches) > 0,
    };
  }, [original, proposal]);
}
