import { useTranslation } from 'react-i18next';

import { SplitForm } from '../../components/Timeline/SplitForm';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { isFinishedEntry } from '../../domain/documents/timeEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { RootScreenProps } from '../../types/routes';

export function SplitEntrySheet({ route }: RootScreenProps<'SplitEntry'>) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const entry = useAppStore((state) => state.tables.timeEntries.get(route.params.entryId));
  if (entry && isFinishedEntry(entry)) return <SplitForm entry={entry} onClose={closeRoute} />;
  return (
    <Sheet title={t('timeline.splitSheet.title')} onClose={closeRoute}>
      <Typography color="textSecondary">{t('validation.documentMissing')}</Typography>
    </Sheet>
  );
}
