import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<T> {
  /** Names the control for screen readers. */
  label: string;
  segments: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** Switches between the views of one screen. */
export function SegmentedControl<T extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography weight="medium" color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {segment.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: palette.surfaceMuted },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: palette.primary },
}));
