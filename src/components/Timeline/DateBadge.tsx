import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PaletteColor } from '../../theme/palettes';
import { RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Typography } from '../UI/Typography';
import { MAX_COMPACT_FONT_SCALE } from './gridDimensions';

const DEFAULT_DIAMETER = 32;

interface DateBadgeProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  color?: PaletteColor;
  diameter?: number;
  children?: ReactNode;
}

/** The day of the month: filled when it is selected, and outlined when it is today. */
export function DateBadge({
  date,
  isSelected,
  isToday,
  color = 'text',
  diameter = DEFAULT_DIAMETER,
  children,
}: DateBadgeProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.badge,
        { width: diameter, height: diameter },
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Typography
        weight={isSelected || isToday ? 'semibold' : 'medium'}
        color={isSelected ? 'onPrimary' : color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {dayjs(date).date()}
      </Typography>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.pill,
  },
  today: { borderColor: palette.primary },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));
