import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { useTextChangeHandler } from './useTextChangeHandler';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Rendered inside the box, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  accessory,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const handleChangeText = useTextChangeHandler(onChangeText);
  return (
    <FieldFrame label={label} error={error} hint={hint} containerStyle={containerStyle}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textTertiary}
          {...inputProps}
          onChangeText={handleChangeText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
}));
