import { useTranslation } from 'react-i18next';

import type { Plan } from '../../domain/plans/entitlements';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Offer } from '../../services/billing';
import { Notice } from '../UI/Notice';
import { OfflineNotice } from '../UI/OfflineNotice';
import { PurchaseActions } from './PurchaseActions';
import type { OfferList } from './useOffers';
import { usePurchase } from './usePurchase';

interface PaywallFooterProps {
  tier: Plan;
  offer: Offer | undefined;
  offerList: OfferList;
  onReloadOffers: () => void;
}

/** The purchase buttons, or the reason why nothing can be bought now. */
export function PaywallFooter({ tier, offer, offerList, onReloadOffers }: PaywallFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Held here so that a purchase's outcome outlives a dropped connection.
  const purchase = usePurchase();

  if (!isOnline) return <OfflineNotice message={t('paywall.offline')} />;
  if (offerList.status === 'failed') {
    const action = { label: t('common.tryAgain'), onPress: onReloadOffers };
    return <Notice tone="danger" message={t('paywall.offersFailed')} action={action} />;
  }
  if (offerList.status === 'loaded' && offerList.offers.length === 0) {
    return <Notice message={t('paywall.noOffers')} />;
  }
  return (
    <PurchaseActions
      tier={tier}
      offer={offer}
      isOfferLoading={offerList.status === 'loading'}
      purchase={purchase}
    />
  );
}
