import { useTranslation } from 'react-i18next';

import type { FinishedEntry } from '../../domain/documents/timeEntry';
import type { TimeRange } from '../../domain/time/ranges';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import { Sheet } from '../UI/Sheet';
import { EntryFields } from './EntryFields';
import { EntryTimeFields } from './EntryTimeFields';
import { OverlapNotice } from './OverlapNotice';
import { SyncErrorNotice } from './SyncErrorNotice';
import { useEntryForm } from './useEntryForm';

interface EntryFormProps {
  /** A saved entry, or the times of a new one. */
  source: FinishedEntry | TimeRange;
}

export function EntryForm({ source }: EntryFormProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { draft, errors, isSaving, isDeleted, changeValues, saveEntry, deleteEntry } =
    useEntryForm(source);
  const savedEntry = 'id' in source ? source : undefined;
  return (
    <Sheet
      title={t(savedEntry ? 'entry.editTitle' : 'entry.newTitle')}
      onClose={closeRoute}
      headerActions={
        savedEntry &&
        !isDeleted && (
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('common.delete')}
            onPress={deleteEntry}
          />
        )
      }
      footer={<Button label={t('common.save')} isDisabled={isSaving} onPress={saveEntry} />}
    >
      {isDeleted && <Notice tone="warning" message={t('entry.deletedElsewhere')} />}
      <SyncErrorNotice syncError={savedEntry?.sync_error} />
      <EntryFields fields={draft} onChange={changeValues}>
        <EntryTimeFields values={draft} errors={errors} onChange={changeValues} />
        <OverlapNotice entry={draft} />
      </EntryFields>
    </Sheet>
  );
}
