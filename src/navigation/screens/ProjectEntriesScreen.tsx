import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ProjectEntryRow } from '../../components/Project/ProjectEntryRow';
import { useProjectEntries } from '../../components/Project/useProjectEntries';
import { useVisibleProject } from '../../components/Project/useVisibleProject';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { RecyclingList } from '../../components/UI/RecyclingList';
import { SPACING } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes';

export function ProjectEntriesScreen({ route }: RootScreenProps<'ProjectEntries'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const project = useVisibleProject(route.params.projectId);
  const entries = useProjectEntries(route.params.projectId);
  if (!project) return <EmptyPlaceholder icon="folder-outline" title={t('project.unavailable')} />;

  return (
    <HistoryGate>
      <RecyclingList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <ProjectEntryRow entry={item} />}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
        ListEmptyComponent={<EmptyPlaceholder icon="time-outline" title={t('project.noEntries')} />}
      />
    </HistoryGate>
  );
}
