import { useTranslation } from 'react-i18next';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { TodoForm } from '../../components/Todo/TodoForm';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../types/routes';

export function TodoEditorSheet({ route }: RootScreenProps<'TodoEditor'>) {
  const { t } = useTranslation();
  const todo = useAppStore((state) => state.tables.todos.get(route.params.todoId));
  return todo ? <TodoForm todo={todo} /> : <UnavailableSheet message={t('todo.unavailable')} />;
}
