import type { z } from 'zod';

import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { pickEditableFields } from '../changes/editableFields';
import type { ParsedForm } from '../changes/parseForm';
import { DEFAULT_CLIENT_FIELDS, clientFieldsSchema, type ClientFields } from '../documents/client';
import type { AmountFormat } from '../money/amountText';
import { buildRateFormChanges, createRateFormSchema, getRateFormValues } from '../rates/rateForm';
import { buildClientCreation, buildClientUpdate } from './clientChanges';

type FormFields = Pick<ClientFields, 'name' | 'rewrite_style'>;

export function createClientFormSchema(format: AmountFormat) {
  return createRateFormSchema(format).extend(
    clientFieldsSchema.pick({ name: true, rewrite_style: true }).shape,
  );
}

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;
export type ParsedClientForm = ParsedForm<z.output<ClientFormSchema>>;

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

/** Creates the client `id`, or updates only the fields that the user edited. */
export function buildClientFormChanges(
  id: string,
  { fields, editedFields }: ParsedClientForm,
  context: ChangeContext,
): Change[] {
  return [
    context.tables.clients.getIncludingTombstone(id)
      ? buildClientUpdate(id, pickEditableFields('clients', editedFields))
      : buildClientCreation(id, pickFormFields(fields)),
    ...('rate' in editedFields ? buildRateFormChanges(id, fields, context) : []),
  ];
}
