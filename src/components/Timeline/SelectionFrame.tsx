import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  END_HANDLE_POSITION,
  START_HANDLE_POSITION,
  extendRunningBlock,
  type DraggableBlock,
} from '../../domain/drag/hitTesting';
import type { TimeRange } from '../../domain/time/ranges';
import { RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import type { DragValues } from './gestures/dragTypes';
import { BLOCK_RADIUS, getItemPosition } from './gridDimensions';
import { useRunningEnd } from './useRunningEnd';

const HANDLE_DIAMETER = 14;
const OUTLINE_WIDTH = 2;

interface SelectionFrameProps {
  block: DraggableBlock;
  day: TimeRange;
  dragValues: DragValues;
}

/** The outline and the handles of the selected block. The grid hit-tests their larger targets. */
export function SelectionFrame({ block, day, dragValues: { session } }: SelectionFrameProps) {
  const styles = useStyles();
  const position = getItemPosition(extendRunningBlock(block, day, useRunningEnd(block.start)), day);
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: session.get() ? 0 : 1 }));
  return (
    <Animated.View style={[styles.frame, position, visibilityStyle]}>
      {block.hasStartEdge && (
        <View testID="start-handle" style={[styles.handle, styles.startHandle]} />
      )}
      {block.hasEndEdge && <View testID="end-handle" style={[styles.handle, styles.endHandle]} />}
    </Animated.View>
  );
}

const HANDLE_OFFSET = -(HANDLE_DIAMETER + OUTLINE_WIDTH) / 2;

const useStyles = defineStyles((palette) => ({
  frame: {
    position: 'absolute',
    // Above the running timer's block.
    zIndex: 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: palette.primary,
    borderRadius: BLOCK_RADIUS,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    marginLeft: -HANDLE_DIAMETER / 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: palette.primary,
    borderRadius: RADII.pill,
    backgroundColor: palette.background,
  },
  startHandle: { top: HANDLE_OFFSET, left: `${START_HANDLE_POSITION * 100}%` },
  endHandle: { bottom: HANDLE_OFFSET, left: `${END_HANDLE_POSITION * 100}%` },
}));
