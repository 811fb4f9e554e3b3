import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { EventBlock } from '../../domain/calendars/layoutEvents';
import type { Project } from '../../domain/documents/project';
import type { TimeRange } from '../../domain/time/ranges';
import { joinDetails } from '../../locales/joinDetails';
import { getProjectShades } from '../../theme/projectColors';
import { FONT_FAMILIES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatEntryTimes } from '../Entry/entryText';
import { useBlockStyles } from '../Timeline/blockStyles';
import { GridButton } from '../Timeline/GridButton';
import { MAX_GRID_FONT_SCALE, getItemPosition } from '../Timeline/gridDimensions';
import { describeEvent, getEventTitle } from './eventText';

const OUTLINE_WIDTH = 1;
const MAX_CENTERED_LINE_COUNT = 3;

interface ExternalEventBlockProps extends EventBlock {
  day: TimeRange;
  project: Project | undefined;
  onOpen: (eventId: string) => void;
}

/** An imported event: an outline without a fill, because its time is not tracked. */
export const ExternalEventBlock = memo(function ExternalEventBlock(block: ExternalEventBlockProps) {
  const { event, day, project, lineCount, onOpen } = block;
  const blockStyles = useBlockStyles();
  const { scheme, palette } = useTheme();
  const shades = getProjectShades(project?.color, scheme);
  const textColor = { color: project ? shades.text : palette.textSecondary };
  const details = joinDetails([formatEntryTimes(event), project?.name]);

  return (
    <GridButton
      label={describeEvent(event, project)}
      onAction={() => onOpen(event.id)}
      style={[blockStyles.slot, getItemPosition(block, day)]}
    >
      <View
        style={[
          blockStyles.block,
          lineCount <= MAX_CENTERED_LINE_COUNT && blockStyles.shortBlock,
          lineCount === 1 && blockStyles.singleLineBlock,
          styles.outline,
          { borderColor: shades.solid, backgroundColor: palette.background },
        ]}
      >
        <Text
          numberOfLines={Math.max(lineCount - 1, 1)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[blockStyles.title, styles.title, textColor]}
        >
          {getEventTitle(event)}
        </Text>
        {lineCount > 1 && (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[blockStyles.detail, textColor]}
          >
            {details}
          </Text>
        )}
      </View>
    </GridButton>
  );
});

const styles = StyleSheet.create({
  // iOS draws a dashed border only when all four sides have the same width.
  outline: { borderStyle: 'dashed', borderWidth: OUTLINE_WIDTH, borderLeftWidth: OUTLINE_WIDTH },
  title: { fontFamily: FONT_FAMILIES.medium, lineHeight: 15 },
});
