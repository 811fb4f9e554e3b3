import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { todoFieldsSchema } from '../../domain/documents/todo';
import { buildTodoCreation } from '../../domain/todos/todoChanges';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { getFieldErrors } from '../../locales/validationMessages';
import { IconButton } from '../UI/IconButton';
import { TextField } from '../UI/TextField';

const titleSchema = todoFieldsSchema.pick({ title: true });

interface NewTodoFieldProps {
  projectId: string;
}

/** Adds a todo from its title. The keyboard stays open for the next one. */
export function NewTodoField({ projectId }: NewTodoFieldProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const applyChanges = useApplyChanges();
  // The id belongs to the draft, so that a double tap writes the same todo twice.
  const [draft, setDraft] = useState(() => ({ id: createId(), title: '' }));
  const { id, title } = draft;
  const isBlank = title.trim() === '';
  const error = getFieldErrors(titleSchema, { title }).title;
  useDiscardGuard(!isBlank);

  async function handleAdd() {
    if (error) return;
    const change = buildTodoCreation(id, { project_id: projectId, title, created_at: Date.now() });
    if (await applyChanges([change])) setDraft({ id: createId(), title: '' });
  }

  return (
    <TextField
      label={t('todo.new')}
      placeholder={t('todo.placeholder')}
      value={title}
      error={isBlank ? undefined : error}
      returnKeyType="done"
      submitBehavior={isBlank ? 'blurAndSubmit' : 'submit'}
      // react-native-web reads this in place of `submitBehavior`.
      blurOnSubmit={isBlank}
      onChangeText={(text) => setDraft({ id, title: text })}
      onSubmitEditing={handleAdd}
      accessory={
        !isBlank && <IconButton icon="add-circle" label={t('todo.add')} onPress={handleAdd} />
      }
    />
  );
}
