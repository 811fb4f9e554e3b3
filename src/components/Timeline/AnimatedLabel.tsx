import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import Animated, {
  useAnimatedProps,
  type AnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import { MAX_COMPACT_FONT_SCALE } from './gridDimensions';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

interface AnimatedLabelProps {
  text: DerivedValue<string>;
  /** Must give a width: the UI thread changes the text without measuring it. */
  style: StyleProp<AnimatedStyle<TextStyle>>;
}

/** Text that changes without a React render. Only a text input has its content as a native prop. */
export function AnimatedLabel({ text, style }: AnimatedLabelProps) {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <AnimatedInput
      aria-hidden
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { padding: 0, pointerEvents: 'none' },
});
