import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';

import { fitBlockLines, type BlockSize, type BlockTexts } from '../../domain/timeline/blockLines';
import type { Block } from '../../domain/timeline/layoutBlocks';
import { defineStyles } from '../../theme/useTheme';
import type { IconName } from '../UI/Icon';
import { useBlockStyles } from './blockStyles';
import { MAX_GRID_FONT_SCALE } from './gridDimensions';

interface BlockLabelProps {
  block: Block & BlockSize;
  texts: BlockTexts;
  color: string;
}

/** A glyph inside the title's text needs no native view, and no icon component with its state. */
function getGlyph(name: IconName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}

/** The flags, the title and as many details as fit in an entry's block. */
export function BlockLabel({ block, texts, color }: BlockLabelProps) {
  const { entry, isOverlapping, isRunning } = block;
  const styles = useStyles();
  const blockStyles = useBlockStyles();
  const { titleLineCount, details } = fitBlockLines(texts, block);
  const isUnsynced = entry.sync_error !== null;
  const hasFlag = isOverlapping || isUnsynced || isRunning || entry.is_break;
  const textColor = { color };

  return (
    <>
      <Text
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[blockStyles.title, styles.title, textColor]}
      >
        {isOverlapping && <Text style={[styles.flag, styles.warning]}>{getGlyph('warning')}</Text>}
        {isUnsynced && (
          <Text style={[styles.flag, styles.danger]}>{getGlyph('cloud-offline')}</Text>
        )}
        {isRunning && <Text style={styles.flag}>{getGlyph('stopwatch')}</Text>}
        {entry.is_break && <Text style={styles.flag}>{getGlyph('cafe')}</Text>}
        {hasFlag ? ` ${texts.title}` : texts.title}
      </Text>
      {details.map((detail, lineIndex) => (
        <Text
          key={lineIndex}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[blockStyles.detail, styles.detail, textColor]}
        >
          {detail}
        </Text>
      ))}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  title: { flexShrink: 1 },
  detail: { flexShrink: 0 },
  flag: { fontFamily: Ionicons.getFontFamily(), fontSize: 12, letterSpacing: 1 },
  warning: { color: palette.warningText },
  danger: { color: palette.dangerText },
}));
