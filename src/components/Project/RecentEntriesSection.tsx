import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FinishedEntry } from '../../domain/documents/timeEntry';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/tokens';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';
import { ProjectEntryRow } from './ProjectEntryRow';

const RECENT_ENTRY_COUNT = 5;

interface RecentEntriesSectionProps {
  projectId: string;
  /** Latest first. */
  entries: readonly FinishedEntry[];
}

export function RecentEntriesSection({ projectId, entries }: RecentEntriesSectionProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View>
      <SectionHeading title={t('project.entries')} />
      {entries.length === 0 && (
        <Typography color="textSecondary" style={styles.emptyMessage}>
          {t('project.noEntries')}
        </Typography>
      )}
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <ProjectEntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length > RECENT_ENTRY_COUNT && (
        <ListRow
          title={t('project.allEntries', { count: entries.length })}
          onPress={() => navigation.navigate('ProjectEntries', { projectId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingTop: SPACING.sm },
});
