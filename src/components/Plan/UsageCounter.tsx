import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Typography } from '../UI/Typography';

interface UsageCounterProps {
  label: string;
  usedCount: number;
  /** Null when the plan has no limit. */
  limit: number | null;
}

export function UsageCounter({ label, usedCount, limit }: UsageCounterProps) {
  const { t } = useTranslation();
  const isOverLimit = limit !== null && usedCount > limit;
  return (
    <View style={styles.counter}>
      <View style={styles.labels}>
        <Typography variant="caption" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="caption" weight="medium" isTabular>
          {t(limit === null ? 'plans.unlimitedUsage' : 'plans.usage', { usedCount, limit })}
        </Typography>
      </View>
      {limit !== null && (
        <ProgressIndicator
          label={label}
          fraction={usedCount / limit}
          tone={isOverLimit ? 'warning' : 'neutral'}
        />
      )}
      {isOverLimit && (
        <Typography variant="caption" color="warningText">
          {t('plans.overLimit')}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
