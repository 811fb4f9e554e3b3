import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { MAX_COMPACT_FONT_SCALE } from './gridDimensions';

interface HeaderPillProps {
  text: string;
  /** The full name for screen readers, when `text` is abbreviated. */
  label?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A small outlined button inside a full-size touch target. */
export function HeaderPill({ text, label = text, icon, isDisabled, onPress }: HeaderPillProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={14} />}
        <Typography
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {text}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.xl,
  },
}));
