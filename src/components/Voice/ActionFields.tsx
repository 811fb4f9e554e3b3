import { useTranslation } from 'react-i18next';

import { projectFieldsSchema } from '../../domain/documents/project';
import { parseDurationMs } from '../../domain/entries/parseDurationMs';
import type { ActionFormValues } from '../../domain/voice/actionForm';
import type { FormFields } from '../../hooks/useSheetForm';
import { formatDurationWithUnits } from '../Entry/entryText';
import { DateAndTimeFields } from '../Timer/DateAndTimeFields';
import { ChoiceChips } from '../UI/ChoiceChips';
import { IsoDateField } from '../UI/IsoDateField';
import { TextField } from '../UI/TextField';

const TEXT_FIELDS = ['title', 'description', 'projectName', 'clientName'] as const;
const DURATION_FIELDS = ['durationMinutes', 'estimateMinutes'] as const;
const PERIOD_FIELDS = ['from', 'to'] as const;

interface ActionFieldsProps {
  form: FormFields<ActionFormValues>;
}

function formatInterpretation(durationText = ''): string | undefined {
  const durationMs = parseDurationMs(durationText);
  return durationMs === null ? undefined : formatDurationWithUnits(durationMs);
}

/** Renders the fields that the form's action has. */
export function ActionFields({ form: { values, errors, changeValues } }: ActionFieldsProps) {
  const { t } = useTranslation();
  const { start, status, period } = values;
  const hasField = (name: keyof ActionFormValues) => values[name] !== undefined;
  const getTextProps = (name: (typeof TEXT_FIELDS | typeof DURATION_FIELDS)[number]) => ({
    label: t(`voice.fields.${name}`),
    value: values[name],
    error: errors[name],
    onChangeText: (text: string) => changeValues({ [name]: text }),
  });

  return (
    <>
      {TEXT_FIELDS.filter(hasField).map((name) => (
        <TextField key={name} {...getTextProps(name)} />
      ))}
      {start !== undefined && (
        <DateAndTimeFields
          timeLabel={t('entry.start')}
          value={start}
          error={errors.start}
          onChange={(timestamp) => changeValues({ start: timestamp })}
        />
      )}
      {DURATION_FIELDS.filter(hasField).map((name) => (
        <TextField
          key={name}
          {...getTextProps(name)}
          hint={formatInterpretation(values[name])}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
      ))}
      {status && (
        <ChoiceChips
          label={t('catalog.status')}
          options={projectFieldsSchema.shape.status.options.map((value) => ({
            value,
            label: t(`catalog.statuses.${value}`),
          }))}
          value={status}
          onChange={(value) => changeValues({ status: value })}
        />
      )}
      {period &&
        PERIOD_FIELDS.map((name) => (
          <IsoDateField
            key={name}
            label={t(`voice.fields.${name}`)}
            value={period[name]}
            onChange={(isoDate) => changeValues({ period: { ...period, [name]: isoDate } })}
          />
        ))}
    </>
  );
}
