import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FREE_LIMITS,
  PLANS,
  PLAN_ENTITLEMENTS,
  getRequiredPlan,
  hasFeature,
  type PaidFeature,
  type Plan,
} from '../../domain/plans/entitlements';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { StatusTag } from '../UI/StatusTag';
import { Typography } from '../UI/Typography';

const FREE_FEATURES = ['views', 'timer', 'reports', 'limits'] as const;

interface FeatureCardProps {
  tier: Plan;
}

/** What `tier` adds to the tier below it, then what only higher tiers have. */
export function FeatureCard({ tier }: FeatureCardProps) {
  const { t } = useTranslation();
  const lowerTier = PLANS[PLANS.indexOf(tier) - 1];
  const baseLabels = lowerTier
    ? [t('paywall.everythingIn', { plan: t(`plans.names.${lowerTier}`) })]
    : FREE_FEATURES.map((feature) => t(`plans.freeFeatures.${feature}`, FREE_LIMITS));
  const addedFeatures = PLAN_ENTITLEMENTS[tier].filter(
    (feature) => getRequiredPlan(feature) === tier,
  );
  const missingFeatures = PLAN_ENTITLEMENTS.team.filter((feature) => !hasFeature(tier, feature));

  return (
    <Card style={styles.card}>
      {baseLabels.map((label) => (
        <IncludedFeatureRow key={label} label={label} />
      ))}
      {addedFeatures.map((feature) => (
        <IncludedFeatureRow
          key={feature}
          label={t(`plans.features.${feature}`)}
          detail={t(`plans.featureDetails.${feature}`)}
        />
      ))}
      {missingFeatures.map((feature) => (
        <MissingFeatureRow key={feature} feature={feature} />
      ))}
    </Card>
  );
}

function IncludedFeatureRow({ label, detail }: { label: string; detail?: string }) {
  return (
    <View style={styles.row}>
      <Icon name="checkmark-circle" size={20} />
      <View style={styles.label}>
        <Typography weight="medium">{label}</Typography>
        {detail ? (
          <Typography variant="caption" color="textSecondary">
            {detail}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

function MissingFeatureRow({ feature }: { feature: PaidFeature }) {
  const { t } = useTranslation();
  const label = t(`plans.features.${feature}`);
  const requiredPlan = getRequiredPlan(feature);
  return (
    <View
      accessible
      aria-label={t('paywall.needsPlan', {
        feature: label,
        plan: t(`plans.names.${requiredPlan}`),
      })}
      style={styles.row}
    >
      <Icon name="lock-closed-outline" size={20} color="textTertiary" />
      <Typography color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      <StatusTag label={t(`plans.shortNames.${requiredPlan}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.sheet },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
