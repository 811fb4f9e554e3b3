import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DraftTodo } from '../../domain/callables/todosFromText';
import {
  buildDraftCreations,
  getDraftValues,
  isDraftValid,
  type DraftValues,
} from '../../domain/voice/draftTodos';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useSaveOnce } from '../../hooks/useSaveOnce';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { Sheet } from '../UI/Sheet';
import { DraftTodoCard } from './DraftTodoCard';

interface DraftTodoReviewProps {
  projectId: string;
  todos: readonly DraftTodo[];
  isTruncated: boolean;
  onBack: () => void;
  onAccepted: () => void;
  onClose: () => void;
}

export function DraftTodoReview({
  projectId,
  todos,
  isTruncated,
  onBack,
  onAccepted,
  onClose,
}: DraftTodoReviewProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const applyChanges = useApplyChanges();
  const confirmDiscard = useConfirmDiscard();
  const saveOnce = useSaveOnce();
  const [isEdited, setIsEdited] = useState(false);
  const [drafts, setDrafts] = useState(() => todos.map((todo) => getDraftValues(createId(), todo)));
  const count = drafts.length;

  function handleChange(id: string, values: Partial<DraftValues>) {
    setIsEdited(true);
    setDrafts(drafts.map((draft) => (draft.id === id ? { ...draft, ...values } : draft)));
  }

  function handleRemove(id: string) {
    if (count === 1) onBack();
    else setDrafts(drafts.filter((draft) => draft.id !== id));
  }

  async function handleBack() {
    if (!isEdited || (await confirmDiscard())) onBack();
  }

  async function handleAccept() {
    const changes = buildDraftCreations(drafts, projectId, Date.now());
    const undoMessage = t('pasteTodos.added', { count });
    if (await saveOnce(() => applyChanges(changes, { undoMessage }))) onAccepted();
  }

  const footer = (
    <>
      <Button
        label={t('pasteTodos.accept', { count })}
        isDisabled={!drafts.every(isDraftValid)}
        onPress={handleAccept}
      />
      <Button label={t('pasteTodos.back')} variant="text" isCompact onPress={handleBack} />
    </>
  );

  return (
    <Sheet title={t('pasteTodos.title')} onClose={onClose} footer={footer}>
      {isTruncated && (
        <Notice tone="warning" message={t('pasteTodos.truncated', { count: todos.length })} />
      )}
      <View style={styles.list}>
        {drafts.map((draft) => (
          <DraftTodoCard
            key={draft.id}
            values={draft}
            onChange={(values) => handleChange(draft.id, values)}
            onRemove={() => handleRemove(draft.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
