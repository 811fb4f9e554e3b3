import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BreakViolation } from '../../domain/breaks/findBreakViolations';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { SPACING } from '../../theme/tokens';
import { BreakRuleRow } from '../Report/BreakRuleRow';
import { getFilterLabel } from '../Report/filterOptions';
import { PagedList } from '../Report/PagedList';
import { Icon } from '../UI/Icon';
import { ListRow } from '../UI/ListRow';
import { Notice } from '../UI/Notice';
import { SectionHeading } from '../UI/SectionHeading';

interface BreakComplianceProps {
  violations: readonly BreakViolation[];
  isTeamView: boolean;
}

export function BreakCompliance({ violations, isTeamView }: BreakComplianceProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeading title={t('breakCompliance.title')} />
      {violations.length === 0 ? (
        <Notice tone="success" message={t('breakCompliance.compliant')} />
      ) : (
        <Notice
          tone="warning"
          message={t('breakCompliance.violations', { count: violations.length })}
        />
      )}
      <View>
        <BreakRuleRow />
        <PagedList
          items={violations}
          renderItem={(violation) => (
            <ViolationRow
              key={`${violation.userId}/${violation.isoDate}`}
              {...violation}
              isTeamView={isTeamView}
            />
          )}
        />
      </View>
    </View>
  );
}

function ViolationRow({
  userId,
  isoDate,
  workedMs,
  breakMs,
  isTeamView,
}: BreakViolation & { isTeamView: boolean }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwnDay = useAppStore((state) => state.user.id === userId);
  const memberName = useAppStore((state) => getFilterLabel(state, 'userId', userId));
  // Both round towards the violation, so that a flagged day never reads as compliant.
  const summary = t(breakMs === 0 ? 'breakCompliance.dayWithoutBreak' : 'breakCompliance.day', {
    worked: formatHoursMinutes(Math.ceil(workedMs / MS_PER_MINUTE) * MS_PER_MINUTE),
    minutes: Math.floor(breakMs / MS_PER_MINUTE),
  });

  function handlePress() {
    // The timeline shows only the user's own entries.
    if (isOwnDay) navigation.popTo('Main', { screen: 'Timeline', params: { date: isoDate } });
    else navigation.navigate('ReportEntries', { from: isoDate, to: isoDate, userId });
  }

  return (
    <ListRow
      leading={<Icon name="warning-outline" color="warningText" />}
      title={formatDate(isoDate, 'weekdayDayMonthYear')}
      subtitle={isTeamView ? `${summary}\n${memberName}` : summary}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
