import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text, View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import type { TimeRange } from '../../domain/time/ranges';
import type { Block } from '../../domain/timeline/layoutBlocks';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from '../UI/Icon';
import { listBlockActions } from './blockActions';
import { useBlockStyles } from './blockStyles';
import { describeBlock, getBlockAppearance } from './blockText';
import { GridButton } from './GridButton';
import { MAX_GRID_FONT_SCALE, getItemPosition } from './gridDimensions';

const FLAG_ICON_SIZE = 12;
const NO_BREAK_SPACE = '\u00a0';
const MAX_CENTERED_LINE_COUNT = 3;
const MAX_TITLE_LINE_COUNT = 4;

export interface EntryBlockProps extends Block {
  day: TimeRange;
  project: Project | undefined;
  onAction: (entry: TimeEntry, actionName: string) => void;
}

/** The props are flat, so that a new layout renders only the blocks that it changed. */
export const EntryBlock = memo(function EntryBlock(block: EntryBlockProps) {
  const { entry, day, project, lineCount, hasGrips, hasStartEdge, hasEndEdge, onAction } = block;
  const styles = useBlockStyles();
  const { scheme, palette } = useTheme();
  const { title, shades } = getBlockAppearance(entry, project, scheme);
  const { category, times, label } = describeBlock(block, project);
  const details = (title === category ? [times] : [category, times]).slice(0, lineCount - 1);
  const titleLineCount = Math.min(lineCount - details.length, MAX_TITLE_LINE_COUNT);
  const textColor = { color: shades.text };
  const gripColor = { backgroundColor: shades.solid };

  return (
    <GridButton
      label={label}
      actions={listBlockActions(block)}
      onAction={(actionName) => onAction(entry, actionName)}
      style={[styles.slot, getItemPosition(block, day)]}
    >
      <View
        style={[
          styles.block,
          lineCount <= MAX_CENTERED_LINE_COUNT && styles.shortBlock,
          lineCount === 1 && styles.singleLineBlock,
          !hasStartEdge && styles.openStart,
          !hasEndEdge && styles.openEnd,
          { backgroundColor: shades.tint, borderLeftColor: shades.solid },
        ]}
      >
        <Text
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[styles.title, textColor]}
        >
          {block.isOverlapping && <FlagIcon name="warning" color={palette.warningText} />}
          {entry.sync_error !== null && (
            <FlagIcon name="cloud-offline" color={palette.dangerText} />
          )}
          {block.isRunning && <FlagIcon name="stopwatch" color={shades.text} />}
          {entry.is_break && <FlagIcon name="cafe" color={shades.text} />}
          {title}
        </Text>
        {details.map((detail, lineIndex) => (
          <Text
            key={lineIndex}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.detail, textColor]}
          >
            {detail}
          </Text>
        ))}
        {hasGrips && hasStartEdge && <View style={[styles.grip, styles.startGrip, gripColor]} />}
        {hasGrips && hasEndEdge && <View style={[styles.grip, styles.endGrip, gripColor]} />}
      </View>
    </GridButton>
  );
});

/** A glyph inside the title's text, which needs no native view of its own. */
function FlagIcon({ name, color }: { name: IconName; color: string }) {
  return (
    <>
      <Ionicons name={name} size={FLAG_ICON_SIZE} color={color} />
      {NO_BREAK_SPACE}
    </>
  );
}
