import { memo, useEffect } from 'react';

import type { TimeRange } from '../../domain/time/ranges';
import { listGaps } from '../../domain/timeline/gaps';
import { layoutDayBlocks } from '../../domain/timeline/layoutBlocks';
import { useTheme } from '../../theme/useTheme';
import { getBlockAppearance } from './blockText';
import { EntryBlock, type EntryBlockProps } from './EntryBlock';
import { GapLabel } from './GapLabel';
import type { DragValues } from './gestures/dragTypes';
import { NowLine } from './NowLine';
import { RunningBlock } from './RunningBlock';
import { SelectionFrame } from './SelectionFrame';
import { useDayBlocks } from './useDayBlocks';

interface DayColumnProps {
  date: string;
  /** False for a neighbouring day, which only a swipe reveals. */
  isCurrent: boolean;
  selectedId: string | null;
  dragValues: DragValues;
  onBlockAction: EntryBlockProps['onAction'];
  onFillGap: (range: TimeRange) => void;
}

/** One day's blocks and gaps. It alone subscribes to the entries, so an edit renders little else. */
export const DayColumn = memo(function DayColumn({
  date,
  isCurrent,
  selectedId,
  dragValues,
  onBlockAction,
  onFillGap,
}: DayColumnProps) {
  const { scheme } = useTheme();
  const { day, blocks, projects, lineDurationMs } = useDayBlocks(date, layoutDayBlocks);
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
      {listGaps(blocks, lineDurationMs).map((gap) => (
        <GapLabel key={gap.end} {...gap} day={day} onFill={onFillGap} />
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
            onAction={onBlockAction}
          />
        );
      })}
      <NowLine day={day} />
      {selectedBlock && <SelectionFrame block={selectedBlock} day={day} dragValues={dragValues} />}
    </>
  );
});
