import { useTranslation } from 'react-i18next';

import type { FormFields } from '../../hooks/useSheetForm';
import { Button } from '../UI/Button';
import { TextField } from '../UI/TextField';

interface UniqueNameFieldProps {
  form: FormFields<{ name: string }>;
  /** Offers the client or project that already has the typed name. */
  duplicate?: { message: string; actionLabel: string; onPress: () => void };
}

export function UniqueNameField({ form, duplicate }: UniqueNameFieldProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('catalog.name')}
        autoFocus={form.initialValues.name === ''}
        returnKeyType="done"
        value={form.values.name}
        error={form.errors.name ?? duplicate?.message}
        onChangeText={(name) => form.changeValues({ name })}
      />
      {duplicate && (
        <Button
          label={duplicate.actionLabel}
          variant="secondary"
          isCompact
          onPress={duplicate.onPress}
        />
      )}
    </>
  );
}
