import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDateRange } from '../../domain/time/days';
import {
  getMonthStartDate,
  listMonthWeeks,
  getTrackedDates,
} from '../../domain/timeline/calendarDates';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useOwnEntries } from '../../hooks/useOwnEntries';
import { formatDate } from '../../locales/dateFormats';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { DateBadge } from './DateBadge';
import { MAX_COMPACT_FONT_SCALE } from './gridDimensions';

/** Holds the dot directly under its number, so that it cannot be read as part of the next row. */
const BADGE_DIAMETER = 40;

interface MonthGridProps {
  /** The first date of the month. */
  month: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The days of a month, with a dot under each that has tracked time. */
export function MonthGrid({ month, selectedDate, onSelect }: MonthGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const weeks = listMonthWeeks(month, weekStart);
  const dates = weeks.flat();
  const { entries } = useOwnEntries(getDateRange(dates[0] ?? month, dates.at(-1) ?? month));
  const trackedDates = getTrackedDates(entries, today);

  function renderDate(date: string) {
    const dateLabel = formatDate(date, 'weekdayDayMonthYear');
    const isSelected = date === selectedDate;
    const isTracked = trackedDates.has(date);
    return (
      <Touchable
        key={date}
        aria-label={
          isTracked ? t('timeline.monthPicker.trackedDay', { date: dateLabel }) : dateLabel
        }
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <DateBadge
          date={date}
          isSelected={isSelected}
          isToday={date === today}
          color={getMonthStartDate(date) === month ? 'text' : 'textTertiary'}
          diameter={BADGE_DIAMETER}
        >
          {isTracked && (
            <View testID="tracked-dot" style={[styles.dot, isSelected && styles.selectedDot]} />
          )}
        </DateBadge>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Typography
            key={date}
            variant="label"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </Typography>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDate)}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  // Wider than the sheet's padding allows, so that seven 44 dp targets fit at 320 dp.
  grid: { marginHorizontal: -18 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, marginBottom: SPACING.sm },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: palette.success,
  },
  selectedDot: { backgroundColor: palette.onPrimary },
}));
