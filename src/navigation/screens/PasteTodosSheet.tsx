import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getAiFailureMessage } from '../../components/Rewrite/getAiFailureMessage';
import { Button } from '../../components/UI/Button';
import { Notice } from '../../components/UI/Notice';
import { OfflineNotice } from '../../components/UI/OfflineNotice';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { DraftTodoReview } from '../../components/Voice/DraftTodoReview';
import { useLatestRequest } from '../../components/Voice/useLatestRequest';
import type { CallResult } from '../../domain/callables/callable';
import { MAX_PASTED_TEXT_LENGTH, TODOS_FROM_TEXT } from '../../domain/callables/todosFromText';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePromptReply } from '../../hooks/usePrompt';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/routes';

type DraftResult = CallResult<z.output<typeof TODOS_FROM_TEXT.response>>;

export function PasteTodosSheet({ route }: RootScreenProps<'PasteTodos'>) {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const closeSheet = usePromptReply(route);
  const workspaceId = useAppStore((state) => state.workspace.id);
  const isOnline = useIsOnline();
  const { isPending, runRequest, cancelRequest } = useLatestRequest();
  const [text, setText] = useState('');
  const [result, setResult] = useState<DraftResult | null>(null);
  const isBlank = text.trim() === '';
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH;
  const allowClose = useDiscardGuard(!isBlank);

  function handleChangeText(newText: string) {
    cancelRequest();
    setText(newText);
  }

  async function handleFind() {
    setResult(null);
    const reply = await runRequest(() => callFunction(TODOS_FROM_TEXT, { workspaceId, text }));
    if (reply) setResult(reply);
  }

  function handleAccepted() {
    allowClose();
    closeSheet();
  }

  if (result?.status === 'ok' && result.data.todos.length > 0) {
    return (
      <DraftTodoReview
        {...result.data}
        projectId={route.params.projectId}
        onBack={() => setResult(null)}
        onAccepted={handleAccepted}
        onClose={closeSheet}
      />
    );
  }

  return (
    <Sheet
      title={t('pasteTodos.title')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('pasteTodos.find')}
          isDisabled={!isOnline || isBlank || isTooLong}
          isLoading={isPending}
          onPress={handleFind}
        />
      }
    >
      {!isOnline && <OfflineNotice message={t('ai.offline')} />}
      {result?.status === 'failed' && (
        <Notice tone="danger" message={getAiFailureMessage(result.reason)} />
      )}
      {result?.status === 'ok' && <Notice tone="warning" message={t('pasteTodos.noTodos')} />}
      <TextField
        label={t('pasteTodos.text')}
        hint={t('pasteTodos.textHint')}
        error={isTooLong ? t('pasteTodos.textTooLong') : undefined}
        value={text}
        onChangeText={handleChangeText}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
