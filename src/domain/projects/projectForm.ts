import { z } from 'zod';

import type { Change } from '../changes/change';
import type { ChangeContext } from '../changes/changeContext';
import { pickEditableFields } from '../changes/editableFields';
import type { ParsedForm } from '../changes/parseForm';
import { projectFieldsSchema, type ProjectFields } from '../documents/project';
import { parseDurationMs } from '../entries/parseDurationMs';
import { createAmountTextSchema, formatAmountText, type AmountFormat } from '../money/amountText';
import { parseDecimal } from '../money/parseDecimal';
import { buildRateUpdate } from '../rates/rateChanges';
import { applyRateForm, createRateFormSchema, getRateFormValues } from '../rates/rateForm';
import { getRateFields } from '../revenue/pricing';
import { selectPricing } from '../revenue/selectPricing';
import { formatHoursMinutes } from '../time/formatHoursMinutes';
import { MS_PER_HOUR } from '../time/units';
import { buildProjectCreation, buildProjectUpdate } from './projectChanges';

type FormFields = Omit<ProjectFields, 'status' | 'member_ids'>;

/** Unlike the duration of an entry, a bare number is always hours here: 60 is 60:00. */
export function parseBudgetHours(text: string, decimalSeparator: string): number | null {
  const hours = parseDecimal(text, decimalSeparator) ?? (parseDurationMs(text) ?? 0) / MS_PER_HOUR;
  return projectFieldsSchema.shape.budget_hours.safeParse(hours).data ?? null;
}

function formatBudgetText(hours: number | null): string {
  if (hours === null) return '';
  return Number.isInteger(hours) ? String(hours) : formatHoursMinutes(hours * MS_PER_HOUR);
}

export function createProjectFormSchema(format: AmountFormat) {
  return createRateFormSchema(format).extend({
    ...projectFieldsSchema.omit({ status: true, member_ids: true }).shape,
    price: createAmountTextSchema(format),
    budget_hours: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || parseBudgetHours(text, format.decimalSeparator) !== null,
        'budgetInvalid',
      )
      .transform((text) => parseBudgetHours(text, format.decimalSeparator)),
  });
}

export type ProjectFormValues = z.input<ReturnType<typeof createProjectFormSchema>>;
export type ParsedProjectForm = ParsedForm<z.output<ReturnType<typeof createProjectFormSchema>>>;

function pickFormFields(source: FormFields): FormFields {
  const { name, client_id, color, billing, billable, budget_hours, budget_period } = source;
  return { name, client_id, color, billing, billable, budget_hours, budget_period };
}

export function getProjectFormValues(
  id: string,
  fields: FormFields,
  context: ChangeContext,
  format: AmountFormat,
): ProjectFormValues {
  return {
    ...pickFormFields(fields),
    ...getRateFormValues({ type: 'project', id }, context, format),
    price: formatAmountText(getRateFields(selectPricing(context), id).fixed_price, format),
    budget_hours: formatBudgetText(fields.budget_hours),
  };
}

/** Creates the project `id`, or updates only the fields that the user edited. */
export function buildProjectFormChanges(
  id: string,
  { fields, editedFields }: ParsedProjectForm,
  context: ChangeContext,
): Change[] {
  return [
    context.tables.projects.getIncludingTombstone(id)
      ? buildProjectUpdate(id, pickEditableFields('projects', editedFields))
      : buildProjectCreation(id, pickFormFields(fields)),
    ...buildRateUpdate(selectPricing(context), id, {
      ...('rate' in editedFields && { hourly_rate: applyRateForm(id, fields, context) }),
      ...('price' in editedFields && { fixed_price: fields.price }),
    }),
  ];
}
