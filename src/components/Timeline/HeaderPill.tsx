import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { MAX_GRID_FONT_SCALE } from './gridDimensions';

interface HeaderPillProps {
  label: string;
  onPress: () => void;
}

/** A small outlined button inside a full-size touch target. */
export function HeaderPill({ label, onPress }: HeaderPillProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <Typography
        variant="caption"
        weight="semibold"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.pill}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADII.xl,
  },
}));
