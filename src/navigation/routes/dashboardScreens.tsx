import { translator } from '../../locales/translator';
import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { DashboardEditorSheet } from '../screens/DashboardEditorSheet';
import { DashboardLinkSheet } from '../screens/DashboardLinkSheet';
import { DashboardPreviewSheet } from '../screens/DashboardPreviewSheet';
import { DashboardsScreen } from '../screens/DashboardsScreen';

export const dashboardScreens = (
  <>
    <RootStack.Screen
      name="Dashboards"
      component={DashboardsScreen}
      options={{ title: translator.t('dashboards.title') }}
    />
    <RootStack.Group screenOptions={SHEET_OPTIONS}>
      <RootStack.Screen name="DashboardEditor" component={DashboardEditorSheet} />
      <RootStack.Screen name="DashboardLink" component={DashboardLinkSheet} />
      <RootStack.Screen name="DashboardPreview" component={DashboardPreviewSheet} />
    </RootStack.Group>
  </>
);
