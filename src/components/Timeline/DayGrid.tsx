import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, useWindowDimensions } from 'react-native';

import { listUntrackedEvents } from '../../domain/calendars/eventChanges';
import { layoutEvents, type EventBlock } from '../../domain/calendars/layoutEvents';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { getItemFrame, type GridPoint } from '../../domain/drag/geometry';
import { findItemAt, findItemNear } from '../../domain/drag/hitTesting';
import { getSteppedRange } from '../../domain/timeline/entryActions';
import { listGaps, type Gap } from '../../domain/timeline/gaps';
import { layoutDayBlocks, type Block } from '../../domain/timeline/layoutBlocks';
import type { TimelinePage } from '../../domain/timeline/pages';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { translator } from '../../locales/translator';
import { selectOwnEntries } from '../../store/selectors';
import { CalendarRefreshControl } from '../Calendars/CalendarRefreshControl';
import { BLOCK_ADJUSTMENTS, SELECT_ACTION } from './blockActions';
import { DayColumn } from './DayColumn';
import { DeferredMount } from './DeferredMount';
import { DragLabel } from './DragLabel';
import { DragPreview } from './DragPreview';
import { EmptyDayHint } from './EmptyDayHint';
import type { DragResult } from './gestures/dragTypes';
import { useDragGestures } from './gestures/useDragGestures';
import type { TapTarget } from './gestures/useGridTap';
import { useGridViewport } from './gestures/useGridViewport';
import { useStableCallback } from './gestures/useStableCallback';
import { getColumnMetrics } from './gridDimensions';
import { TimelineGrid } from './TimelineGrid';
import { useTimelineEdits } from './useTimelineEdits';
import { useLineDurationMs } from './zoomPreference';

interface DayGridProps {
  page: TimelinePage;
  selectedId: string | null;
  onSelect: (entryId: string | null) => void;
  onSwipe: (dayCount: number) => void;
}

/** The editable timeline of one day. */
export function DayGrid({ page, selectedId, onSelect, onSwipe }: DayGridProps) {
  const navigation = useRootNavigation();
  const store = useAppStoreApi();
  const viewport = useGridViewport();
  // On a phone the measurement equals the window's width, so it causes no second render.
  const [gridWidth, setGridWidth] = useState(Math.round(useWindowDimensions().width));
  const lineDurationMs = useLineDurationMs();
  const { createEntry, fillGap, changeTimes } = useTimelineEdits();
  const day = page.range;

  function openEditor(entryId: string) {
    onSelect(null);
    navigation.navigate('EntryEditor', { entryId });
  }

  function openEvent(eventId: string) {
    onSelect(null);
    navigation.navigate('ExternalEvent', { eventId });
  }

  function openItem(item: Block | EventBlock | Gap) {
    if ('entry' in item) openEditor(item.id);
    else if ('event' in item) openEvent(item.id);
    else void fillGap(item);
  }

  function handleRelease({ mode, entryId, range, hasMoved, isLongPress }: DragResult) {
    if (mode === 'create' || entryId === null) {
      onSelect(null);
      void createEntry(range);
      return;
    }
    if (isLongPress || selectedId !== null) onSelect(entryId);
    if (hasMoved) void changeTimes(entryId, mode, range);
  }

  function findTapTarget(point: GridPoint): TapTarget {
    const metrics = getColumnMetrics(day.start, viewport.pixelsPerHour.get(), viewport.width.get());
    const state = store.getState();
    const { blocks, eventBlocks } = layoutEvents(
      layoutDayBlocks(selectOwnEntries(state, day), day, { now: Date.now(), lineDurationMs }),
      listUntrackedEvents(state.tables, day),
      day,
      lineDurationMs,
    );
    // While a block is selected, a tap on a gap only ends the selection.
    const gaps = selectedId === null ? listGaps(blocks, lineDurationMs, eventBlocks) : [];
    const allBlocks = [...blocks, ...eventBlocks];
    const item =
      findItemAt(allBlocks, point, metrics) ??
      findItemNear([...allBlocks, ...gaps], point, metrics);
    if (!item) return { frame: null, onPress: () => onSelect(null) };
    return { frame: getItemFrame(item, metrics), onPress: () => openItem(item) };
  }

  const handleBlockAction = useStableCallback((entry: TimeEntry, actionName: string) => {
    const adjustment = BLOCK_ADJUSTMENTS.find(({ name }) => name === actionName);
    if (adjustment) {
      const range = getSteppedRange(entry, adjustment, day, Date.now());
      void changeTimes(entry.id, adjustment.mode, range);
    } else if (actionName === SELECT_ACTION.name) {
      onSelect(entry.id);
      AccessibilityInfo.announceForAccessibility(translator.t('timeline.actions.shown'));
    } else {
      openEditor(entry.id);
    }
  });
  const handleFillGap = useStableCallback(fillGap);
  const handleOpenEvent = useStableCallback(openEvent);
  const { dragValues, dragGestures } = useDragGestures(viewport, handleRelease);

  return (
    <View
      onLayout={(event) => setGridWidth(Math.round(event.nativeEvent.layout.width))}
      style={styles.container}
    >
      <TimelineGrid
        viewport={viewport}
        page={page}
        dragGestures={dragGestures}
        refreshControl={<CalendarRefreshControl />}
        findTapTarget={findTapTarget}
        onSwipe={onSwipe}
        renderPage={({ firstDate }, isCurrent) => (
          <DayColumn
            date={firstDate}
            isCurrent={isCurrent}
            selectedId={selectedId}
            gridWidth={gridWidth}
            viewport={viewport}
            dragValues={dragValues}
            onBlockAction={handleBlockAction}
            onFillGap={handleFillGap}
            onOpenEvent={handleOpenEvent}
          />
        )}
      >
        <DeferredMount>
          <DragPreview dragValues={dragValues} />
        </DeferredMount>
      </TimelineGrid>
      <EmptyDayHint day={day} isDragging={viewport.isDragging} />
      <DeferredMount>
        <DragLabel dragValues={dragValues} />
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
