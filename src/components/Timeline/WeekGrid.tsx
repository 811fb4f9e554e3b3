import { getItemFrame, type GridPoint } from '../../domain/drag/geometry';
import { findItemAt, findItemNear } from '../../domain/drag/hitTesting';
import { getDayRange } from '../../domain/time/days';
import { DAYS_PER_WEEK, listWeekDates } from '../../domain/timeline/calendarDates';
import { CLOCK_AXIS, layoutClockBlocks } from '../../domain/timeline/layoutBlocks';
import type { TimelinePage } from '../../domain/timeline/pages';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectOwnEntries } from '../../store/selectors';
import type { TapTarget } from './gestures/useGridTap';
import { useGridViewport } from './gestures/useGridViewport';
import { getColumnMetrics } from './gridDimensions';
import { TimelineGrid } from './TimelineGrid';
import { WeekColumn } from './WeekColumn';
import { useLineDurationMs } from './zoomPreference';

interface WeekGridProps {
  page: TimelinePage;
  onOpenDay: (date: string) => void;
  onSwipe: (dayCount: number) => void;
}

function listDayColumns(firstDate: string) {
  return listWeekDates(firstDate).map((date, columnIndex) => ({
    date,
    columnIndex,
    columnCount: DAYS_PER_WEEK,
    displayStart: CLOCK_AXIS.start,
    displayEnd: CLOCK_AXIS.end,
  }));
}

/** Seven days side by side. A tap opens an entry, or the day around it. */
export function WeekGrid({ page, onOpenDay, onSwipe }: WeekGridProps) {
  const navigation = useRootNavigation();
  const store = useAppStoreApi();
  const viewport = useGridViewport();
  const lineDurationMs = useLineDurationMs();

  function openEditor(entryId: string) {
    navigation.navigate('EntryEditor', { entryId });
  }

  function findTapTarget(point: GridPoint): TapTarget | null {
    const { pixelsPerHour, width } = viewport;
    const weekMetrics = getColumnMetrics(CLOCK_AXIS.start, pixelsPerHour.get(), width.get());
    const column = findItemAt(listDayColumns(page.firstDate), point, weekMetrics);
    if (!column) return null;

    const columnFrame = getItemFrame(column, weekMetrics);
    const metrics = { ...weekMetrics, left: columnFrame.left, width: columnFrame.width };
    const day = getDayRange(column.date);
    const entries = selectOwnEntries(store.getState(), day);
    const blocks = layoutClockBlocks(entries, day, { now: Date.now(), lineDurationMs });
    const block = findItemAt(blocks, point, metrics) ?? findItemNear(blocks, point, metrics);
    return block
      ? { frame: getItemFrame(block, metrics), onPress: () => openEditor(block.id) }
      : { frame: columnFrame, onPress: () => onOpenDay(column.date) };
  }

  return (
    <TimelineGrid
      viewport={viewport}
      page={page}
      findTapTarget={findTapTarget}
      onSwipe={onSwipe}
      renderPage={(week) =>
        listWeekDates(week.firstDate).map((date) => (
          <WeekColumn key={date} date={date} onOpenEntry={openEditor} />
        ))
      }
    />
  );
}
