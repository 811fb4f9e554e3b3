import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface EntrySelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with nothing selected. */
  startSelection(): void;
  endSelection(): void;
  /** Selects all of `entryIds`, or deselects them if they all are selected. */
  toggleEntries(entryIds: readonly string[]): void;
}

export function useEntrySelection(): EntrySelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleEntries = useCallback((entryIds: readonly string[]) => {
    setSelectedIds((current) => {
      const ids = new Set(current);
      const areAllSelected = entryIds.every((id) => ids.has(id));
      entryIds.forEach((id) => (areAllSelected ? ids.delete(id) : ids.add(id)));
      return ids;
    });
  }, []);

  return useMemo(
    () => ({
      selectedIds,
      startSelection: () => setSelectedIds(new Set()),
      endSelection: () => setSelectedIds(null),
      toggleEntries,
    }),
    [selectedIds, toggleEntries],
  );
}
