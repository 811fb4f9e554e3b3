import { Text, View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import type { TimeRange } from '../../domain/time/ranges';
import { CLOCK_AXIS, layoutClockBlocks, type Block } from '../../domain/timeline/layoutBlocks';
import { formatDate } from '../../locales/dateFormats';
import { FONT_FAMILIES, SPACING } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../UI/Icon';
import { describeBlock, getBlockAppearance } from './blockText';
import { GridButton } from './GridButton';
import { MAX_COMPACT_FONT_SCALE, getItemPosition } from './gridDimensions';
import { useRunningEnd } from './useRunningEnd';
import { useLineDurationMs } from './zoomPreference';

interface WeekBlockProps {
  block: Block;
  day: TimeRange;
  project: Project | undefined;
  onOpen: (entryId: string) => void;
}

/** A column is too narrow for a description, so the block shows its project and duration. */
export function WeekBlock({ block, day, project, onOpen }: WeekBlockProps) {
  const styles = useStyles();
  const { shades } = getBlockAppearance(block.entry, project, useTheme().scheme);
  const { category, duration, label } = describeBlock(block, project);
  const lines =
    block.columnCount === 1 ? [category, duration].slice(0, Math.floor(block.heightInLines)) : [];
  return (
    <GridButton
      label={`${formatDate(day.start, 'weekdayLong')}, ${label}`}
      onAction={() => onOpen(block.id)}
      style={[styles.slot, getItemPosition(block, CLOCK_AXIS)]}
    >
      <View style={[styles.block, { backgroundColor: shades.tint, borderLeftColor: shades.solid }]}>
        {block.isOverlapping && <Icon name="warning" size={11} color="warningText" />}
        {lines.map((line, lineIndex) => (
          <Text
            key={lineIndex}
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.line, lineIndex === 0 && styles.firstLine, { color: shades.text }]}
          >
            {line}
          </Text>
        ))}
      </View>
    </GridButton>
  );
}

export function RunningWeekBlock({ block, ...otherProps }: WeekBlockProps) {
  const options = { now: useRunningEnd(block.start), lineDurationMs: useLineDurationMs() };
  const [currentBlock = block] = layoutClockBlocks([block.entry], otherProps.day, options);
  const { end, displayEnd, heightInLines } = currentBlock;
  return <WeekBlock {...otherProps} block={{ ...block, end, displayEnd, heightInLines }} />;
}

const useStyles = defineStyles(() => ({
  slot: { position: 'absolute', paddingRight: 1, paddingBottom: 1, overflow: 'hidden' },
  block: {
    flex: 1,
    paddingLeft: SPACING.xxs,
    paddingTop: SPACING.xxs,
    borderLeftWidth: 2,
    borderRadius: SPACING.xs,
  },
  line: { fontSize: 10, lineHeight: 13, fontFamily: FONT_FAMILIES.regular, letterSpacing: -0.2 },
  firstLine: { fontFamily: FONT_FAMILIES.semibold },
}));
