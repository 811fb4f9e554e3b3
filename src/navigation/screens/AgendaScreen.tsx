import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AgendaList } from '../../components/Agenda/AgendaList';
import { SelectionToolbar } from '../../components/Agenda/SelectionToolbar';
import { useAgenda } from '../../components/Agenda/useAgenda';
import { useDebouncedQuery } from '../../components/Agenda/useDebouncedQuery';
import { useEntrySelection } from '../../components/Agenda/useEntrySelection';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { IconButton } from '../../components/UI/IconButton';
import { LoadingPlaceholder } from '../../components/UI/LoadingPlaceholder';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { SearchField } from '../../components/UI/SearchField';
import { TitleBar } from '../../components/UI/TitleBar';
import { getDefaultEntryRange } from '../../domain/entries/editTimes';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/tokens';

export function AgendaScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedQuery(searchText.trim());
  const { days, isHistoryLoaded, showOlderDays } = useAgenda(query);
  const selection = useEntrySelection();
  const isSelecting = selection.selectedIds !== null;
  const selectedEntries = useAppStore(
    useShallow(({ tables }) =>
      [...(selection.selectedIds ?? [])].flatMap((id) => tables.timeEntries.get(id) ?? []),
    ),
  );
  const isEmpty = days.length === 0 && isHistoryLoaded;

  function handleAdd() {
    navigation.navigate('EntryEditor', getDefaultEntryRange(Date.now()));
  }

  return (
    <ScreenLayout>
      {isSelecting ? (
        <TitleBar title={t('agenda.selectedCount', { count: selectedEntries.length })}>
          <IconButton
            icon="close"
            label={t('agenda.endSelection')}
            onPress={selection.endSelection}
          />
        </TitleBar>
      ) : (
        <TitleBar title={t('tabs.Agenda')}>
          {!isEmpty && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t('agenda.select')}
              onPress={selection.startSelection}
            />
          )}
          <IconButton icon="add" label={t('agenda.add')} onPress={handleAdd} />
        </TitleBar>
      )}
      {(!isEmpty || query !== '') && (
        <View style={styles.controls}>
          {isSelecting ? (
            <SelectionToolbar entries={selectedEntries} onDone={selection.endSelection} />
          ) : (
            <SearchField
              label={t('agenda.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </View>
      )}
      {isEmpty ? (
        <ScrollBody>
          {query === '' ? (
            <EmptyPlaceholder
              icon="list-outline"
              title={t('agenda.emptyTitle')}
              message={t('agenda.emptyMessage')}
              action={{ label: t('agenda.emptyAction'), onPress: handleAdd }}
            />
          ) : (
            <EmptyPlaceholder
              icon="search-outline"
              title={t('agenda.noMatchTitle')}
              message={t('agenda.noMatchMessage')}
            />
          )}
        </ScrollBody>
      ) : (
        <AgendaList
          days={days}
          query={query}
          selection={selection}
          footer={
            isHistoryLoaded ? null : <LoadingPlaceholder message={t('common.loadingHistory')} />
          }
          onEndReached={showOlderDays}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
