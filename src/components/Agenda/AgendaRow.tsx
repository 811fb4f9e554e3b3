import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/tokens';
import { EntryRow } from '../Entry/EntryRow';
import { useDeleteEntries } from '../Entry/useDeleteEntries';
import { StartStopButton } from '../UI/StartStopButton';
import { SelectionIcon } from './SelectionIcon';
import { SwipeToDelete } from './SwipeToDelete';

interface AgendaRowProps {
  entry: TimeEntry;
  dayStart: number;
  dayEnd: number;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggle: (entryIds: readonly string[]) => void;
  /** Stops a running entry, or continues a finished one. */
  onTimerPress: (entry: TimeEntry) => void;
}

export const AgendaRow = memo(function AgendaRow({
  entry,
  dayStart,
  dayEnd,
  isSelected,
  onToggle,
  onTimerPress,
}: AgendaRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const deleteEntries = useDeleteEntries();
  const offsetX = useSharedValue(0);
  const isSelecting = isSelected !== undefined;
  const isRunning = entry.end === null;
  const name = entry.description.trim() || t('agenda.unnamedEntry');

  const handleOpen = () => navigation.navigate('EntryEditor', { entryId: entry.id });
  const handleToggle = () => onToggle([entry.id]);
  const handleDelete = () => void deleteEntries([entry.id]);
  const handleTimer = () => onTimerPress(entry);

  /** A swipe with a mouse also ends in a click. */
  function runUnlessSwiping(action: () => void) {
    if (offsetX.get() === 0) action();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'delete') handleDelete();
    if (nativeEvent.actionName === 'select') handleToggle();
  }

  return (
    <SwipeToDelete
      entryId={entry.id}
      offsetX={offsetX}
      isEnabled={!isSelecting}
      onDelete={handleDelete}
    >
      <View style={styles.row}>
        <EntryRow
          entry={entry}
          dayRange={{ start: dayStart, end: dayEnd }}
          aria-selected={isSelected}
          leading={isSelecting && <SelectionIcon isSelected={isSelected} />}
          trailing={
            !isSelecting && (
              <StartStopButton
                label={isRunning ? t('timer.stop') : t('agenda.continueEntry', { name })}
                isRunning={isRunning}
                onPress={() => runUnlessSwiping(handleTimer)}
              />
            )
          }
          accessibilityActions={[
            { name: 'delete', label: t('common.delete') },
            { name: 'select', label: t('agenda.selectEntry') },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => runUnlessSwiping(isSelecting ? handleToggle : handleOpen)}
          onLongPress={() => runUnlessSwiping(handleToggle)}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
