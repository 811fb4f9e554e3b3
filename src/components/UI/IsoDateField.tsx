import { formatIsoDate, getDayRange } from '../../domain/time/days';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './FieldFrame';

interface IsoDateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string;
  onChange: (isoDate: string) => void;
}

export function IsoDateField({ value, onChange, ...fieldProps }: IsoDateFieldProps) {
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={getDayRange(value).start}
      onChange={(timestamp) => onChange(formatIsoDate(timestamp))}
    />
  );
}
