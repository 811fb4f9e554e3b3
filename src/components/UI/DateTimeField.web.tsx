import dayjs from 'dayjs';
import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { mergePickedValue, type DateTimeFieldProps } from './dateTimeValue';
import { FieldFrame, useFieldStyles } from './FieldFrame';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const DATE_BOUNDS = { min: '1970-01-01', max: '9999-12-31' };

/** The browser's own date or time input. */
export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const fieldStyles = useFieldStyles();
  const { palette, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Holds a value that is only partly typed, such as the year 0020.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChange(input: HTMLInputElement) {
    setIncompleteText(input.validity.valid ? null : input.value);
    if (!input.validity.valid) return;
    const picked = dayjs(mode === 'date' ? input.value : `2000-01-01T${input.value}`);
    onChange(mergePickedValue(mode, value, picked.toDate()));
  }

  return (
    <FieldFrame {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focused,
          Boolean(fieldProps.error) && fieldStyles.invalid,
        ]}
      >
        <input
          type={mode}
          required
          {...(mode === 'date' && DATE_BOUNDS)}
          aria-label={fieldProps.label}
          value={incompleteText ?? dayjs(value).format(INPUT_FORMATS[mode])}
          onChange={(event) => handleChange(event.target)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setIncompleteText(null);
          }}
          style={{ ...inputStyle, color: palette.text, colorScheme: scheme }}
        />
      </View>
    </FieldFrame>
  );
}

// The input pads its own text and icon, and two fields must fit side by side at 320 wide.
const styles = StyleSheet.create({
  box: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'transparent',
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
};
