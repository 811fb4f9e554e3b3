import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTimerActions } from '../../hooks/useTimerActions';
import { EntryFields } from '../Entry/EntryFields';
import { OverlapNotice } from '../Entry/OverlapNotice';
import { SyncErrorNotice } from '../Entry/SyncErrorNotice';
import { useDeleteEntries } from '../Entry/useDeleteEntries';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { Sheet } from '../UI/Sheet';
import { DateAndTimeFields } from './DateAndTimeFields';
import { ElapsedTime } from './ElapsedTime';
import { ReminderOffer } from './ReminderOffer';
import { useTimerDraft } from './useTimerDraft';

interface TimerFormProps {
  entry: TimeEntry;
}

/** The sheet of the running `entry`. */
export function TimerForm({ entry }: TimerFormProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const deleteEntries = useDeleteEntries();
  const { stopTimer } = useTimerActions();
  const { draft, isValid, changeFields, saveDescription } = useTimerDraft(entry);
  const allowClose = useDiscardGuard(!isValid);
  // Stays in the pickers, so that picking an earlier date next can make it valid.
  const [futureStart, setFutureStart] = useState<number | null>(null);

  function handleStartChange(start: number) {
    const isInFuture = start > Date.now();
    setFutureStart(isInFuture ? start : null);
    if (!isInFuture) changeFields({ start });
  }

  function saveAndClose() {
    saveDescription();
    allowClose();
    closeRoute();
  }

  function handleStop() {
    saveAndClose();
    void stopTimer();
  }

  function handleDiscard() {
    saveAndClose();
    void deleteEntries([entry.id]);
  }

  return (
    <Sheet
      title={t('timer.title')}
      onClose={closeRoute}
      headerActions={
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={t('timer.discard')}
          onPress={handleDiscard}
        />
      }
      footer={
        <Button
          label={t('timer.stopAndSave')}
          icon="stop"
          isDisabled={!isValid}
          onPress={handleStop}
        />
      }
    >
      <ElapsedTime
        start={entry.start}
        variant="display"
        maxFontSizeMultiplier={1.2}
        isCentered
        style={styles.clock}
      />
      <SyncErrorNotice syncError={entry.sync_error} />
      <ReminderOffer />
      <EntryFields fields={draft} onChange={changeFields}>
        <DateAndTimeFields
          timeLabel={t('entry.start')}
          value={futureStart ?? entry.start}
          error={futureStart === null ? undefined : t('timer.startInFuture')}
          onChange={handleStartChange}
        />
        <OverlapNotice entry={entry} />
      </EntryFields>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clock: { fontSize: 44, lineHeight: 52 },
});
