import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../UI/TextField';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('credentials.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers and saves a password only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
