import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { IconButton } from '../UI/IconButton';
import { TextField, type TextFieldProps } from '../UI/TextField';

export function PasswordField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('credentials.password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'credentials.hidePassword' : 'credentials.showPassword')}
            color="textSecondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -SPACING.md },
});
