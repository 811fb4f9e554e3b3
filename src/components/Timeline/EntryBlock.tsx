import { memo } from 'react';
import { View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import type { TimeRange } from '../../domain/time/ranges';
import { getTextLineCount, type BlockSize } from '../../domain/timeline/blockLines';
import type { Block } from '../../domain/timeline/layoutBlocks';
import { useTheme } from '../../theme/useTheme';
import { listBlockActions } from './blockActions';
import { BlockLabel } from './BlockLabel';
import { useBlockStyles } from './blockStyles';
import { describeBlock, getBlockAppearance } from './blockText';
import type { GridViewport } from './gestures/useGridViewport';
import { GridButton } from './GridButton';
import { getItemPosition } from './gridDimensions';
import { StickyLabel } from './StickyLabel';

const MAX_CENTERED_LINE_COUNT = 3;
const MIN_PADDED_WIDTH_IN_CHARACTERS = 6;

export interface EntryBlockProps extends Block, BlockSize {
  day: TimeRange;
  project: Project | undefined;
  viewport: GridViewport;
  onAction: (entry: TimeEntry, actionName: string) => void;
}

/** The props are flat, so that a new layout renders only the blocks that it changed. */
export const EntryBlock = memo(function EntryBlock(block: EntryBlockProps) {
  const { entry, day, project, hasGrips, hasStartEdge, hasEndEdge, onAction } = block;
  const styles = useBlockStyles();
  const { title, shades } = getBlockAppearance(entry, project, useTheme().scheme);
  const { category, times, duration, label } = describeBlock(block, project);
  const lineCount = getTextLineCount(block.heightInLines);
  const isCentered = lineCount <= MAX_CENTERED_LINE_COUNT;
  const gripColor = { backgroundColor: shades.solid };
  const text = (
    <BlockLabel block={block} texts={{ title, category, times, duration }} color={shades.text} />
  );

  return (
    <GridButton
      label={label}
      actions={listBlockActions(block)}
      onAction={(actionName) => onAction(entry, actionName)}
      style={[
        styles.block,
        styles.positionedBlock,
        isCentered && styles.shortBlock,
        lineCount === 1 && [styles.singleLineBlock, styles.rowBlock],
        block.widthInCharacters < MIN_PADDED_WIDTH_IN_CHARACTERS && styles.narrowBlock,
        block.isRunning && styles.runningBlock,
        !hasStartEdge && styles.openStart,
        !hasEndEdge && styles.openEnd,
        getItemPosition(block, day),
        { backgroundColor: shades.tint, borderLeftColor: shades.solid },
      ]}
    >
      {isCentered ? (
        text
      ) : (
        <StickyLabel item={block} day={day} viewport={block.viewport}>
          {text}
        </StickyLabel>
      )}
      {hasGrips && hasStartEdge && <View style={[styles.grip, styles.startGrip, gripColor]} />}
      {hasGrips && hasEndEdge && <View style={[styles.grip, styles.endGrip, gripColor]} />}
    </GridButton>
  );
});
