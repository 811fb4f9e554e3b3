import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listFilterOptions, type FilterOption } from '../../components/Report/filterOptions';
import { ColorDot } from '../../components/UI/ColorDot';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { OptionRow } from '../../components/UI/OptionRow';
import { RecyclingList } from '../../components/UI/RecyclingList';
import { SearchField } from '../../components/UI/SearchField';
import { Sheet } from '../../components/UI/Sheet';
import { matchesSearch } from '../../domain/projects/listQuery';
import { useDerivedState } from '../../hooks/useDerivedState';
import { usePromptReply } from '../../hooks/usePrompt';
import type { RootScreenProps } from '../../types/routes';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export function ReportFilterSheet({ route }: RootScreenProps<'ReportFilter'>) {
  const { filterName, selectedId, clientId } = route.params;
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const [query, setQuery] = useState('');
  const options = useDerivedState(
    useCallback((state) => listFilterOptions(state, filterName, clientId), [filterName, clientId]),
  );
  const hasSearch = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function matchesQuery({ label, description = '' }: FilterOption): boolean {
    return matchesSearch(`${label} ${description}`, query);
  }

  function renderOption({ id, label, description, color }: FilterOption) {
    return (
      <OptionRow
        key={id ?? ''}
        label={label}
        description={description}
        leading={filterName === 'projectId' && id !== undefined && <ColorDot color={color} />}
        isSelected={id === selectedId}
        onPress={() => sendReply({ id })}
      />
    );
  }

  return (
    <Sheet
      title={t(`reportFilter.title.${filterName}`)}
      isFullHeight={hasSearch}
      onClose={() => sendReply()}
    >
      {hasSearch ? (
        <>
          <SearchField label={t('reportFilter.search')} value={query} onChangeText={setQuery} />
          <RecyclingList
            data={options.filter(matchesQuery)}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={
              <EmptyPlaceholder icon="search-outline" title={t('reportFilter.noMatches')} />
            }
          />
        </>
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}
