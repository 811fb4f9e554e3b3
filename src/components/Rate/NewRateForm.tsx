import { useTranslation } from 'react-i18next';

import {
  buildRateFormChanges,
  createRateFormSchema,
  getRateFormValues,
} from '../../domain/rates/rateForm';
import type { RateSubject } from '../../domain/rates/rateSubject';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';
import { Button } from '../UI/Button';
import { Sheet } from '../UI/Sheet';
import { ImpactNotice } from './ImpactNotice';
import { NewRateFields } from './NewRateFields';
import { useAmountFormat } from './useAmountFormat';

interface NewRateFormProps {
  subject: RateSubject;
}

export function NewRateForm({ subject }: NewRateFormProps) {
  const { t } = useTranslation();
  const context = useChangeContext();
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const format = useAmountFormat();
  const form = useSheetForm({
    schema: createRateFormSchema(format),
    getInitialValues: () => getRateFormValues(subject, context, format),
    onSave: ({ fields }) =>
      applyChanges(buildRateFormChanges(subject.id, fields, context), {
        undoMessage: t('rate.saved'),
      }),
    onSaved: closeRoute,
  });
  const isEdited = form.values.rate !== form.initialValues.rate;

  return (
    <Sheet
      title={t('rate.new')}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} isDisabled={!isEdited} onPress={form.submitForm} />}
    >
      <NewRateFields
        form={form}
        autoFocus
        subjectType={subject.type}
        inheritedClientId={context.tables.projects.get(subject.id)?.client_id}
      />
      {isEdited && form.parsed && (
        <ImpactNotice
          subject={subject}
          changes={buildRateFormChanges(subject.id, form.parsed.fields, context)}
        />
      )}
    </Sheet>
  );
}
