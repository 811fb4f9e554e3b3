import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AI_CONSENT_PREFERENCE } from '../store/aiConsentPreference';
import { selectPreference } from '../store/preferences';
import { useAppStoreApi } from './useAppStore';
import { useRequireFeature } from './useFeature';
import { usePrompt } from './usePrompt';
import { useReentryGuard } from './useReentryGuard';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that asks for consent unless it is stored, and resolves to whether it is given. */
export function useRequireAiConsent(): () => Promise<boolean> {
  const store = useAppStoreApi();
  const openPrompt = usePrompt();
  return useCallback(async () => {
    if (selectPreference(store.getState(), AI_CONSENT_PREFERENCE)) return true;
    if (!(await openPrompt('AiConsent', {}))) return false;
    void store.getState().setPreference(AI_CONSENT_PREFERENCE, true);
    return true;
  }, [store, openPrompt]);
}

/**
 * Returns the check that precedes every AI request: plan, connectivity, then consent. It shows the
 * Paywall, a toast or the consent sheet, and resolves to whether the request may be sent.
 */
function useRequireAiAccess(): (feature: 'ai' | 'voice') => Promise<boolean> {
  const { t } = useTranslation();
  const { connectivity } = useServices();
  const requireFeature = useRequireFeature();
  const requireConsent = useRequireAiConsent();
  const showToast = useToast();
  return useCallback(
    async (feature) => {
      if (!(await requireFeature(feature))) return false;
      if (!connectivity.isOnline()) {
        showToast({ message: t('ai.offline'), isWarning: true });
        return false;
      }
      return requireConsent();
    },
    [connectivity, requireFeature, requireConsent, showToast, t],
  );
}

/**
 * Returns a function that calls `openSheet` once access to `feature` is granted. It resolves to
 * undefined when access is refused, or when an earlier call is still pending, as after a double tap.
 */
export function useAiGate(feature: 'ai' | 'voice') {
  const requireAiAccess = useRequireAiAccess();
  const runUnlessPending = useReentryGuard();
  return useCallback(
    <Result>(openSheet: () => Promise<Result>): Promise<Result | undefined> =>
      runUnlessPending(async () => ((await requireAiAccess(feature)) ? openSheet() : undefined)),
    [runUnlessPending, requireAiAccess, feature],
  );
}
