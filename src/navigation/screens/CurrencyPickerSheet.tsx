import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { SelectField } from '../../components/UI/SelectField';
import { Sheet } from '../../components/UI/Sheet';
import { getCurrencyDigits } from '../../domain/money/currencies';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useChoice';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { formatMoney } from '../../locales/moneyFormats';

const EXAMPLE_AMOUNT = 100;

export function CurrencyPickerSheet() {
  const { t } = useTranslation();
  const workspace = useAppStore((state) => state.workspace);
  const applyChanges = useApplyChanges();
  const confirm = useConfirm();
  const closeRoute = useCloseRoute();
  const [currency, setCurrency] = useState(workspace.currency);

  const names = t('currencyNames', { returnObjects: true });
  const options = Object.entries(names).map(([code, name]) => ({
    value: code,
    label: `${code} · ${name}`,
  }));
  // The first currency comes from the device, which can name one that is not listed.
  if (!(workspace.currency in names))
    options.unshift({ value: workspace.currency, label: workspace.currency });

  async function handleSave() {
    const losesDigits = getCurrencyDigits(currency) < getCurrencyDigits(workspace.currency);
    const message = t('moneySettings.relabelMessage', {
      before: formatMoney(EXAMPLE_AMOUNT, workspace.currency),
      after: formatMoney(EXAMPLE_AMOUNT, currency),
    });
    const isConfirmed = await confirm({
      title: t('moneySettings.relabelTitle', { currency }),
      message: losesDigits
        ? `${message} ${t('moneySettings.roundingNote', { currency })}`
        : message,
      confirmLabel: t('moneySettings.relabelConfirm'),
    });
    if (!isConfirmed) return;

    const isSaved = await applyChanges(
      [{ type: 'update', collection: 'workspaces', id: workspace.id, fields: { currency } }],
      { undoMessage: t('moneySettings.changed', { currency }) },
    );
    if (isSaved) closeRoute();
  }

  return (
    <Sheet
      title={t('moneySettings.currency')}
      onClose={closeRoute}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={currency === workspace.currency}
          onPress={handleSave}
        />
      }
    >
      <SelectField
        label={t('moneySettings.currencyField')}
        options={options}
        value={currency}
        onChange={setCurrency}
        isInitiallyOpen
      />
    </Sheet>
  );
}
