import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useOptionPicker } from '../../hooks/useChoice';
import { PickerField } from '../UI/PickerField';

interface TodoFieldProps {
  projectId: string | null;
  todoId: string | null;
  onChange: (todoId: string | null) => void;
}

/** The "Task" field. It renders nothing while the project has no todos. */
export function TodoField({ projectId, todoId, onChange }: TodoFieldProps) {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const todos = useAppStore((state) => state.tables.todos.list())
    .filter((todo) => todo.project_id === projectId)
    .sort(
      (first, second) =>
        Number(first.status === 'done') - Number(second.status === 'done') ||
        first.created_at - second.created_at,
    );
  if (todos.length === 0) return null;
  const selectedTodo = todos.find((todo) => todo.id === todoId);

  async function handlePress() {
    const pickedId = await pickOption<string | null>({
      title: t('entry.task'),
      selectedValue: selectedTodo?.id ?? null,
      options: [
        { value: null, label: t('entry.noTask') },
        ...todos.map((todo) => ({
          value: todo.id,
          label: todo.title,
          description: todo.status === 'done' ? t('common.done') : undefined,
        })),
      ],
    });
    if (pickedId !== undefined) onChange(pickedId);
  }

  return (
    <PickerField
      label={t('entry.task')}
      valueText={selectedTodo?.title ?? t('entry.noTask')}
      isPlaceholder={!selectedTodo}
      onPress={handlePress}
    />
  );
}
