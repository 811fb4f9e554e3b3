import { useTranslation } from 'react-i18next';

import { projectFieldsSchema } from '../../domain/documents/project';
import type { ProjectFormValues } from '../../domain/projects/projectForm';
import { useRequireFeature } from '../../hooks/useFeature';
import type { FormFields } from '../../hooks/useSheetForm';
import { AmountField } from '../Rate/AmountField';
import { NewRateFields } from '../Rate/NewRateFields';
import { SelectField } from '../UI/SelectField';

const BILLING_TYPES = projectFieldsSchema.shape.billing.options;

interface BillingFieldsProps {
  form: FormFields<ProjectFormValues>;
}

export function BillingFields({ form }: BillingFieldsProps) {
  const { t } = useTranslation();
  const requireFeature = useRequireFeature();
  const { values, initialValues, errors, changeValues } = form;

  async function handleBillingChange(billing: ProjectFormValues['billing']) {
    if (billing === values.billing) return;
    const isNewlyFixed = billing === 'fixed' && initialValues.billing !== 'fixed';
    if (isNewlyFixed && !(await requireFeature('fixedPrice'))) return;
    // The amount that is now hidden must neither be saved nor block saving with its error.
    changeValues({ billing, rate: initialValues.rate, price: initialValues.price });
  }

  return (
    <>
      <SelectField
        label={t('project.billing')}
        options={BILLING_TYPES.map((value) => ({
          value,
          label: t(`project.billingTypes.${value}`),
        }))}
        value={values.billing}
        onChange={handleBillingChange}
      />
      {values.billing === 'hourly' ? (
        <NewRateFields form={form} subjectType="project" inheritedClientId={values.client_id} />
      ) : (
        <AmountField
          label={t('project.price')}
          hint={t('project.priceHint')}
          value={values.price}
          error={errors.price}
          onChangeText={(price) => changeValues({ price })}
        />
      )}
    </>
  );
}
