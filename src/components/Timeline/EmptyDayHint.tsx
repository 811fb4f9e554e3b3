import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getEntryRange } from '../../domain/entries/segments';
import type { TimeRange } from '../../domain/time/ranges';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { useClockValue } from '../../hooks/useClock';
import { useOwnEntries } from '../../hooks/useOwnEntries';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { useUntrackedEvents } from '../Calendars/useUntrackedEvents';
import { Icon } from '../UI/Icon';
import { LoadingPlaceholder } from '../UI/LoadingPlaceholder';
import { Typography } from '../UI/Typography';
import { GUTTER_WIDTH, MAX_GRID_FONT_SCALE } from './gridDimensions';

interface EmptyDayHintProps {
  day: TimeRange;
  isDragging: SharedValue<boolean>;
}

/** The loading and empty states. They float over the grid and let every touch through. */
export function EmptyDayHint({ day, isDragging }: EmptyDayHintProps) {
  const { entries, isLoaded } = useOwnEntries(day);
  const hasEvents = useUntrackedEvents(day).length > 0;
  // The entries of a future day include a timer that has not reached it yet.
  const isEmpty = useClockValue(MS_PER_MINUTE, (now) =>
    entries.every((entry) => getEntryRange(entry, now).end < day.start),
  );
  return isEmpty && !hasEvents ? <HintCard isLoaded={isLoaded} isDragging={isDragging} /> : null;
}

interface HintCardProps {
  isLoaded: boolean;
  isDragging: SharedValue<boolean>;
}

function HintCard({ isLoaded, isDragging }: HintCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: isDragging.get() ? 0 : 1 }));
  return (
    <Animated.View style={[styles.overlay, visibilityStyle]}>
      {isLoaded ? (
        <View style={styles.card}>
          <Icon name="hand-left-outline" size={28} color="textTertiary" />
          <Typography weight="medium" isCentered maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {t('timeline.empty')}
          </Typography>
          <Typography
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {t('timeline.emptyHint')}
          </Typography>
        </View>
      ) : (
        <LoadingPlaceholder message={t('common.loadingHistory')} />
      )}
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  overlay: {
    position: 'absolute',
    top: '12%',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: GUTTER_WIDTH,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: 280,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.lg,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.md,
  },
}));
