import { StyleSheet } from 'react-native';

import type { PaletteColor } from '../../theme/palettes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { MAX_GRID_FONT_SCALE } from './gridDimensions';

export interface ToolbarActionProps {
  icon: IconName;
  text: string;
  /** The full name for screen readers, when `text` is abbreviated. */
  label?: string;
  color?: PaletteColor;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolbarAction({
  icon,
  text,
  label = text,
  color,
  isDisabled,
  onPress,
}: ToolbarActionProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={styles.action}
    >
      <Icon name={icon} color={color} />
      <Typography
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 1,
  },
  text: { fontSize: 11, letterSpacing: -0.2 },
});
