import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AgendaDay } from '../../domain/agenda/buildAgenda';
import { sumSegments } from '../../domain/entries/segments';
import { addDays } from '../../domain/time/days';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_SECOND } from '../../domain/time/units';
import { useClockValue, useToday } from '../../hooks/useClock';
import { formatDate } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { SelectionIcon } from './SelectionIcon';
import type { EntrySelection } from './useEntrySelection';

interface AgendaDayHeadingProps {
  day: AgendaDay;
  selection: EntrySelection;
}

function formatDayName(isoDate: string, today: string): string {
  if (isoDate === today) return translator.t('agenda.today');
  if (isoDate === addDays(today, -1)) return translator.t('agenda.yesterday');
  const isThisYear = isoDate.slice(0, 4) === today.slice(0, 4);
  return formatDate(isoDate, isThisYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}

export function AgendaDayHeading({ day, selection }: AgendaDayHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries, range } = day;
  const { selectedIds, toggleEntries } = selection;
  const dayName = formatDayName(day.isoDate, useToday());
  const tickMs = entries.some((entry) => entry.end === null) ? MS_PER_SECOND : null;
  const total = useClockValue(tickMs, (now) =>
    formatHoursMinutes(sumSegments(entries, range, now).workMs),
  );
  const breakTotal = useClockValue(tickMs, (now) =>
    formatHoursMinutes(sumSegments(entries, range, now).breakMs),
  );

  const content = (
    <>
      <Typography weight="semibold" style={styles.dayName}>
        {dayName}
      </Typography>
      {entries.some((entry) => entry.is_break) && (
        <Typography variant="caption" color="textSecondary" isTabular>
          {t('agenda.breakTotal', { duration: breakTotal })}
        </Typography>
      )}
      <Typography weight="semibold" isTabular>
        {total}
      </Typography>
    </>
  );

  if (!selectedIds) {
    return (
      <View
        accessible
        role="heading"
        aria-label={t('agenda.dayLabel', { day: dayName, total })}
        style={styles.heading}
      >
        {content}
      </View>
    );
  }
  const isSelected = entries.every((entry) => selectedIds.has(entry.id));
  return (
    <Touchable
      role="checkbox"
      aria-label={t('agenda.selectDay', { day: dayName })}
      aria-checked={isSelected}
      onPress={() => toggleEntries(entries.map((entry) => entry.id))}
      style={styles.heading}
    >
      <SelectionIcon isSelected={isSelected} />
      {content}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: palette.surfaceMuted,
  },
  dayName: { flexGrow: 1 },
}));
