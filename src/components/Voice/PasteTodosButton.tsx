import { useTranslation } from 'react-i18next';

import { useAiGate } from '../../hooks/useAiAccess';
import { usePrompt } from '../../hooks/usePrompt';
import { Button } from '../UI/Button';

interface PasteTodosButtonProps {
  projectId: string;
}

export function PasteTodosButton({ projectId }: PasteTodosButtonProps) {
  const { t } = useTranslation();
  const runWithAccess = useAiGate('ai');
  const openPrompt = usePrompt();
  return (
    <Button
      label={t('pasteTodos.action')}
      icon="sparkles-outline"
      variant="secondary"
      isCompact
      onPress={() => runWithAccess(() => openPrompt('PasteTodos', { projectId }))}
    />
  );
}
