import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldRowStyles } from '../Entry/useFieldRowStyles';
import { DateTimeField } from '../UI/DateTimeField';

interface DateAndTimeFieldsProps {
  timeLabel: string;
  value: number;
  error: string | undefined;
  onChange: (timestamp: number) => void;
}

/** A time picker and a date picker for one timestamp. */
export function DateAndTimeFields({ timeLabel, error, ...valueProps }: DateAndTimeFieldsProps) {
  const { t } = useTranslation();
  const styles = useFieldRowStyles();
  return (
    <View style={styles.row}>
      <DateTimeField
        {...valueProps}
        mode="time"
        label={timeLabel}
        error={error}
        containerStyle={styles.field}
      />
      <DateTimeField
        {...valueProps}
        mode="date"
        label={t('entry.date')}
        containerStyle={styles.dateField}
      />
    </View>
  );
}
