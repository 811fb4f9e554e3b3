import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TierComparison } from '../../components/Plan/TierComparison';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import {
  FREE_LIMITS,
  getHigherPlan,
  getRequiredPlan,
  hasFeature,
  includesTier,
} from '../../domain/plans/entitlements';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';
import { selectIsOwner } from '../../store/selectors';
import type { RootScreenProps } from '../../types/routes';

/** Closes once the plan has `feature`, or after any upgrade when it was opened without one. */
export function PaywallSheet({ route }: RootScreenProps<'Paywall'>) {
  const { feature } = route.params;
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const showToast = useToast();
  const { plan, name: workspaceName } = useAppStore((state) => state.workspace);
  const isOwner = useAppStore(selectIsOwner);
  const [initialPlan] = useState(plan);

  const isUpgraded = feature ? hasFeature(plan, feature) : !includesTier(initialPlan, plan);
  const handleUpgrade = useEffectEvent(() => {
    showToast({ message: t('paywall.upgraded', { plan: t(`plans.names.${plan}`) }) });
    sendReply();
  });
  useEffect(() => {
    if (isUpgraded) handleUpgrade();
  }, [isUpgraded]);

  const tier = feature ? getRequiredPlan(feature) : getHigherPlan(initialPlan, 'solo_plus');
  const reason =
    feature && t(`paywall.reasons.${feature}`, { ...FREE_LIMITS, plan: t(`plans.names.${tier}`) });
  const handleClose = () => sendReply();

  if (isOwner) return <TierComparison initialTier={tier} reason={reason} onClose={handleClose} />;
  return (
    <Sheet
      title={t('paywall.askOwnerTitle')}
      onClose={handleClose}
      footer={<Button label={t('common.done')} onPress={handleClose} />}
    >
      {reason ? <Typography>{reason}</Typography> : null}
      <Typography color="textSecondary">{t('paywall.askOwner', { workspaceName })}</Typography>
    </Sheet>
  );
}
