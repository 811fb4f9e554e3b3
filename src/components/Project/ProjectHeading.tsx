import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../domain/documents/project';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsAdmin } from '../../store/selectors';
import { getProjectShades } from '../../theme/projectColors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { ClientLink } from '../Client/ClientLink';
import { Button } from '../UI/Button';
import { StatusTag } from '../UI/StatusTag';
import { DetailTitle } from './DetailTitle';
import { useOpenProjectEditor } from './useOpenProjectEditor';
import { useProjectTimer } from './useProjectTimer';

const STATUS_TONES = { active: 'success', done: 'info', archived: 'warning' } as const;

interface ProjectHeadingProps {
  project: Project;
}

export function ProjectHeading({ project }: ProjectHeadingProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isAdmin = useAppStore(selectIsAdmin);
  const client = useAppStore((state) => state.tables.clients.get(project.client_id));
  const openProjectEditor = useOpenProjectEditor();
  const timer = useProjectTimer(project);
  const editAction = {
    label: t('project.edit'),
    onPress: () => openProjectEditor({ projectId: project.id }),
  };

  return (
    <>
      <View>
        <DetailTitle
          name={project.name}
          stripeColor={getProjectShades(project.color, scheme).solid}
          editAction={isAdmin ? editAction : undefined}
        />
        <View style={styles.client}>
          <ClientLink client={client} />
        </View>
        <View style={styles.tags}>
          <StatusTag
            label={t(`catalog.statuses.${project.status}`)}
            tone={STATUS_TONES[project.status]}
          />
          {isAdmin && <StatusTag label={t(`project.billingTypes.${project.billing}`)} />}
          <StatusTag label={t(project.billable ? 'project.billable' : 'project.notBillable')} />
        </View>
      </View>
      {timer.isAvailable && (
        <Button
          label={t(timer.isRunning ? 'project.stopTimer' : 'project.startTimer')}
          icon={timer.isRunning ? 'stop' : 'play'}
          variant={timer.isRunning ? 'secondary' : 'primary'}
          onPress={timer.toggleTimer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  client: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
