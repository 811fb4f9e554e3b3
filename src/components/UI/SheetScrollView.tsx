import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { defineStyles } from '../../theme/useTheme';

/** Space below the focused field: enough for its error or hint. */
const FIELD_CLEARANCE = 32;

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused field visible while the keyboard shrinks the sheet. Android and browsers do
 * that themselves; iOS scrolls to a field only on focus, before the keyboard opens.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  function revealFocusedField(layout: LayoutRectangle) {
    const content = contentRef.current;
    if (Platform.OS !== 'ios' || !content) return;
    // The callback does not run for a field outside `content`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
      const minOffset = y + height + FIELD_CLEARANCE - layout.height;
      if (offsetRef.current < minOffset)
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent: { layout } }) => {
        setViewportHeight(layout.height);
        revealFocusedField(layout);
      }}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[styles.viewport, contentHeight > viewportHeight && styles.overflowing]}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles((palette) => ({
  viewport: { borderBottomWidth: 1, borderBottomColor: 'transparent' },
  // The line shows that the content continues under the footer.
  overflowing: { borderBottomColor: palette.border },
}));
