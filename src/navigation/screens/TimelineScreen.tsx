import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ReauthBanner } from '../../components/Calendars/ReauthBanner';
import { DayGrid } from '../../components/Timeline/DayGrid';
import { FLOATING_BUTTON_GAP } from '../../components/Timeline/gridDimensions';
import { BlockToolbar } from '../../components/Timeline/BlockToolbar';
import { TimelineHeader } from '../../components/Timeline/TimelineHeader';
import { WeekGrid } from '../../components/Timeline/WeekGrid';
import { WeekSelector } from '../../components/Timeline/WeekSelector';
import { RunningTimerBar } from '../../components/Timer/RunningTimerBar';
import { TimerButton } from '../../components/Timer/TimerButton';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { MicrophoneButton } from '../../components/Voice/MicrophoneButton';
import { addDays, getWeekStartDate } from '../../domain/time/days';
import { DAYS_PER_WEEK } from '../../domain/timeline/calendarDates';
import { getTimelinePage } from '../../domain/timeline/pages';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { selectOwnEntries } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import type { MainTabRoutes } from '../../types/mainTabRoutes';

/** The parameter can come from a link, so it may be anything. */
const dateParamSchema = z.iso.date().optional();

export function TimelineScreen({
  route,
  navigation,
}: BottomTabScreenProps<MainTabRoutes, 'Timeline'>) {
  const styles = useStyles();
  const today = useToday();
  const date = dateParamSchema.safeParse(route.params?.date).data ?? today;
  const isWeek = route.params?.view === 'week';
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const weekStartDate = getWeekStartDate(date, weekStart);
  const page = useMemo(
    () => (isWeek ? getTimelinePage(weekStartDate, DAYS_PER_WEEK) : getTimelinePage(date, 1)),
    [isWeek, weekStartDate, date],
  );

  const [selectedId, setSelectedId] = useState<string | null>(null);
  // The selection ends by itself when its entry is deleted or leaves the day.
  const selectedEntry = useAppStore((state) =>
    selectedId === null || isWeek
      ? undefined
      : selectOwnEntries(state, page.range).find((entry) => entry.id === selectedId),
  );

  function openDate(newDate: string, view = route.params?.view) {
    setSelectedId(null);
    // Without a date the screen follows today, also across midnight.
    navigation.setParams({ date: newDate === today ? undefined : newDate, view });
  }

  const openDay = (newDate: string) => openDate(newDate, 'day');
  const handleSwipe = (dayCount: number) => openDate(addDays(date, dayCount));

  return (
    <ScreenLayout>
      <View style={styles.header}>
        <TimelineHeader
          date={date}
          page={page}
          onDateChange={openDate}
          onToggleView={() => openDate(date, isWeek ? 'day' : 'week')}
          onEndSelection={selectedEntry && (() => setSelectedId(null))}
        />
        {selectedEntry ? (
          <BlockToolbar entry={selectedEntry} date={date} onSelect={setSelectedId} />
        ) : (
          <WeekSelector
            firstDate={weekStartDate}
            selectedDate={isWeek ? null : date}
            onSelect={openDay}
            onSwipe={handleSwipe}
          />
        )}
        <RunningTimerBar />
        <ReauthBanner />
      </View>
      {isWeek ? (
        <WeekGrid page={page} onOpenDay={openDay} onSwipe={handleSwipe} />
      ) : (
        <DayGrid
          page={page}
          selectedId={selectedEntry?.id ?? null}
          onSelect={setSelectedId}
          onSwipe={handleSwipe}
        />
      )}
      <View testID="floating-buttons" style={styles.floatingButtons}>
        <MicrophoneButton />
        <TimerButton />
      </View>
    </ScreenLayout>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: palette.border },
  floatingButtons: {
    position: 'absolute',
    right: SPACING.xl,
    bottom: SPACING.xl,
    alignItems: 'flex-end',
    gap: FLOATING_BUTTON_GAP,
    pointerEvents: 'box-none',
  },
}));
