import { useTranslation } from 'react-i18next';

import type { FactMismatches } from '../../domain/rewrite/findFactMismatches';
import { Notice } from '../UI/Notice';

const MISMATCH_KINDS = ['missingFacts', 'addedFacts'] as const;

interface MismatchNoticeProps {
  mismatches: FactMismatches;
}

/** Names the facts that a proposal dropped or added. Renders nothing when there are none. */
export function MismatchNotice({ mismatches }: MismatchNoticeProps) {
  const { t } = useTranslation();
  const lines = MISMATCH_KINDS.filter((kind) => mismatches[kind].length > 0).map((kind) =>
    t(`rewrite.${kind}`, { count: mismatches[kind].length, facts: mismatches[kind].join(', ') }),
  );
  return lines.length > 0 ? <Notice tone="danger" message={lines.join('\n')} /> : null;
}
