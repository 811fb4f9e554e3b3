import Animated, {
  useAnimatedStyle,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Frame } from '../../domain/drag/geometry';
import { defineStyles } from '../../theme/useTheme';
import { BLOCK_RADIUS } from './gridDimensions';

/** A touch that turns into a scroll within this time shows no highlight. */
const HIGHLIGHT_DELAY_MS = 50;
const HIGHLIGHT_OPACITY = 0.1;

interface PressHighlightProps {
  frame: SharedValue<Frame | null>;
}

/** The pressed look of every block and gap, which receive no touches of their own. */
export function PressHighlight({ frame }: PressHighlightProps) {
  const styles = useStyles();
  const frameStyle = useAnimatedStyle(() => {
    const pressedFrame = frame.get();
    if (!pressedFrame) return { opacity: 0 };
    const opacity = withDelay(HIGHLIGHT_DELAY_MS, withTiming(HIGHLIGHT_OPACITY, { duration: 40 }));
    return { ...pressedFrame, opacity };
  });
  return <Animated.View style={[styles.highlight, frameStyle]} />;
}

const useStyles = defineStyles((palette) => ({
  highlight: {
    position: 'absolute',
    borderRadius: BLOCK_RADIUS,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
