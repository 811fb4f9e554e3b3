import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStoreScope } from '../components/App/FocusedStoreScope';
import { TabIcon } from '../components/App/TabIcon';
import { TAB_BAR_HEIGHT } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { useTheme } from '../theme/useTheme';
import type { MainTabRoutes } from '../types/mainTabRoutes';
import { AgendaScreen } from './screens/AgendaScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TimelineScreen } from './screens/TimelineScreen';

const Tabs = createBottomTabNavigator<MainTabRoutes>();

function renderFocusedScope({ children }: { children: ReactNode }) {
  return <FocusedStoreScope>{children}</FocusedStoreScope>;
}

export function MainTabs() {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  return (
    <Tabs.Navigator
      // A browser's Back retraces every tab; Android's returns to the first one and then leaves.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={isWide ? () => null : undefined}
      screenOptions={({ route }) => ({
        headerShown: false,
        // A hidden tab would otherwise recompute its totals after every edit.
        freezeOnBlur: true,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarActiveTintColor: palette.text,
        tabBarInactiveTintColor: palette.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused }) => <TabIcon tabName={route.name} isSelected={focused} />,
      })}
    >
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Agenda" component={AgendaScreen} layout={renderFocusedScope} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} layout={renderFocusedScope} />
      <Tabs.Screen name="Reports" component={ReportsScreen} layout={renderFocusedScope} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
