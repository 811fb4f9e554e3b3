import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  PROJECT_SORTS,
  PROJECT_STATUS_FILTERS,
  groupProjects,
  type ProjectGroup,
  type ProjectQuery,
} from '../../domain/projects/projectGroups';
import type { ProjectSummary } from '../../domain/projects/projectSummaries';
import { sumTotals } from '../../domain/revenue/totals';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { RecyclingList } from '../UI/RecyclingList';
import { CARD_LIST_PROPS, cardListStyles } from './cardListProps';
import { ListControls } from './ListControls';
import { NoMatchesPlaceholder } from './NoMatchesPlaceholder';
import { ProjectCard } from './ProjectCard';
import { ProjectGroupHeading } from './ProjectGroupHeading';
import { useOpenProjectEditor } from './useOpenProjectEditor';
import { useProjectSummaries } from './useProjectSummaries';

const MEMBER_SORTS = ['name', 'hours'] as const;

type Row = ProjectGroup | ProjectSummary;

function getRowKey(row: Row): string {
  return 'project' in row ? row.project.id : `client/${row.client?.id}`;
}

function getRowType(row: Row): string {
  return 'project' in row ? 'project' : 'group';
}

function renderRow({ item }: { item: Row }) {
  if (!('project' in item)) return <ProjectGroupHeading group={item} />;
  return (
    <View style={cardListStyles.card}>
      <ProjectCard summary={item} />
    </View>
  );
}

export function ProjectList() {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const openProjectEditor = useOpenProjectEditor();
  const [query, setQuery] = useState<ProjectQuery>({
    searchText: '',
    status: 'active',
    sort: 'name',
  });
  const summaries = useProjectSummaries();
  const groups = useMemo(() => groupProjects(summaries, query), [summaries, query]);

  if (summaries.length === 0) {
    return (
      <EmptyPlaceholder
        icon="folder-open-outline"
        title={t('project.emptyTitle')}
        message={t(isAdmin ? 'project.emptyMessage' : 'project.emptyMemberMessage')}
        action={isAdmin ? { label: t('project.addFirst'), onPress: openProjectEditor } : undefined}
      />
    );
  }

  return (
    <RecyclingList
      {...CARD_LIST_PROPS}
      data={groups.flatMap((group): Row[] => [group, ...group.summaries])}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      ListHeaderComponent={
        <ListControls
          searchLabel={t('project.search')}
          statuses={PROJECT_STATUS_FILTERS}
          sorts={isAdmin ? PROJECT_SORTS : MEMBER_SORTS}
          query={query}
          onChange={setQuery}
          month={sumTotals(groups.map((group) => group.month))}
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
