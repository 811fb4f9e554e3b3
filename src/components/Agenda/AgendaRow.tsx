import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { useTimerActions } from '../../hooks/useTimerActions';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { EntryRow } from '../Entry/EntryRow';
import { useDeleteEntries } from '../Entry/useDeleteEntries';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { SelectionIcon } from './SelectionIcon';
import { SwipeToDelete } from './SwipeToDelete';

interface AgendaRowProps {
  entry: TimeEntry;
  dayStart: number;
  dayEnd: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (entryIds: readonly string[]) => void;
}

export const AgendaRow = memo(function AgendaRow({
  entry,
  dayStart,
  dayEnd,
  isSelected,
  onToggle,
}: AgendaRowProps) {
  const { t } = useTranslation();
  const deleteEntries = useDeleteEntries();
  const dayRange = { start: dayStart, end: dayEnd };
  const isSelecting = isSelected !== undefined;
  const handleToggle = () => onToggle([entry.id]);
  const handleDelete = () => void deleteEntries([entry.id]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'delete') handleDelete();
    if (nativeEvent.actionName === 'select') handleToggle();
  }

  return (
    <SwipeToDelete entryId={entry.id} isEnabled={!isSelecting} onDelete={handleDelete}>
      <View style={styles.row}>
        {isSelecting ? (
          <EntryRow
            entry={entry}
            dayRange={dayRange}
            role="checkbox"
            aria-checked={isSelected}
            leading={<SelectionIcon isSelected={isSelected} />}
            onPress={handleToggle}
            onLongPress={handleToggle}
          />
        ) : (
          <EntryRow
            entry={entry}
            dayRange={dayRange}
            trailing={<TimerControl entry={entry} />}
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
              { name: 'select', label: t('agenda.selectEntry') },
            ]}
            onAccessibilityAction={handleAccessibilityAction}
            onLongPress={handleToggle}
          />
        )}
      </View>
    </SwipeToDelete>
  );
});

function TimerControl({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const { continueEntry, stopTimer } = useTimerActions();
  const isRunning = entry.end === null;
  const name = entry.description.trim() || t('agenda.unnamedEntry');
  return (
    <Touchable
      aria-label={isRunning ? t('timer.stop') : t('agenda.continueEntry', { name })}
      onPress={() => (isRunning ? stopTimer() : continueEntry(entry))}
      style={styles.timerControl}
    >
      {isRunning ? (
        <Icon name="stop" size={20} />
      ) : (
        <Icon name="play-outline" size={20} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  timerControl: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
