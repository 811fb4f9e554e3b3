import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useTextChangeHandler } from './useTextChangeHandler';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const handleChangeText = useTextChangeHandler(onChangeText);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textTertiary}
        value={value}
        onChangeText={handleChangeText}
        autoFocus={autoFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceMuted,
  },
  focused: { borderColor: palette.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
