import { useTranslation } from 'react-i18next';

import { getRateAt } from '../../domain/revenue/getRateAt';
import { getRateFields, resolveRate } from '../../domain/revenue/pricing';
import { useChangeContext } from '../../hooks/useChangeContext';
import { usePricing } from '../../hooks/usePricing';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatMoney } from '../../locales/moneyFormats';
import { ListRow } from '../UI/ListRow';
import { useRateSubject } from './useRateSubject';

interface RateRowProps {
  /** A client, project or user id. */
  subjectId: string;
  title?: string;
}

/** Shows the current rate or cost of a subject, and opens its history. Empty for a member. */
export function RateRow({ subjectId, title }: RateRowProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { tables, workspace, now } = useChangeContext();
  const pricing = usePricing();
  const subject = useRateSubject(subjectId);
  if (!subject) return null;

  const history = getRateFields(pricing, subjectId).hourly_rate;
  const project = tables.projects.get(subjectId);
  const projectRate = project && resolveRate(pricing, project.id, now);
  const isInherited = projectRate?.source === 'client';
  const amount = isInherited ? projectRate.amount : getRateAt(history, now);
  const clientName = tables.clients.get(project?.client_id ?? null)?.name;

  return (
    <ListRow
      icon="pricetag-outline"
      title={title ?? t(`rate.titles.${subject.type}`)}
      subtitle={isInherited ? t('rate.inherited', { name: clientName }) : undefined}
      maxLineCount={2}
      value={
        amount === null
          ? t('rate.notSet')
          : t('rate.perHourShort', { amount: formatMoney(amount, workspace.currency) })
      }
      onPress={() =>
        navigation.navigate(history.length > 0 ? 'RateHistory' : 'NewRate', { subjectId })
      }
    />
  );
}
