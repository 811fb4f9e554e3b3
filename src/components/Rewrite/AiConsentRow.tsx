import { useTranslation } from 'react-i18next';

import { useRequireAiConsent } from '../../hooks/useAiAccess';
import { useHasFeature } from '../../hooks/useFeature';
import { usePreference } from '../../hooks/usePreference';
import { AI_CONSENT_PREFERENCE } from '../../store/aiConsentPreference';
import { SwitchRow } from '../UI/SwitchRow';

export function AiConsentRow() {
  const { t } = useTranslation();
  const hasAiFeature = useHasFeature('ai');
  const [hasConsent, setHasConsent] = usePreference(AI_CONSENT_PREFERENCE);
  const requireConsent = useRequireAiConsent();

  // Consent can still be withdrawn after a downgrade.
  if (!hasAiFeature && !hasConsent) return null;
  return (
    <SwitchRow
      icon="sparkles-outline"
      title={t('aiConsent.switchTitle')}
      subtitle={t(hasConsent ? 'aiConsent.switchOn' : 'aiConsent.switchOff')}
      value={hasConsent}
      onChange={(isOn) => (isOn ? void requireConsent() : setHasConsent(false))}
    />
  );
}
