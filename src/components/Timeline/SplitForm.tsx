import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { SNAP_STEP_MS } from '../../domain/drag/snapping';
import type { TimeRange } from '../../domain/time/ranges';
import {
  buildSplitChanges,
  canSplitAt,
  findDefaultSplitTime,
  resolveSplitTime,
} from '../../domain/timeline/entryActions';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { formatClockTime } from '../../locales/dateFormats';
import { SPACING } from '../../theme/tokens';
import { formatEntryTimes } from '../Entry/entryText';
import { Button } from '../UI/Button';
import { DateTimeField } from '../UI/DateTimeField';
import { IconButton } from '../UI/IconButton';
import { Sheet } from '../UI/Sheet';
import { Typography } from '../UI/Typography';
import { formatRangeWithDuration } from './blockText';
import { useCreateEntryId } from './useCreateEntryId';

interface SplitFormProps {
  entry: FinishedEntry;
  onClose: () => void;
}

export function SplitForm({ entry, onClose }: SplitFormProps) {
  const { t } = useTranslation();
  const applyChanges = useApplyChanges();
  // One id for the life of the sheet, so that a double tap cannot create two copies.
  const [secondPartId] = useState(useCreateEntryId());
  const [splitTime, setSplitTime] = useState(() => findDefaultSplitTime(entry) ?? entry.start);
  const isValid = canSplitAt(entry, splitTime);

  function handleSplit() {
    onClose();
    void applyChanges(buildSplitChanges(entry, splitTime, secondPartId), {
      undoMessage: t('timeline.saved.split', { time: formatClockTime(splitTime) }),
    });
  }

  return (
    <Sheet
      title={t('timeline.splitSheet.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('timeline.splitSheet.confirm')}
          isDisabled={!isValid}
          onPress={handleSplit}
        />
      }
    >
      <View style={styles.timeRow}>
        <DateTimeField
          mode="time"
          label={t('timeline.splitSheet.time')}
          value={splitTime}
          onChange={(pickedTime) => setSplitTime(resolveSplitTime(entry, pickedTime))}
          containerStyle={styles.timeField}
        />
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            label={t('timeline.splitSheet.earlier')}
            isDisabled={!canSplitAt(entry, splitTime - SNAP_STEP_MS)}
            onPress={() => setSplitTime(splitTime - SNAP_STEP_MS)}
          />
          <IconButton
            icon="add-circle-outline"
            label={t('timeline.splitSheet.later')}
            isDisabled={!canSplitAt(entry, splitTime + SNAP_STEP_MS)}
            onPress={() => setSplitTime(splitTime + SNAP_STEP_MS)}
          />
        </View>
      </View>
      {isValid ? (
        <>
          <PartRow label={t('timeline.splitSheet.firstPart')} start={entry.start} end={splitTime} />
          <PartRow label={t('timeline.splitSheet.secondPart')} start={splitTime} end={entry.end} />
        </>
      ) : (
        <Typography role="alert" variant="caption" color="dangerText">
          {t('timeline.splitSheet.outOfRange', { times: formatEntryTimes(entry) })}
        </Typography>
      )}
    </Sheet>
  );
}

function PartRow({ label, ...range }: TimeRange & { label: string }) {
  return (
    <View accessible style={styles.partRow}>
      <Typography color="textSecondary">{label}</Typography>
      <Typography weight="medium" isTabular>
        {formatRangeWithDuration(range)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  timeField: { flex: 1 },
  stepper: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.xs },
  partRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
