import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { listTodoProgress, type TodoProgress } from '../../domain/todos/todoProgress';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { PasteTodosButton } from '../Voice/PasteTodosButton';
import { NewTodoField } from './NewTodoField';
import { TodoRow } from './TodoRow';

interface TodoSectionProps {
  project: Project;
  entries: readonly TimeEntry[];
}

export function TodoSection({ project, entries }: TodoSectionProps) {
  const { t } = useTranslation();
  const todos = useAppStore((state) => state.tables.todos.list());
  const [showsDone, setShowsDone] = useState(false);
  const items = useMemo(
    () => listTodoProgress(todos, project.id, entries),
    [todos, project.id, entries],
  );
  const openItems = items.filter(({ todo }) => todo.status === 'open');
  const doneItems = items.filter(({ todo }) => todo.status === 'done');
  const renderItem = (progress: TodoProgress) => (
    <TodoRow key={progress.todo.id} project={project} progress={progress} />
  );

  return (
    <View style={styles.section}>
      <View>
        <SectionHeading
          title={t('todo.sectionTitle')}
          trailing={<PasteTodosButton projectId={project.id} />}
        />
        {openItems.map(renderItem)}
        {doneItems.length > 0 && (
          <ListRow
            title={showsDone ? t('todo.hideDone') : t('todo.showDone', { count: doneItems.length })}
            trailing={
              <Icon
                name={showsDone ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="textTertiary"
              />
            }
            onPress={() => setShowsDone(!showsDone)}
          />
        )}
        {showsDone && doneItems.map(renderItem)}
      </View>
      <NewTodoField projectId={project.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
