import type { z } from 'zod';

import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { getChangedFields } from '../changes/editableFields';
import { DEFAULT_CLIENT_FIELDS, clientFieldsSchema, type ClientFields } from '../documents/client';
import type { AmountFormat } from '../money/amountText';
import { buildRateUpdate } from '../rates/rateChanges';
import { applyRateForm, createRateFormSchema, getRateFormValues } from '../rates/rateForm';
import { selectPricing } from '../revenue/selectPricing';
import { buildClientCreation, buildClientUpdate } from './clientChanges';

type FormFields = Pick<ClientFields, 'name' | 'rewrite_style'>;

export function createClientFormSchema(format: AmountFormat) {
  return createRateFormSchema(format).extend(
    clientFieldsSchema.pick({ name: true, rewrite_style: true }).shape,
  );
}

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;

function pickFormFields({ name, rewrite_style }: FormFields): FormFields {
  return { name, rewrite_style };
}

/** Returns the values of the client `id`, or blank ones when it does not exist yet. */
export function getClientFormValues(
  id: string,
  context: ChangeContext,
  format: AmountFormat,
): z.input<ClientFormSchema> {
  return {
    ...pickFormFields(context.tables.clients.get(id) ?? { ...DEFAULT_CLIENT_FIELDS, name: '' }),
    ...getRateFormValues({ type: 'client', id }, context, format),
  };
}

/** Creates the client `id`, or updates only the fields in which `form` differs from `initialForm`. */
export function buildClientFormChanges(
  id: string,
  form: z.output<ClientFormSchema>,
  initialForm: z.output<ClientFormSchema>,
  context: ChangeContext,
): Change[] {
  const fields = pickFormFields(form);
  const clientChange = context.tables.clients.getIncludingTombstone(id)
    ? buildClientUpdate(id, getChangedFields(pickFormFields(initialForm), fields))
    : buildClientCreation(id, fields);
  if (form.rate === initialForm.rate) return [clientChange];

  const rateFields = { hourly_rate: applyRateForm(id, form, context) };
  return [clientChange, ...buildRateUpdate(selectPricing(context), id, rateFields)];
}
