import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useIsStackedLayout } from '../../theme/useIsStackedLayout';

interface LabelValueLayoutProps {
  /** The label's lines. */
  children: ReactNode;
  value: ReactNode;
}

/** Fills a row with a label and its `value` on the right, or below it with large text. */
export function LabelValueLayout({ children, value }: LabelValueLayoutProps) {
  const isInline = !useIsStackedLayout();
  return (
    <View style={[styles.fill, isInline && styles.row]}>
      <View style={isInline && styles.fill}>{children}</View>
      {value ? <View style={isInline && styles.value}>{value}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  value: { maxWidth: '60%', alignItems: 'flex-end' },
});
