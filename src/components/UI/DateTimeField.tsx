import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';

import { formatClockTime, formatDate, uses24HourClock } from '../../locales/dateFormats';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { mergePickedValue, type DateTimeFieldProps } from './dateTimeValue';
import { FieldFrame } from './FieldFrame';
import { PickerField } from './PickerField';

/** The phone's own picker: a dialog on Android, and the compact control on iOS. */
export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { scheme } = useTheme();
  const pickerProps = {
    mode,
    value: new Date(value),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mergePickedValue(mode, value, picked)),
  };

  if (Platform.OS === 'android') {
    return (
      <PickerField
        {...fieldProps}
        valueText={mode === 'date' ? formatDate(value, 'dayMonthYear') : formatClockTime(value)}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() })}
      />
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.row}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={fieldProps.label}
          display="compact"
          themeVariant={scheme}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
});
