import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isClientCounted, isProjectCounted } from '../../domain/changes/checkPlan';
import { FREE_LIMITS, hasFeature } from '../../domain/plans/entitlements';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsOwner } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Typography } from '../UI/Typography';
import { UsageCounter } from './UsageCounter';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const plan = useAppStore((state) => state.workspace.plan);
  const isOwner = useAppStore(selectIsOwner);
  const clients = useAppStore((state) => state.tables.clients.list());
  const projects = useAppStore((state) => state.tables.projects.list());

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View>
          <Typography variant="caption" color="textSecondary">
            {t(isOwner ? 'plans.yourPlan' : 'plans.workspacePlan')}
          </Typography>
          <Typography role="heading" variant="title">
            {t(`plans.names.${plan}`)}
          </Typography>
        </View>
        {isOwner && (
          <Button
            isCompact
            variant={plan === 'free' ? 'primary' : 'secondary'}
            label={t('plans.seePlans')}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )}
      </View>
      {isOwner && (
        <>
          <UsageCounter
            label={t('plans.activeClients')}
            usedCount={clients.filter(isClientCounted).length}
            limit={hasFeature(plan, 'unlimitedClients') ? null : FREE_LIMITS.activeClientCount}
          />
          <UsageCounter
            label={t('plans.activeProjects')}
            usedCount={projects.filter(isProjectCounted).length}
            limit={hasFeature(plan, 'unlimitedProjects') ? null : FREE_LIMITS.activeProjectCount}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
