import { z } from 'zod';

import { workspaceFieldsSchema } from '../documents/workspace';
import { parseDurationMs } from '../entries/parseDurationMs';
import { formatHoursMinutes } from '../time/formatHoursMinutes';
import { MS_PER_HOUR } from '../time/units';
import type { BreakRule } from './findBreakViolations';

type BreakRuleValues = Record<keyof BreakRule, string>;

const WHOLE_NUMBER_PATTERN = /^\d+$/;

/** Unlike an entry's duration, a whole number here always means hours. */
function parseHours(text: string): number {
  if (WHOLE_NUMBER_PATTERN.test(text)) return Number(text);
  return (parseDurationMs(text) ?? NaN) / MS_PER_HOUR;
}

const { shape } = workspaceFieldsSchema;

export const breakRuleFormSchema = z.object({
  break_rule_after_hours: z
    .string()
    .trim()
    .transform(parseHours)
    .pipe(shape.break_rule_after_hours),
  break_rule_min_break_min: z
    .string()
    .trim()
    .regex(WHOLE_NUMBER_PATTERN)
    .transform(Number)
    .pipe(shape.break_rule_min_break_min),
});

export function getBreakRuleValues(rule: BreakRule): BreakRuleValues {
  const hours = rule.break_rule_after_hours;
  return {
    break_rule_after_hours: Number.isInteger(hours)
      ? String(hours)
      : formatHoursMinutes(hours * MS_PER_HOUR),
    break_rule_min_break_min: String(rule.break_rule_min_break_min),
  };
}
