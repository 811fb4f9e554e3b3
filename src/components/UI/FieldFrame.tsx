import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above a form control and the message below it. */
export function FieldFrame({
  label,
  error,
  hint,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  const message = error || hint;
  return (
    <View style={[styles.frame, containerStyle]}>
      <Typography variant="caption" weight="medium" color="textSecondary">
        {label}
      </Typography>
      {children}
      {message ? (
        <Typography
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'dangerText' : 'textSecondary'}
        >
          {message}
        </Typography>
      ) : null}
    </View>
  );
}

export const useFieldStyles = defineStyles((palette) => ({
  frame: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.lg,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
}));
