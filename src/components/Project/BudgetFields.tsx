import { useTranslation } from 'react-i18next';

import { projectFieldsSchema } from '../../domain/documents/project';
import { parseBudgetHours, type ProjectFormValues } from '../../domain/projects/projectForm';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MS_PER_HOUR } from '../../domain/time/units';
import type { FormFields } from '../../hooks/useSheetForm';
import { useAmountFormat } from '../Rate/useAmountFormat';
import { ChoiceChips } from '../UI/ChoiceChips';
import { TextField } from '../UI/TextField';

const BUDGET_PERIODS = projectFieldsSchema.shape.budget_period.options;

interface BudgetFieldsProps {
  form: FormFields<ProjectFormValues>;
}

export function BudgetFields({ form }: BudgetFieldsProps) {
  const { t } = useTranslation();
  const { decimalSeparator } = useAmountFormat();
  const { values, errors, changeValues } = form;
  const hours = parseBudgetHours(values.budget_hours, decimalSeparator);
  return (
    <>
      <TextField
        label={t('budget.field')}
        hint={
          hours === null
            ? t('budget.fieldHint')
            : t('budget.parsed', { hours: formatHoursMinutes(hours * MS_PER_HOUR) })
        }
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={values.budget_hours}
        error={errors.budget_hours}
        onChangeText={(text) => changeValues({ budget_hours: text })}
      />
      {values.budget_hours !== '' && (
        <ChoiceChips
          label={t('budget.period')}
          options={BUDGET_PERIODS.map((value) => ({ value, label: t(`budget.periods.${value}`) }))}
          value={values.budget_period}
          onChange={(period) => changeValues({ budget_period: period })}
        />
      )}
    </>
  );
}
