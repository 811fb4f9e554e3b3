import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  /** Greys `valueText`, as in "No project". */
  isPlaceholder?: boolean;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that shows a value and opens a picker for it. */
export function PickerField({
  valueText,
  isPlaceholder,
  leading,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalid]}
      >
        {leading}
        <Typography
          numberOfLines={2}
          color={isPlaceholder ? 'textTertiary' : 'text'}
          style={styles.value}
        >
          {valueText}
        </Typography>
        <Icon name="chevron-down" size={16} color="textTertiary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: SPACING.sm },
});
