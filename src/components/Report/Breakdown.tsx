import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupReport, type Grouping, type Report } from '../../domain/reports/buildReport';
import { UNASSIGNED_ID } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useDerivedState, type DocumentState } from '../../hooks/useDerivedState';
import { joinDetails } from '../../locales/joinDetails';
import { formatMoney } from '../../locales/moneyFormats';
import { selectIsAdmin } from '../../store/selectors';
import { getProjectShades } from '../../theme/projectColors';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ReportParams } from '../../types/mainTabRoutes';
import { useIsRateMissing } from '../Rate/useIsRateMissing';
import { ChoiceChips } from '../UI/ChoiceChips';
import { SectionHeading } from '../UI/SectionHeading';
import { BreakdownRow } from './BreakdownRow';
import { getFilterLabel } from './filterOptions';
import { PagedList } from './PagedList';

const GROUPINGS = ['project', 'client'] as const;

interface BreakdownProps {
  report: Report;
  onOpenEntries: (params: ReportParams) => void;
}

function listRows(state: DocumentState, report: Report, grouping: Grouping) {
  return groupReport(report, grouping, state.tables).map((group) => {
    const id = group.id ?? UNASSIGNED_ID;
    const project = grouping === 'project' ? state.tables.projects.get(group.id) : undefined;
    return {
      id,
      totals: group.totals,
      name: getFilterLabel(state, `${grouping}Id`, id),
      clientName: project && state.tables.clients.get(project.client_id)?.name,
      project,
    };
  });
}

export function Breakdown({ report, onOpenEntries }: BreakdownProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const isAdmin = useAppStore(selectIsAdmin);
  const currency = useAppStore((state) => state.workspace.currency);
  const isRateMissing = useIsRateMissing();
  const [grouping, setGrouping] = useState<Grouping>('project');
  const rows = useDerivedState(
    useCallback((state) => listRows(state, report, grouping), [report, grouping]),
  );

  return (
    <View style={styles.section}>
      <SectionHeading title={t('report.breakdown')} />
      <ChoiceChips
        label={t('report.groupBy')}
        options={GROUPINGS.map((value) => ({ value, label: t(`report.grouping.${value}`) }))}
        value={grouping}
        onChange={setGrouping}
      />
      <PagedList
        items={rows}
        renderItem={({ id, totals, name, clientName, project }) => (
          <BreakdownRow
            key={id}
            title={name}
            subtitle={joinDetails([
              project && isRateMissing(project) && t('report.noRate'),
              isAdmin && totals.isProvisional && t('report.provisional'),
              // Last, so that a long name cannot truncate a caveat about the amount.
              clientName,
            ])}
            workMs={totals.workMs}
            maxMs={report.total.workMs}
            amountText={isAdmin ? formatMoney(totals.revenue, currency) : undefined}
            barColor={
              grouping === 'project' ? getProjectShades(project?.color, scheme).solid : undefined
            }
            onPress={() =>
              onOpenEntries(grouping === 'project' ? { projectId: id } : { clientId: id })
            }
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
