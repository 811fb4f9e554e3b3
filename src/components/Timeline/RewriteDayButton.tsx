import { useTranslation } from 'react-i18next';

import { listRewritableEntryIds } from '../../domain/rewrite/rewritableEntries';
import type { TimeRange } from '../../domain/time/ranges';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppState } from '../../store/appState';
import { selectOwnEntries } from '../../store/selectors';
import { useRewriteAll } from '../Rewrite/useRewriteAll';
import { HeaderPill } from './HeaderPill';

interface RewriteDayButtonProps {
  day: TimeRange;
}

/** A running timer is listed for every later day too; it belongs to the day of its start. */
function selectDayEntries(state: AppState, day: TimeRange) {
  return selectOwnEntries(state, day).filter(
    ({ start, end }) => end !== null || start >= day.start,
  );
}

export function RewriteDayButton({ day }: RewriteDayButtonProps) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const rewriteAll = useRewriteAll();
  const isOnline = useIsOnline();
  const hasDescriptions = useAppStore(
    (state) => listRewritableEntryIds(selectDayEntries(state, day), state.user.id).length > 0,
  );
  if (!hasDescriptions) return null;
  return (
    <HeaderPill
      text={t('timeline.actions.rewrite')}
      icon="sparkles-outline"
      label={t(isOnline ? 'timeline.rewriteDay' : 'rewrite.needsConnection')}
      isDisabled={!isOnline}
      onPress={() => void rewriteAll(selectDayEntries(store.getState(), day))}
    />
  );
}
