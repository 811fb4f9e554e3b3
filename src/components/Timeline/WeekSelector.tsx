import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getPageStep } from '../../domain/drag/viewportMotion';
import { getDayRange } from '../../domain/time/days';
import { DAYS_PER_WEEK, listWeekDates } from '../../domain/timeline/calendarDates';
import { useToday } from '../../hooks/useClock';
import { formatDate } from '../../locales/dateFormats';
import { SPACING } from '../../theme/tokens';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { DateBadge } from './DateBadge';
import { SWIPE_DISTANCE } from './gestures/gesturePriority';
import {
  GRID_RIGHT_INSET,
  GUTTER_WIDTH,
  MAX_COMPACT_FONT_SCALE,
  WEEK_SELECTOR_HEIGHT,
} from './gridDimensions';
import { ZERO_TOTAL, useRangeTotals } from './useRangeTotals';

interface WeekSelectorProps {
  firstDate: string;
  /** Null in the week view, where the days head the grid's columns. */
  selectedDate: string | null;
  onSelect: (date: string) => void;
  /** Called with 7 for the next week, and -7 for the previous one. */
  onSwipe: (dayCount: number) => void;
}

/** The days of a week, each with its total. */
export function WeekSelector({ firstDate, selectedDate, onSelect, onSwipe }: WeekSelectorProps) {
  const today = useToday();
  const { width } = useWindowDimensions();
  const swipe = Gesture.Pan()
    .withTestId('week-strip-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const step = getPageStep(translationX, velocityX, width);
      if (isReleased && step !== 0) onSwipe(step * DAYS_PER_WEEK);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={[styles.strip, selectedDate === null && styles.columnHeads]}>
        {listWeekDates(firstDate).map((date) => (
          <WeekdayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface WeekdayButtonProps {
  date: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function WeekdayButton({ date, isSelected, isToday, onPress }: WeekdayButtonProps) {
  const { t } = useTranslation();
  const { workTotal } = useRangeTotals(useMemo(() => getDayRange(date), [date]));
  const dateLabel = formatDate(date, 'weekdayDayMonth');
  const hasTime = workTotal !== null && workTotal !== ZERO_TOTAL;
  return (
    <Touchable
      aria-label={
        workTotal ? t('timeline.dayWithTotal', { date: dateLabel, duration: workTotal }) : dateLabel
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <Typography
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Typography>
      <DateBadge date={date} isSelected={isSelected} isToday={isToday} />
      <Typography
        variant="label"
        color={isSelected && hasTime ? 'text' : 'textTertiary'}
        isTabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {hasTime ? workTotal : '–'}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { height: WEEK_SELECTOR_HEIGHT, flexDirection: 'row', paddingHorizontal: SPACING.xs },
  columnHeads: { paddingLeft: GUTTER_WIDTH, paddingRight: GRID_RIGHT_INSET },
  day: { flex: 1, alignItems: 'center', gap: 1 },
});
