import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AI_REQUESTS_PER_MINUTE } from '../../domain/ai/requestLimits';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  isItemPending,
  isItemRetryable,
  type RewriteBatchItem,
} from '../../store/createRewriteBatch';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { OfflineNotice } from '../UI/OfflineNotice';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Typography } from '../UI/Typography';

interface RewriteBatchProgressProps {
  items: readonly RewriteBatchItem[];
  isPaused: boolean;
  onCancel: () => void;
  onRetry: () => void;
}

/** The progress of a running batch, or the retry for what a finished one left out. */
export function RewriteBatchProgress({
  items,
  isPaused,
  onCancel,
  onRetry,
}: RewriteBatchProgressProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const settledCount = items.length - items.filter(isItemPending).length;
  const retryableCount = items.filter(isItemRetryable).length;

  if (settledCount < items.length) {
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <Typography variant="caption" weight="medium" isTabular>
            {t('rewriteAll.progress', { settledCount, totalCount: items.length })}
          </Typography>
          <ProgressIndicator
            label={t('rewriteAll.progressLabel')}
            fraction={settledCount / items.length}
          />
          {isPaused && (
            <Typography variant="caption" color="textSecondary">
              {t('rewriteAll.paused', { requestCount: AI_REQUESTS_PER_MINUTE })}
            </Typography>
          )}
        </View>
        <Button label={t('common.cancel')} variant="secondary" isCompact onPress={onCancel} />
      </View>
    );
  }
  if (retryableCount === 0) return null;
  if (!isOnline) return <OfflineNotice message={t('ai.offline')} />;
  return (
    <Notice
      message={t('rewriteAll.remaining', { count: retryableCount })}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
});
