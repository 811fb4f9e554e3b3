import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '../../components/Csv/ExportButton';
import { getFilterLabel } from '../../components/Report/filterOptions';
import { ReportEntryList } from '../../components/Report/ReportEntryList';
import { useReportFilter } from '../../components/Report/useReportFilter';
import { LoadingPlaceholder } from '../../components/UI/LoadingPlaceholder';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function ReportEntriesScreen({ route, navigation }: RootScreenProps<'ReportEntries'>) {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const filter = useReportFilter(params);
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const titleFilter = params.clientId && !params.projectId ? 'clientId' : 'projectId';
  const title = useAppStore((state) => getFilterLabel(state, titleFilter, params[titleFilter]));

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <ExportButton filter={filter} /> });
  }, [navigation, filter]);

  if (!isHistoryLoaded) return <LoadingPlaceholder message={t('common.loadingHistory')} />;
  return <ReportEntryList title={title} filter={filter} />;
}
