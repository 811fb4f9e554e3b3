import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Notice } from '../UI/Notice';

const SAVE_RETRY_INTERVAL_MS = 5000;

interface StorageNoticesProps {
  children: ReactNode;
}

/** Shows storage failures above `children`, and retries a failed write. */
export function StorageNotices({ children }: StorageNoticesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSaveFailure = useAppStore((state) => state.hasSaveFailure);
  const unreadableCount = useAppStore((state) => state.unreadablePartitionCount);
  const flushStorage = useAppStore((state) => state.flushStorage);
  const [dismissedCount, setDismissedCount] = useState(0);

  useEffect(() => {
    if (!hasSaveFailure) return undefined;
    const timer = setInterval(flushStorage, SAVE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasSaveFailure, flushStorage]);

  const hasUnreadableData = unreadableCount > dismissedCount;
  const hasNotice = hasSaveFailure || hasUnreadableData;
  return (
    <View style={styles.container}>
      {hasNotice && (
        <View style={[styles.notices, { paddingTop: insets.top + SPACING.sm }]}>
          {hasSaveFailure && (
            <Notice
              tone="danger"
              message={t('storage.saveFailed')}
              action={{ label: t('common.tryAgain'), onPress: flushStorage }}
            />
          )}
          {hasUnreadableData && (
            <Notice
              tone="warning"
              message={t('storage.unreadable')}
              action={{
                label: t('storage.dismiss'),
                onPress: () => setDismissedCount(unreadableCount),
              }}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasNotice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { flex: 1, backgroundColor: palette.background },
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
