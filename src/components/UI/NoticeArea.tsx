import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

interface NoticeAreaProps {
  isVisible: boolean;
  notices: ReactNode;
  children: ReactNode;
}

/** Shows `notices` between the status bar and `children`, which then need no top inset. */
export function NoticeArea({ isVisible, notices, children }: NoticeAreaProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.container}>
      {isVisible && (
        <View style={[styles.notices, { paddingTop: insets.top + SPACING.sm }]}>{notices}</View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
