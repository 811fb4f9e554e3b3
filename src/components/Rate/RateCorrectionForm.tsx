import { useTranslation } from 'react-i18next';

import type { RateHistory, RatePeriod } from '../../domain/documents/rate';
import { buildRateUpdate } from '../../domain/rates/rateChanges';
import {
  createRateCorrectionSchema,
  getRateCorrectionValues,
} from '../../domain/rates/rateCorrection';
import { correctRatePeriod, removeRatePeriod } from '../../domain/rates/rateHistory';
import type { RateSubject } from '../../domain/rates/rateSubject';
import { getRateFields } from '../../domain/revenue/pricing';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useConfirm } from '../../hooks/useChoice';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { usePricing } from '../../hooks/usePricing';
import { useSheetForm } from '../../hooks/useSheetForm';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { IsoDateField } from '../UI/IsoDateField';
import { Notice } from '../UI/Notice';
import { Sheet } from '../UI/Sheet';
import { SwitchRow } from '../UI/SwitchRow';
import { AmountField } from './AmountField';
import { describeRateImpact } from './describeImpact';
import { ImpactNotice } from './ImpactNotice';
import { useAmountFormat } from './useAmountFormat';

interface RateCorrectionFormProps {
  subject: RateSubject;
  period: RatePeriod;
}

export function RateCorrectionForm({ subject, period }: RateCorrectionFormProps) {
  const { t } = useTranslation();
  const context = useChangeContext();
  const pricing = usePricing();
  const confirm = useConfirm();
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const format = useAmountFormat();
  const history = getRateFields(pricing, subject.id).hourly_rate;
  const correctHistory = (corrected: RatePeriod) =>
    correctRatePeriod(history, period.effective_from, corrected);
  const buildChanges = (newHistory: RateHistory) =>
    buildRateUpdate(pricing, subject.id, { hourly_rate: newHistory });

  const { values, errors, parsed, changeValues, submitForm, allowClose } = useSheetForm({
    schema: createRateCorrectionSchema(period, format),
    getInitialValues: () => getRateCorrectionValues(period, context.now, format),
    async onSave({ fields }) {
      const newHistory = correctHistory(fields);
      if (!newHistory) return false;
      return applyChanges(buildChanges(newHistory), { undoMessage: t('rate.saved') });
    },
    onSaved: closeRoute,
  });
  const correctedHistory = parsed && correctHistory(parsed.fields);

  async function handleDelete() {
    const changes = buildChanges(removeRatePeriod(history, period.effective_from));
    const isConfirmed = await confirm({
      title: t('rate.deleteTitle'),
      message: describeRateImpact(subject, changes, context).message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await applyChanges(changes, { undoMessage: t('rate.deleted') }))) return;
    allowClose();
    closeRoute();
  }

  return (
    <Sheet
      title={t('rate.correct')}
      onClose={closeRoute}
      headerActions={
        <IconButton
          icon="trash-outline"
          color="dangerText"
          label={t('rate.delete')}
          onPress={handleDelete}
        />
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <AmountField
        label={t(`rate.titles.${subject.type}`)}
        hint={t(`rate.emptyPeriods.${subject.type}`)}
        isHourly
        value={values.amount}
        error={errors.amount}
        onChangeText={(amount) => changeValues({ amount })}
      />
      <SwitchRow
        title={t('rate.fromBeginning')}
        value={values.isFromBeginning}
        onChange={(isFromBeginning) => changeValues({ isFromBeginning })}
      />
      {!values.isFromBeginning && (
        <IsoDateField
          label={t('rate.date')}
          value={values.isoDate}
          onChange={(isoDate) => changeValues({ isoDate })}
        />
      )}
      {correctedHistory === null && <Notice tone="danger" message={t('rate.startTaken')} />}
      {correctedHistory && (
        <ImpactNotice subject={subject} changes={buildChanges(correctedHistory)} />
      )}
    </Sheet>
  );
}
