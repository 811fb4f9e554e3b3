import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CLIENT_SORTS,
  CLIENT_STATUS_FILTERS,
  listClientSummaries,
  queryClients,
  type ClientQuery,
  type ClientSummary,
} from '../../domain/clients/clientSummaries';
import { sumTotals } from '../../domain/revenue/totals';
import { useToday } from '../../hooks/useClock';
import { useDerivedState } from '../../hooks/useDerivedState';
import { CARD_LIST_PROPS, cardListStyles } from '../Project/cardListProps';
import { ListControls } from '../Project/ListControls';
import { NoMatchesPlaceholder } from '../Project/NoMatchesPlaceholder';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { RecyclingList } from '../UI/RecyclingList';
import { ClientCard } from './ClientCard';
import { useOpenClientEditor } from './useOpenClientEditor';

function renderClient({ item }: { item: ClientSummary }) {
  return (
    <View style={cardListStyles.card}>
      <ClientCard summary={item} />
    </View>
  );
}

/** For an admin, once history is loaded. */
export function ClientList() {
  const { t } = useTranslation();
  const today = useToday();
  const openClientEditor = useOpenClientEditor();
  const [query, setQuery] = useState<ClientQuery>({
    searchText: '',
    status: 'active',
    sort: 'name',
  });
  const summaries = useDerivedState<ClientSummary[]>(
    useCallback((state) => listClientSummaries(state, today), [today]),
  );

  if (summaries.length === 0) {
    return (
      <EmptyPlaceholder
        icon="briefcase-outline"
        title={t('client.emptyTitle')}
        message={t('client.emptyMessage')}
        action={{ label: t('client.addFirst'), onPress: openClientEditor }}
      />
    );
  }

  const matches = queryClients(summaries, query);
  return (
    <RecyclingList
      {...CARD_LIST_PROPS}
      data={matches}
      keyExtractor={(summary) => summary.client.id}
      renderItem={renderClient}
      ListHeaderComponent={
        <ListControls
          searchLabel={t('client.search')}
          statuses={CLIENT_STATUS_FILTERS}
          sorts={CLIENT_SORTS}
          query={query}
          onChange={setQuery}
          month={sumTotals(matches.map((summary) => summary.month))}
          unbilled={sumTotals(matches.map((summary) => summary.unbilled))}
        />
      }
      ListEmptyComponent={
        <NoMatchesPlaceholder
          isStatusFiltered={query.status !== 'all'}
          onShowAll={() => setQuery({ ...query, status: 'all' })}
        />
      }
    />
  );
}
