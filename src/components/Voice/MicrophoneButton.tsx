import { useTranslation } from 'react-i18next';

import { useAiGate } from '../../hooks/useAiAccess';
import { usePrompt } from '../../hooks/usePrompt';
import { FloatingButton } from '../UI/FloatingButton';

export function MicrophoneButton() {
  const { t } = useTranslation();
  const runWithAccess = useAiGate('voice');
  const openPrompt = usePrompt();
  return (
    <FloatingButton
      icon="mic-outline"
      variant="secondary"
      label={t('voice.title')}
      onPress={() => runWithAccess(() => openPrompt('Voice', {}))}
    />
  );
}
