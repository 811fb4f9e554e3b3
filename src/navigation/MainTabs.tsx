import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/UI/Icon';
import { TAB_BAR_HEIGHT } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { MainTabRoutes } from '../types/mainTabRoutes';
import { AgendaScreen } from './screens/AgendaScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TimelineScreen } from './screens/TimelineScreen';

const TAB_ICONS = {
  Timeline: 'time',
  Agenda: 'list',
  Projects: 'folder',
  Reports: 'stats-chart',
  Settings: 'settings',
} as const;

const Tabs = createBottomTabNavigator<MainTabRoutes>();

export function MainTabs() {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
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
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} color="textTertiary" />
          ),
      })}
    >
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Agenda" component={AgendaScreen} />
      <Tabs.Screen name="Projects" component={ProjectsScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
