import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { LoadingPlaceholder } from '../UI/LoadingPlaceholder';

interface HistoryGateProps {
  children: ReactNode;
}

/** Mounts `children` once all entries are loaded, so that they never show a partial total. */
export function HistoryGate({ children }: HistoryGateProps) {
  const { t } = useTranslation();
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  return isHistoryLoaded ? children : <LoadingPlaceholder message={t('common.loadingHistory')} />;
}
