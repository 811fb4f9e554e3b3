import { getClockMinutes, setClockMinutes } from '../../domain/time/clockTime';
import type { FieldProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Epoch milliseconds. */
  value: number;
  onChange: (timestamp: number) => void;
}

/** Replaces the date or the time of `value` with that of `picked`. A picked time has no seconds. */
export function mergePickedValue(mode: 'date' | 'time', value: number, picked: Date): number {
  return mode === 'date'
    ? new Date(value).setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate())
    : setClockMinutes(value, getClockMinutes(picked.getTime()));
}
