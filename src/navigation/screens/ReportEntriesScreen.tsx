import { useLayoutEffect } from 'react';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ExportButton } from '../../components/Csv/ExportButton';
import { getFilterLabel } from '../../components/Report/filterOptions';
import { ReportEntryList } from '../../components/Report/ReportEntryList';
import { useReportFilter } from '../../components/Report/useReportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function ReportEntriesScreen({ route, navigation }: RootScreenProps<'ReportEntries'>) {
  const params = route.params ?? {};
  const filter = useReportFilter(params);
  const titleFilter = params.clientId && !params.projectId ? 'clientId' : 'projectId';
  const title = useAppStore((state) => getFilterLabel(state, titleFilter, params[titleFilter]));

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <ExportButton filter={filter} /> });
  }, [navigation, filter]);

  return (
    <HistoryGate>
      <ReportEntryList title={title} filter={filter} />
    </HistoryGate>
  );
}
