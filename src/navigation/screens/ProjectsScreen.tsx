import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryGate } from '../../components/App/HistoryGate';
import { ClientList } from '../../components/Client/ClientList';
import { useOpenClientEditor } from '../../components/Client/useOpenClientEditor';
import { ProjectList } from '../../components/Project/ProjectList';
import { useOpenProjectEditor } from '../../components/Project/useOpenProjectEditor';
import { RunningTimerBar } from '../../components/Timer/RunningTimerBar';
import { IconButton } from '../../components/UI/IconButton';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { SegmentedControl } from '../../components/UI/SegmentedControl';
import { TitleBar } from '../../components/UI/TitleBar';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';

const VIEWS = ['projects', 'clients'] as const;

export function ProjectsScreen() {
  const { t } = useTranslation();
  const isAdmin = useAppStore(selectIsAdmin);
  const openProjectEditor = useOpenProjectEditor();
  const openClientEditor = useOpenClientEditor();
  const [view, setView] = useState<(typeof VIEWS)[number]>('projects');
  const showsClients = isAdmin && view === 'clients';

  return (
    <ScreenLayout>
      <TitleBar title={t(showsClients ? 'catalog.views.clients' : 'catalog.views.projects')}>
        {isAdmin && (
          <IconButton
            icon="add"
            label={t(showsClients ? 'client.new' : 'project.new')}
            onPress={showsClients ? openClientEditor : openProjectEditor}
          />
        )}
      </TitleBar>
      {isAdmin && (
        <View style={styles.switcher}>
          <SegmentedControl
            label={t('catalog.view')}
            segments={VIEWS.map((value) => ({ value, label: t(`catalog.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {showsClients ? (
        <HistoryGate>
          <ClientList />
        </HistoryGate>
      ) : (
        <ProjectList />
      )}
      {/* Below the list, so that starting a timer does not move the row under the finger. */}
      <RunningTimerBar style={styles.timerBar} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  timerBar: { marginTop: SPACING.sm },
});
