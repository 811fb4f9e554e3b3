import { memo, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { layoutEvents } from '../../domain/calendars/layoutEvents';
import { getDayRange } from '../../domain/time/days';
import type { TimeRange } from '../../domain/time/ranges';
import { listGaps } from '../../domain/timeline/gaps';
import { layoutDayBlocks } from '../../domain/timeline/layoutBlocks';
import { useTheme } from '../../theme/useTheme';
import { ExternalEventBlock } from '../Calendars/ExternalEventBlock';
import { useUntrackedEvents } from '../Calendars/useUntrackedEvents';
import { getBlockAppearance } from './blockText';
import { EntryBlock, type EntryBlockProps } from './EntryBlock';
import { GapLabel } from './GapLabel';
import type { DragValues } from './gestures/dragTypes';
import type { GridViewport } from './gestures/useGridViewport';
import { getWidthInCharacters } from './gridDimensions';
import { NowLine } from './NowLine';
import { RunningBlock } from './RunningBlock';
import { SelectionFrame } from './SelectionFrame';
import { useDayBlocks } from './useDayBlocks';

interface DayColumnProps {
  date: string;
  /** False for a neighbouring day, which only a swipe reveals. */
  isCurrent: boolean;
  selectedId: string | null;
  gridWidth: number;
  viewport: GridViewport;
  dragValues: DragValues;
  onBlockAction: EntryBlockProps['onAction'];
  onFillGap: (range: TimeRange) => void;
  onOpenEvent: (eventId: string) => void;
}

/** One day's blocks and gaps. It alone subscribes to the entries, so an edit renders little else. */
export const DayColumn = memo(function DayColumn({
  date,
  isCurrent,
  selectedId,
  gridWidth,
  viewport,
  dragValues,
  onBlockAction,
  onFillGap,
  onOpenEvent,
}: DayColumnProps) {
  const { scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const events = useUntrackedEvents(getDayRange(date));
  const {
    day,
    blocks: entryBlocks,
    projects,
    lineDurationMs,
  } = useDayBlocks(date, layoutDayBlocks, events);
  const { blocks, eventBlocks } = useMemo(
    () => layoutEvents(entryBlocks, events, day, lineDurationMs),
    [entryBlocks, events, day, lineDurationMs],
  );
  const selectedBlock = isCurrent && blocks.find((block) => block.id === selectedId);

  useEffect(() => {
    if (!isCurrent) return;
    const sceneBlocks = blocks.map(({ entry, ...block }) => ({
      ...block,
      ...getBlockAppearance(entry, projects.get(entry.project_id ?? ''), scheme),
    }));
    dragValues.scene.set({ day, blocks: sceneBlocks, selectedId });
  }, [isCurrent, dragValues, day, blocks, projects, scheme, selectedId]);

  return (
    <>
      {listGaps(blocks, lineDurationMs, eventBlocks).map((gap) => (
        <GapLabel key={gap.end} {...gap} day={day} onFill={onFillGap} />
      ))}
      {eventBlocks.map((block) => (
        <ExternalEventBlock
          key={block.id}
          {...block}
          day={day}
          project={projects.get(block.event.project_id ?? '')}
          onOpen={onOpenEvent}
        />
      ))}
      {blocks.map((block) => {
        const BlockView = block.isRunning ? RunningBlock : EntryBlock;
        const project = projects.get(block.entry.project_id ?? '');
        return (
          <BlockView
            key={block.id}
            {...block}
            day={day}
            project={project}
            widthInCharacters={getWidthInCharacters(block.columnCount, gridWidth, fontScale)}
            viewport={viewport}
            onAction={onBlockAction}
          />
        );
      })}
      <NowLine day={day} />
      {selectedBlock && <SelectionFrame block={selectedBlock} day={day} dragValues={dragValues} />}
    </>
  );
});
