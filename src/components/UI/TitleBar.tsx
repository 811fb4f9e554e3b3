import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAIN_ACTION_SIZE, SPACING } from '../../theme/tokens';
import { Typography } from './Typography';

interface TitleBarProps {
  title: string;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

/** The header of a tab screen. */
export function TitleBar({ title, children }: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <Typography
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MAIN_ACTION_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
