import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getHigherPlan, includesTier, type Plan } from '../../domain/plans/entitlements';
import { useAppStore } from '../../hooks/useAppStore';
import type { Offer } from '../../services/billing';
import type { Tone } from '../../theme/palettes';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import type { PurchaseOutcome, usePurchase } from './usePurchase';

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  active: 'success',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  expired: 'neutral',
  pending: 'info',
  unconfirmed: 'warning',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
  invalid: 'danger',
  otherAccount: 'danger',
};

interface PurchaseActionsProps {
  tier: Plan;
  offer: Offer | undefined;
  isOfferLoading: boolean;
  purchase: ReturnType<typeof usePurchase>;
}

export function PurchaseActions({ tier, offer, isOfferLoading, purchase }: PurchaseActionsProps) {
  const { t } = useTranslation();
  const { runningAction, outcome, confirmedTier, buyTier, restorePurchase } = purchase;
  // A confirmed purchase counts before its plan arrives, so that it cannot be bought twice.
  const plan = useAppStore((state) => getHigherPlan(state.workspace.plan, confirmedTier));

  useEffect(() => {
    if (outcome) AccessibilityInfo.announceForAccessibility(t(`paywall.outcomes.${outcome}`));
  }, [outcome, t]);

  return (
    <>
      {outcome && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`paywall.outcomes.${outcome}`)} />
      )}
      {includesTier(plan, tier) ? (
        <Notice
          icon="checkmark-circle-outline"
          message={t(plan === tier ? 'paywall.currentPlan' : 'paywall.included')}
        />
      ) : (
        <Button
          label={t('paywall.buy', { plan: t(`plans.names.${tier}`) })}
          isDisabled={!offer || runningAction !== null}
          isLoading={isOfferLoading || runningAction === 'purchase'}
          onPress={() => offer && buyTier(offer.tier)}
        />
      )}
      <Button
        variant="text"
        isCompact
        label={t('paywall.restore')}
        isDisabled={runningAction !== null}
        isLoading={runningAction === 'restore'}
        onPress={restorePurchase}
      />
    </>
  );
}
