import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Plan } from '../../domain/plans/entitlements';
import { SPACING } from '../../theme/tokens';
import { Sheet } from '../UI/Sheet';
import { Typography } from '../UI/Typography';
import { FeatureCard } from './FeatureCard';
import { PaywallFooter } from './PaywallFooter';
import { PriceCard } from './PriceCard';
import { TierTabs } from './TierTabs';
import { useOffers } from './useOffers';

interface TierComparisonProps {
  initialTier: Plan;
  /** Says which action needs which tier. */
  reason: string | undefined;
  onClose: () => void;
}

/** The Paywall as the workspace's owner sees it. */
export function TierComparison({ initialTier, reason, onClose }: TierComparisonProps) {
  const { t } = useTranslation();
  const [tier, setTier] = useState(initialTier);
  const { offerList, reloadOffers } = useOffers();
  const offer = offerList.offers.find((candidate) => candidate.tier === tier);

  return (
    <Sheet
      title={t('paywall.title')}
      isFullHeight
      onClose={onClose}
      footer={
        <PaywallFooter
          tier={tier}
          offer={offer}
          offerList={offerList}
          onReloadOffers={reloadOffers}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        {reason ? <Typography color="textSecondary">{reason}</Typography> : null}
        <TierTabs selectedTier={tier} onSelect={setTier} />
        <PriceCard tier={tier} offer={offer} />
        {offer && (
          <Typography variant="caption" color="textSecondary" isCentered>
            {t('paywall.renewal')}
          </Typography>
        )}
        <FeatureCard tier={tier} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
