import { useTranslation } from 'react-i18next';

import { parseAmount } from '../../domain/money/amountText';
import { formatMoney } from '../../locales/moneyFormats';
import type { FieldProps } from '../UI/FieldFrame';
import { TextField } from '../UI/TextField';
import { Typography } from '../UI/Typography';
import { useAmountFormat } from './useAmountFormat';

interface AmountFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
  isHourly?: boolean;
  autoFocus?: boolean;
}

/** A field for money. It shows the parsed amount in place of `hint`. */
export function AmountField({ hint, isHourly, ...textFieldProps }: AmountFieldProps) {
  const { t } = useTranslation();
  const format = useAmountFormat();

  function getHint(): string | undefined {
    const parsed = parseAmount(textFieldProps.value, format);
    if (parsed.status !== 'ok' || parsed.amount === null) return hint;
    const amount = formatMoney(parsed.amount, format.currency);
    return isHourly ? t('rate.perHour', { amount }) : amount;
  }

  return (
    <TextField
      {...textFieldProps}
      hint={getHint()}
      inputMode="decimal"
      autoCorrect={false}
      accessory={<Typography color="textTertiary">{format.currency}</Typography>}
    />
  );
}
