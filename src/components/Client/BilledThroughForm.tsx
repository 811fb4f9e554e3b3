import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildClientUpdate } from '../../domain/clients/clientChanges';
import { getUnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import { formatIsoDate, getMonthRange } from '../../domain/time/days';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useToday } from '../../hooks/useClock';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { usePricing } from '../../hooks/usePricing';
import { formatDate } from '../../locales/dateFormats';
import { formatMoney } from '../../locales/moneyFormats';
import { Button } from '../UI/Button';
import { ChoiceChips } from '../UI/ChoiceChips';
import { FigureGrid, type Figure } from '../UI/FigureGrid';
import { IsoDateField } from '../UI/IsoDateField';
import { Sheet } from '../UI/Sheet';
import { useClientEntries } from './useClientEntries';

interface BilledThroughFormProps {
  client: Client;
}

export function BilledThroughForm({ client }: BilledThroughFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const pricing = usePricing();
  const entries = useClientEntries(client.id);
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const [isoDate, setIsoDate] = useState(today);
  const isFutureDate = isoDate > today;

  function getUnbilledFigure(label: string, billedThrough: string | null): Figure {
    const { revenue, workMs } = getUnbilledTime(entries, pricing, billedThrough).total;
    const value = formatMoney(revenue, pricing.workspace.currency);
    return { label, value, note: formatHoursMinutes(workMs) };
  }

  async function saveDate(billedThrough: string | null) {
    const change = buildClientUpdate(client.id, { billed_through: billedThrough });
    const undoMessage =
      billedThrough === null
        ? t('unbilled.cleared')
        : t('unbilled.billedThrough', { date: formatDate(billedThrough, 'dayMonthYear') });
    if (await applyChanges([change], { undoMessage })) closeRoute();
  }

  return (
    <Sheet
      title={t('unbilled.markBilled')}
      onClose={closeRoute}
      footer={
        <>
          <Button
            label={t('unbilled.confirm')}
            isDisabled={isFutureDate}
            onPress={() => saveDate(isoDate)}
          />
          {client.billed_through !== null && (
            <Button
              label={t('unbilled.clear')}
              variant="text"
              isCompact
              onPress={() => saveDate(null)}
            />
          )}
        </>
      }
    >
      <IsoDateField
        label={t('unbilled.date')}
        error={isFutureDate ? t('unbilled.futureDate') : undefined}
        hint={isoDate === today ? t('unbilled.todayHint') : undefined}
        value={isoDate}
        onChange={setIsoDate}
      />
      <ChoiceChips
        label={t('unbilled.shortcuts')}
        options={[
          { value: today, label: t('unbilled.today') },
          {
            value: formatIsoDate(getMonthRange(today).start - 1),
            label: t('unbilled.endOfLastMonth'),
          },
        ]}
        value={isoDate}
        onChange={setIsoDate}
      />
      <FigureGrid
        figures={[
          getUnbilledFigure(t('unbilled.before'), client.billed_through),
          getUnbilledFigure(t('unbilled.after'), isoDate),
        ]}
      />
    </Sheet>
  );
}
