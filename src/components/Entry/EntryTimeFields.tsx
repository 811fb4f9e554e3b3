import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import {
  getEndDayOffset,
  moveRangeTo,
  setRangeEnd,
  setRangeStart,
} from '../../domain/entries/editTimes';
import {
  getDurationValues,
  getTimeValues,
  type EntryFormValues,
} from '../../domain/entries/entryForm';
import type { TimeRange } from '../../domain/time/ranges';
import { DateTimeField } from '../UI/DateTimeField';
import { TextField } from '../UI/TextField';
import { formatDurationWithUnits } from './entryText';
import { useFieldRowStyles } from './useFieldRowStyles';

type TimeValues = Pick<EntryFormValues, 'start' | 'end' | 'durationText'>;

interface EntryTimeFieldsProps {
  values: TimeValues;
  errors: { end?: string; durationText?: string };
  onChange: (values: Partial<TimeValues>) => void;
}

export function EntryTimeFields({ values, errors, onChange }: EntryTimeFieldsProps) {
  const { t } = useTranslation();
  const styles = useFieldRowStyles();
  const [wasDurationTyped, setWasDurationTyped] = useState(false);
  // iOS reports the hour, minute and AM/PM wheels separately. Applying each to the same range keeps
  // an intermediate start from moving the end.
  const [rangeBeforeStartEdit, setRangeBeforeStartEdit] = useState<TimeRange | null>(null);
  const dayOffset = getEndDayOffset(values);

  function handleStartChange(start: number) {
    const range = rangeBeforeStartEdit ?? values;
    setRangeBeforeStartEdit(range);
    onChange(getTimeValues(setRangeStart(range, start)));
  }

  function handleRangeChange(range: TimeRange) {
    setRangeBeforeStartEdit(null);
    onChange(getTimeValues(range));
  }

  function handleDurationChange(text: string) {
    setWasDurationTyped(true);
    setRangeBeforeStartEdit(null);
    onChange(getDurationValues(values, text));
  }

  return (
    <>
      <View style={styles.row}>
        <DateTimeField
          mode="time"
          label={t('entry.start')}
          value={values.start}
          onChange={handleStartChange}
          containerStyle={styles.field}
        />
        <DateTimeField
          mode="time"
          label={t('entry.end')}
          value={values.end}
          error={errors.end}
          hint={dayOffset > 0 ? t('entry.dayOffset', { count: dayOffset }) : undefined}
          onChange={(end) => handleRangeChange(setRangeEnd(values, end))}
          containerStyle={styles.field}
        />
      </View>
      <View style={styles.row}>
        <DateTimeField
          mode="date"
          label={t('entry.date')}
          value={values.start}
          onChange={(start) => handleRangeChange(moveRangeTo(values, start))}
          containerStyle={styles.dateField}
        />
        <TextField
          label={t('entry.durationLabel')}
          value={values.durationText}
          error={errors.durationText}
          hint={wasDurationTyped ? formatDurationWithUnits(values.end - values.start) : undefined}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          // Android selects again at its next layout, so a second digit could replace the first.
          selectTextOnFocus={Platform.OS !== 'android'}
          onChangeText={handleDurationChange}
          containerStyle={styles.field}
        />
      </View>
    </>
  );
}
