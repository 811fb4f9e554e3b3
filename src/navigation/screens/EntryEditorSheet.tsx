import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryDetails } from '../../components/Entry/EntryDetails';
import { EntryForm } from '../../components/Entry/EntryForm';
import { TimerForm } from '../../components/Timer/TimerForm';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { LoadingPlaceholder } from '../../components/UI/LoadingPlaceholder';
import { Sheet } from '../../components/UI/Sheet';
import { isFinishedEntry } from '../../domain/documents/timeEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import type { RootScreenProps } from '../../types/routes';

export function EntryEditorSheet({ route: { params } }: RootScreenProps<'EntryEditor'>) {
  if ('entryId' in params)
    return <SavedEntryEditor key={params.entryId} entryId={params.entryId} />;
  return <EntryForm source={params} />;
}

function SavedEntryEditor({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const entry = useAppStore((state) => state.tables.timeEntries.get(entryId));
  const userId = useAppStore((state) => state.user.id);
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const tombstone = useAppStore((state) =>
    entry ? undefined : state.tables.timeEntries.getIncludingTombstone(entryId),
  );
  const [wasOpenedDeleted] = useState(tombstone !== undefined);

  // A deletion from another device must not remove the form with what was typed in it.
  if (tombstone?.user_id === userId && isFinishedEntry(tombstone) && !wasOpenedDeleted) {
    return <EntryForm source={tombstone} />;
  }
  if (entry?.user_id === userId) {
    return isFinishedEntry(entry) ? <EntryForm source={entry} /> : <TimerForm entry={entry} />;
  }
  return (
    <Sheet title={t('entry.title')} onClose={closeRoute}>
      {entry && <EntryDetails entry={entry} />}
      {!entry && !isHistoryLoaded && <LoadingPlaceholder message={t('common.loadingHistory')} />}
      {!entry && isHistoryLoaded && (
        <EmptyPlaceholder icon="trash-outline" title={t('entry.missing')} />
      )}
    </Sheet>
  );
}
