import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import type { AgendaDay } from '../../domain/agenda/buildAgenda';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTimerActions } from '../../hooks/useTimerActions';
import { RecyclingList } from '../UI/RecyclingList';
import { AgendaDayHeading } from './AgendaDayHeading';
import { AgendaRow } from './AgendaRow';
import type { EntrySelection } from './useEntrySelection';

/** An item without `entry` is the heading of `day`. */
interface AgendaListItem {
  day: AgendaDay;
  entry?: TimeEntry;
}

interface AgendaListProps {
  days: readonly AgendaDay[];
  /** The list returns to its top when this changes. */
  query: string;
  selection: EntrySelection;
  footer: ReactElement | null;
  onEndReached: () => void;
}

const getItemKey = ({ day, entry }: AgendaListItem) => `${day.isoDate}/${entry?.id ?? ''}`;
const getItemType = ({ entry }: AgendaListItem) => (entry ? 'entry' : 'heading');

/** Memoised, so that a keystroke shows in the search field before the list does any work. */
export const AgendaList = memo(function AgendaList({
  days,
  query,
  selection,
  footer,
  onEndReached,
}: AgendaListProps) {
  const listRef = useRef<FlashListRef<AgendaListItem>>(null);
  const items = useMemo<AgendaListItem[]>(
    () => days.flatMap((day) => [{ day }, ...day.entries.map((entry) => ({ day, entry }))]),
    [days],
  );

  const { continueEntry, stopTimer } = useTimerActions();
  // One guard for all rows, because a new timer moves another row under the finger.
  const runTapAction = useDoubleTapGuard();
  const handleTimerPress = useCallback(
    (entry: TimeEntry) =>
      runTapAction(() => (entry.end === null ? stopTimer() : continueEntry(entry))),
    [runTapAction, stopTimer, continueEntry],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function renderItem({ item: { day, entry } }: { item: AgendaListItem }) {
    if (!entry) return <AgendaDayHeading day={day} selection={selection} />;
    return (
      <AgendaRow
        entry={entry}
        dayStart={day.range.start}
        dayEnd={day.range.end}
        isSelected={selection.selectedIds?.has(entry.id)}
        onToggle={selection.toggleEntries}
        onTimerPress={handleTimerPress}
      />
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
    />
  );
});
