import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { translator } from '../locales/translator';
import { TEXT_STYLES } from '../theme/tokens';
import type { RootRoutes } from '../types/routes';

export const RootStack = createNativeStackNavigator<RootRoutes>();

/** The defaults for a pushed screen, which uses the native header. */
export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // Not drawn, but a screen reader would otherwise announce the previous route's name.
  headerBackTitle: translator.t('browser.back'),
  headerTitleStyle: {
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.subtitle.fontSize,
  },
};

/** The options for a route that renders a `Sheet`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
