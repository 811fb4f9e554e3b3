import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  MAIN_ACTION_SIZE,
  MAX_PROMINENT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'dangerText',
  text: 'text',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** 44 high instead of 56, for anything but a screen's main action. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { palette } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  // react-native-web renders `data-variant`, by which Enter finds the primary button of a sheet.
  const browserProps = { dataSet: { variant } };
  return (
    <Touchable
      {...browserProps}
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator color={palette[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={labelColor} />}
      <Typography
        weight="semibold"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={MAX_PROMINENT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    minHeight: MAIN_ACTION_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: palette.primary },
  secondary: { borderWidth: 1.5, borderColor: palette.border },
  destructive: { backgroundColor: palette.dangerTint },
  text: {},
  label: { flexShrink: 1 },
}));
