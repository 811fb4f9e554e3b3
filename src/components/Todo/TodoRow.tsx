import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { buildTodoUpdate } from '../../domain/todos/todoChanges';
import { formatEstimate } from '../../domain/todos/todoForm';
import type { TodoProgress } from '../../domain/todos/todoProgress';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../locales/joinDetails';
import { selectIsAdmin } from '../../store/selectors';
import { MAIN_ACTION_SIZE, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { TimerToggle } from '../Project/TimerToggle';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface TodoRowProps {
  project: Project;
  progress: TodoProgress;
}

export function TodoRow({ project, progress: { todo, trackedMs, overrunMs } }: TodoRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const applyChanges = useApplyChanges();
  const isAdmin = useAppStore(selectIsAdmin);
  const isDone = todo.status === 'done';
  // A member's total lacks the other members' time, so its overrun would be too small.
  const showsOverrun = isAdmin && overrunMs > 0;
  const tracked = formatHoursMinutes(trackedMs);
  const details = [
    trackedMs > 0 && t(isAdmin ? 'todo.tracked' : 'todo.trackedByYou', { tracked }),
    todo.estimate_min !== null &&
      t('todo.estimated', { estimate: formatEstimate(todo.estimate_min) }),
    showsOverrun && t('budget.overrun', { hours: formatHoursMinutes(overrunMs) }),
  ].filter(Boolean);

  function handleToggle() {
    void applyChanges([buildTodoUpdate(todo.id, { status: isDone ? 'open' : 'done' })], {
      undoMessage: t(isDone ? 'todo.reopened' : 'todo.completed'),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={todo.title}
        aria-checked={isDone}
        onPress={handleToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isDone ? 'text' : 'textTertiary'}
        />
      </Touchable>
      <Touchable
        aria-label={[t('todo.editNamed', { title: todo.title }), ...details].join(', ')}
        onPress={() => navigation.navigate('TodoEditor', { todoId: todo.id })}
        style={styles.texts}
      >
        <Typography color={isDone ? 'textSecondary' : 'text'} style={isDone && styles.doneTitle}>
          {todo.title}
        </Typography>
        {details.length > 0 && (
          <Typography
            variant="caption"
            color={showsOverrun ? 'dangerText' : 'textSecondary'}
            isTabular
          >
            {joinDetails(details)}
          </Typography>
        )}
      </Touchable>
      {!isDone && <TimerToggle project={project} todo={todo} />}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.borderSoft,
  },
  checkbox: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  texts: {
    flex: 1,
    minHeight: MAIN_ACTION_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  doneTitle: { textDecorationLine: 'line-through' },
}));
