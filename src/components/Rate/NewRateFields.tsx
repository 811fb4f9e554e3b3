import { useTranslation } from 'react-i18next';

import { RATE_SCOPES, type RateFormValues } from '../../domain/rates/rateForm';
import type { RateSubject } from '../../domain/rates/rateSubject';
import { getRateAt } from '../../domain/revenue/getRateAt';
import { getRateFields } from '../../domain/revenue/pricing';
import { selectPricing } from '../../domain/revenue/selectPricing';
import { useChangeContext } from '../../hooks/useChangeContext';
import type { FormFields } from '../../hooks/useSheetForm';
import { formatMoney } from '../../locales/moneyFormats';
import { ChoiceChips } from '../UI/ChoiceChips';
import { FieldFrame } from '../UI/FieldFrame';
import { IsoDateField } from '../UI/IsoDateField';
import { AmountField } from './AmountField';

interface NewRateFieldsProps {
  form: FormFields<RateFormValues>;
  subjectType: RateSubject['type'];
  /** The client whose rate applies while the field is empty. */
  inheritedClientId?: string | null;
  autoFocus?: boolean;
}

/** An hourly amount and, unless it is a first rate, the question from when a new one applies. */
export function NewRateFields({
  form,
  subjectType,
  inheritedClientId = null,
  autoFocus,
}: NewRateFieldsProps) {
  const { t } = useTranslation();
  const context = useChangeContext();
  const { values, initialValues, errors, changeValues } = form;
  const asksForStart = initialValues.rateScope !== 'allTime' && values.rate !== initialValues.rate;

  function getHint(): string {
    const client = context.tables.clients.get(inheritedClientId);
    const history = getRateFields(selectPricing(context), inheritedClientId).hourly_rate;
    const inheritedAmount = getRateAt(history, context.now);
    if (!client || inheritedAmount === null) return t(`rate.hints.${subjectType}`);
    const amount = formatMoney(inheritedAmount, context.workspace.currency);
    return t('rate.inheritHint', { amount, name: client.name });
  }

  return (
    <>
      <AmountField
        label={t(`rate.titles.${subjectType}`)}
        hint={getHint()}
        isHourly
        autoFocus={autoFocus}
        value={values.rate}
        error={errors.rate}
        onChangeText={(rate) => changeValues({ rate })}
      />
      {asksForStart && (
        <FieldFrame label={t('rate.scope')}>
          <ChoiceChips
            label={t('rate.scope')}
            options={RATE_SCOPES.map((value) => ({ value, label: t(`rate.scopes.${value}`) }))}
            value={values.rateScope}
            onChange={(rateScope) => changeValues({ rateScope })}
          />
        </FieldFrame>
      )}
      {asksForStart && values.rateScope === 'date' && (
        <IsoDateField
          label={t('rate.date')}
          value={values.rateDate}
          onChange={(rateDate) => changeValues({ rateDate })}
        />
      )}
    </>
  );
}
