import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberWorkload } from '../../domain/reports/buildAnalytics';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { joinDetails } from '../../locales/joinDetails';
import { BreakdownRow } from '../Report/BreakdownRow';
import { getFilterLabel } from '../Report/filterOptions';
import { PagedList } from '../Report/PagedList';
import { SectionHeading } from '../UI/SectionHeading';

interface MemberWorkloadsProps {
  workloads: readonly MemberWorkload[];
  onSelect: (userId: string) => void;
}

interface WorkloadRowProps {
  workload: MemberWorkload;
  maxMs: number;
  onPress: () => void;
}

export function MemberWorkloads({ workloads, onSelect }: MemberWorkloadsProps) {
  const { t } = useTranslation();
  const maxMs = Math.max(...workloads.map((workload) => workload.workMs));
  return (
    <View>
      <SectionHeading title={t('analytics.workloadByMember')} />
      <PagedList
        items={workloads}
        renderItem={(workload) => (
          <WorkloadRow
            key={workload.userId}
            workload={workload}
            maxMs={maxMs}
            onPress={() => onSelect(workload.userId)}
          />
        )}
      />
    </View>
  );
}

function WorkloadRow({ workload, maxMs, onPress }: WorkloadRowProps) {
  const { t } = useTranslation();
  const name = useAppStore((state) => getFilterLabel(state, 'userId', workload.userId));
  const details = [
    t('report.billableDuration', { duration: formatHoursMinutes(workload.billableMs) }),
    t('breakCompliance.violationCount', { count: workload.violationCount }),
  ];
  return (
    <BreakdownRow
      title={name}
      subtitle={joinDetails(details)}
      workMs={workload.workMs}
      maxMs={maxMs}
      onPress={onPress}
    />
  );
}
