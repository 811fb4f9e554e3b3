import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, getDayRange } from '../../domain/time/days';
import { suggestEntryRange } from '../../domain/timeline/entryActions';
import type { TimelinePage } from '../../domain/timeline/pages';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePrompt } from '../../hooks/usePrompt';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { selectOwnEntries } from '../../store/selectors';
import { MAIN_ACTION_SIZE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { ConnectionTag } from '../Sync/ConnectionTag';
import { Icon } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { HeaderPill } from './HeaderPill';
import { PageTotal } from './PageTotal';
import { RewriteDayButton } from './RewriteDayButton';

interface TimelineHeaderProps {
  date: string;
  /** The day `date`, or the week around it. */
  page: TimelinePage;
  onDateChange: (date: string) => void;
  onToggleView: () => void;
  /** Given while a block is selected. */
  onEndSelection?: () => void;
}

function formatTitle({ firstDate, dayCount }: TimelinePage, date: string, today: string): string {
  const year = date.slice(0, 4);
  if (dayCount > 1) return `${formatDate(date, 'month')} ${year}`;
  return formatDate(firstDate, today.startsWith(year) ? 'weekdayDayMonth' : 'dayMonthYear');
}

export function TimelineHeader({
  date,
  page,
  onDateChange,
  onToggleView,
  onEndSelection,
}: TimelineHeaderProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const store = useAppStoreApi();
  const openPrompt = usePrompt();
  const today = useToday();
  const isWeek = page.dayCount > 1;
  const showsToday = today >= page.firstDate && today < addDays(page.firstDate, page.dayCount);
  const title = formatTitle(page, date, today);

  async function handlePickDate() {
    const reply = await openPrompt('MonthPicker', { selectedDate: date });
    if (reply) onDateChange(reply.date);
  }

  function handleAddEntry() {
    const day = getDayRange(date);
    const entries = selectOwnEntries(store.getState(), day);
    navigation.navigate('EntryEditor', suggestEntryRange(entries, day, Date.now()));
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t('timeline.chooseDate', { date: title })}
          onPress={handlePickDate}
          style={styles.dateButton}
        >
          <Typography
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
            style={styles.title}
          >
            {title}
          </Typography>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <IconButton
          icon={isWeek ? 'today-outline' : 'calendar-outline'}
          label={t(isWeek ? 'timeline.showDay' : 'timeline.showWeek')}
          onPress={onToggleView}
        />
        <IconButton icon="add" label={t('timeline.addEntry')} onPress={handleAddEntry} />
      </View>
      <View style={styles.summaryRow}>
        <View style={styles.status}>
          <PageTotal page={page} />
          <ConnectionTag />
        </View>
        {onEndSelection ? (
          <HeaderPill text={t('common.done')} onPress={onEndSelection} />
        ) : (
          <>
            {!showsToday && (
              <HeaderPill text={t('timeline.today')} onPress={() => onDateChange(today)} />
            )}
            {!isWeek && <RewriteDayButton day={page.range} />}
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  titleRow: { minHeight: MAIN_ACTION_SIZE, flexDirection: 'row', alignItems: 'center' },
  dateButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  summaryRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: (MIN_TOUCH_SIZE - MAIN_ACTION_SIZE) / 2,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
