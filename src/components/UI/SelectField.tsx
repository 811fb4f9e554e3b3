import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<T> extends FieldProps {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  /** Shows the wheel at once on iOS. */
  isInitiallyOpen?: boolean;
}

/** The phone's own picker: a dialog on Android, and on iOS a wheel that opens under the field. */
export function SelectField<T extends string>({
  options,
  value,
  onChange,
  isInitiallyOpen = false,
  ...fieldProps
}: SelectFieldProps<T>) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { palette } = useTheme();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [pickerKey, setPickerKey] = useState(0);
  const isWheel = Platform.OS === 'ios';

  function handleValueChange(pickedValue: T) {
    onChange(pickedValue);
    // Android's view keeps showing a pick that `onChange` refuses, until it is mounted again.
    if (Platform.OS === 'android') setPickerKey(pickerKey + 1);
  }

  const picker = (
    <Picker
      key={pickerKey}
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      onValueChange={handleValueChange}
      dropdownIconColor={palette.textTertiary}
      itemStyle={styles.wheelItem}
      style={[!isWheel && styles.dropdown, Platform.OS === 'android' && styles.androidDropdown]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  if (isWheel) {
    const valueText = options.find((option) => option.value === value)?.label ?? value;
    return (
      <View>
        <PickerField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(!isOpen)} />
        {isOpen && picker}
      </View>
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={fieldStyles.box}>{picker}</View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  wheelItem: { color: palette.text },
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    borderWidth: 0,
    backgroundColor: palette.surface,
    color: palette.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  // The native view pads its text by 16 dp, which would add to the padding of the field's box.
  androidDropdown: { marginHorizontal: -SPACING.lg, backgroundColor: 'transparent' },
}));
