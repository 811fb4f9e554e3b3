import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProjectSummary } from '../../domain/projects/projectSummaries';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../locales/joinDetails';
import { getProjectShades } from '../../theme/projectColors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../UI/Card';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { BudgetBar, formatBudgetUse } from './BudgetBar';
import { TimerToggle } from './TimerToggle';
import { useMonthText } from './totalsText';

interface ProjectCardProps {
  summary: ProjectSummary;
}

export function ProjectCard({ summary }: ProjectCardProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const navigation = useRootNavigation();
  const isHistoryLoaded = useAppStore((state) => state.isHistoryLoaded);
  const { project, month } = summary;
  const budget = isHistoryLoaded ? summary.budget : null;
  const statusText = project.status !== 'active' && t(`catalog.statuses.${project.status}`);
  const monthText = useMonthText(month);
  const details = joinDetails([statusText, monthText]);

  return (
    <Card stripeColor={getProjectShades(project.color, scheme).solid} style={styles.card}>
      <Touchable
        aria-label={[project.name, details, budget && formatBudgetUse(budget)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        style={styles.content}
      >
        <Typography weight="semibold" numberOfLines={2}>
          {project.name}
        </Typography>
        <Typography variant="caption" color="textSecondary" isTabular>
          {details}
        </Typography>
        {budget && <BudgetBar budget={budget} />}
      </Touchable>
      <TimerToggle project={project} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 0,
    paddingRight: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.md, paddingLeft: SPACING.xl },
});
