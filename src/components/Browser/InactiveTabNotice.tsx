import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FONT_ASSETS } from '../../theme/fonts';
import { SPACING } from '../../theme/tokens';
import { BrandMark } from '../UI/BrandMark';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { ScreenLayout } from '../UI/ScreenLayout';
import { Typography } from '../UI/Typography';

const RESPONSE_TIMEOUT_MS = 5000;

interface InactiveTabNoticeProps {
  isRequesting: boolean;
  onUseHere: () => void;
}

export function InactiveTabNotice({ isRequesting, onUseHere }: InactiveTabNoticeProps) {
  const { t } = useTranslation();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    if (!isRequesting) return;
    const timer = setTimeout(() => setIsTimedOut(true), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRequesting]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ScreenLayout>
      <View style={styles.content}>
        <BrandMark />
        <Typography role="heading" variant="title" isCentered>
          {t('inactiveTab.title')}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {t('inactiveTab.message')}
        </Typography>
        <Button
          label={t('inactiveTab.useHere')}
          isLoading={isRequesting && !isTimedOut}
          onPress={onUseHere}
          style={styles.button}
        />
        {isTimedOut && <Notice tone="warning" message={t('inactiveTab.noResponse')} />}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  button: { minWidth: 200, marginTop: SPACING.sm },
});
