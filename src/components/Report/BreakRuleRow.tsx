import { useTranslation } from 'react-i18next';

import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsOwner } from '../../store/selectors';
import { ListRow } from '../UI/ListRow';

/** Shows the workspace's break rule. Its owner can tap to edit it. */
export function BreakRuleRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOwner = useAppStore(selectIsOwner);
  const minutes = useAppStore((state) => state.workspace.break_rule_min_break_min);
  const afterHours = useAppStore((state) => state.workspace.break_rule_after_hours);
  const summary =
    minutes === 0
      ? t('breakRule.off')
      : t('breakRule.summary', { minutes, worked: formatHoursMinutes(afterHours * MS_PER_HOUR) });
  return (
    <ListRow
      icon="cafe-outline"
      title={t('breakRule.title')}
      subtitle={isOwner ? summary : `${summary}. ${t('breakRule.ownerOnly')}`}
      onPress={isOwner ? () => navigation.navigate('BreakRule') : undefined}
    />
  );
}
