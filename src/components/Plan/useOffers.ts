import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { Offer } from '../../services/billing';
import { raceWithTimeout } from '../../services/timeout';

export interface OfferList {
  status: 'loading' | 'loaded' | 'failed';
  offers: Offer[];
}

const LOADING: OfferList = { status: 'loading', offers: [] };

/** Loads the store's offers, and loads them again when the connection changes. */
export function useOffers(): { offerList: OfferList; reloadOffers(): void } {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [offerList, setOfferList] = useState(LOADING);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void raceWithTimeout(
      billing.getOffers().catch(() => null),
      null,
    ).then((offers) => {
      if (isCurrent) setOfferList({ status: offers ? 'loaded' : 'failed', offers: offers ?? [] });
    });
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadOffers() {
    setOfferList(LOADING);
    setReloadCount(reloadCount + 1);
  }

  return { offerList, reloadOffers };
}
