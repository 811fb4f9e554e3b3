import { memo } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getItemFrame } from '../../domain/drag/geometry';
import { getProjectShades } from '../../theme/projectColors';
import { SHADOWS, SPACING } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { AnimatedLabel } from './AnimatedLabel';
import { useBlockStyles } from './blockStyles';
import type { DragValues } from './gestures/dragTypes';
import { BLOCK_RADIUS } from './gridDimensions';

const OUTLINE_OPACITY = 0.85;

interface DragPreviewProps {
  dragValues: DragValues;
}

/** The dragged block and the outline over its old position. Always mounted, and hidden at rest. */
export const DragPreview = memo(function DragPreview({ dragValues }: DragPreviewProps) {
  const { session, progress } = dragValues;
  const styles = useStyles();
  const blockStyles = useBlockStyles();
  const newEntryShades = getProjectShades(null, useTheme().scheme);

  const outlineStyle = useAnimatedStyle(() => {
    const current = session.get();
    if (!current?.block) return { opacity: 0 };
    return { ...getItemFrame(current.block, current.metrics), opacity: OUTLINE_OPACITY };
  });

  const previewStyle = useAnimatedStyle(() => {
    const current = session.get();
    const range = progress.get()?.range;
    if (!current || !range) return { opacity: 0 };
    const { block, metrics, context } = current;
    const item = {
      displayStart: Math.max(range.start, context.day.start),
      displayEnd: Math.min(range.end, context.day.end),
      columnIndex: block?.columnIndex ?? 0,
      columnCount: block?.columnCount ?? 1,
    };
    const { tint, solid } = block?.shades ?? newEntryShades;
    return {
      ...getItemFrame(item, metrics),
      backgroundColor: tint,
      borderColor: solid,
      opacity: 1,
    };
  });

  const title = useDerivedValue(() => session.get()?.block?.title ?? '');

  return (
    <>
      <Animated.View testID="drag-origin" style={[styles.frame, styles.outline, outlineStyle]} />
      <Animated.View testID="drag-preview" style={[styles.frame, styles.preview, previewStyle]}>
        <AnimatedLabel text={title} style={[blockStyles.title, styles.title]} />
      </Animated.View>
    </>
  );
});

const useStyles = defineStyles((palette) => ({
  frame: { position: 'absolute', borderRadius: BLOCK_RADIUS, pointerEvents: 'none' },
  outline: {
    borderWidth: 1,
    borderColor: palette.textTertiary,
    backgroundColor: palette.background,
  },
  preview: { minHeight: 6, borderWidth: 2, overflow: 'hidden', boxShadow: SHADOWS.lg },
  title: { marginHorizontal: SPACING.sm, marginTop: SPACING.xxs, color: palette.text },
}));
