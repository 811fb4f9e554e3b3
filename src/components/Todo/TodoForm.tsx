import { useTranslation } from 'react-i18next';

import type { Todo } from '../../domain/documents/todo';
import { buildTodoDeletion, buildTodoUpdate } from '../../domain/todos/todoChanges';
import {
  formatEstimate,
  getTodoFormValues,
  parseEstimateMinutes,
  todoFormSchema,
} from '../../domain/todos/todoForm';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { Sheet } from '../UI/Sheet';
import { TextField } from '../UI/TextField';

interface TodoFormProps {
  todo: Todo;
}

export function TodoForm({ todo }: TodoFormProps) {
  const { t } = useTranslation();
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const form = useSheetForm({
    schema: todoFormSchema,
    getInitialValues: () => getTodoFormValues(todo),
    onSave: ({ editedFields }) =>
      applyChanges([buildTodoUpdate(todo.id, editedFields)], { undoMessage: t('todo.saved') }),
    onSaved: closeRoute,
  });
  const estimateMinutes = parseEstimateMinutes(form.values.estimate_min);

  function handleDelete() {
    form.allowClose();
    closeRoute();
    void applyChanges([buildTodoDeletion(todo.id)], { undoMessage: t('todo.deleted') });
  }

  return (
    <Sheet
      title={t('todo.edit')}
      onClose={closeRoute}
      headerActions={
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={t('todo.delete')}
          onPress={handleDelete}
        />
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('todo.title')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={form.values.title}
        error={form.errors.title}
        onChangeText={(title) => form.changeValues({ title })}
      />
      <TextField
        label={t('todo.estimate')}
        hint={
          estimateMinutes === null
            ? t('todo.estimateHint')
            : t('todo.estimated', { estimate: formatEstimate(estimateMinutes) })
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={form.values.estimate_min}
        error={form.errors.estimate_min}
        onChangeText={(text) => form.changeValues({ estimate_min: text })}
      />
    </Sheet>
  );
}
