import { useMemo } from 'react';

import type { AmountFormat } from '../../domain/money/amountText';
import { useAppStore } from '../../hooks/useAppStore';
import { getAmountFormat } from '../../locales/moneyFormats';

/** Returns how amounts are typed in this workspace on this device. */
export function useAmountFormat(): AmountFormat {
  const currency = useAppStore((state) => state.workspace.currency);
  return useMemo(() => getAmountFormat(currency), [currency]);
}
