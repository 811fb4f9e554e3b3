import { AccessibilityInfo, StyleSheet, View } from 'react-native';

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
import { BLOCK_ADJUSTMENTS, SELECT_ACTION } from './blockActions';
import { DayColumn } from './DayColumn';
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
  const lineDurationMs = useLineDurationMs();
  const { createEntry, fillGap, changeTimes } = useTimelineEdits();
  const day = page.range;

  function openEditor(entryId: string) {
    onSelect(null);
    navigation.navigate('EntryEditor', { entryId });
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
    const entries = selectOwnEntries(store.getState(), day);
    const blocks = layoutDayBlocks(entries, day, { now: Date.now(), lineDurationMs });
    // While a block is selected, a tap on a gap only ends the selection.
    const gaps = selectedId === null ? listGaps(blocks, lineDurationMs) : [];
    const item =
      findItemAt(blocks, point, metrics) ??
      findItemNear<Block | Gap>([...blocks, ...gaps], point, metrics);
    if (!item) return { frame: null, onPress: () => onSelect(null) };
    const block = blocks.find((candidate) => candidate === item);
    return {
      frame: getItemFrame(item, metrics),
      onPress: () => (block ? openEditor(block.id) : void fillGap(item)),
    };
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
  const { dragValues, dragGestures } = useDragGestures(viewport, handleRelease);

  return (
    <View style={styles.container}>
      <TimelineGrid
        viewport={viewport}
        page={page}
        dragGestures={dragGestures}
        findTapTarget={findTapTarget}
        onSwipe={onSwipe}
        renderPage={({ firstDate }, isCurrent) => (
          <DayColumn
            date={firstDate}
            isCurrent={isCurrent}
            selectedId={selectedId}
            dragValues={dragValues}
            onBlockAction={handleBlockAction}
            onFillGap={handleFillGap}
          />
        )}
      >
        <DragPreview dragValues={dragValues} />
      </TimelineGrid>
      <EmptyDayHint day={day} isDragging={viewport.isDragging} />
      <DragLabel dragValues={dragValues} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
