import { NavigationContainer } from '@react-navigation/native';

import { useSession } from '../hooks/useSession';
import { translator } from '../locales/translator';
import { BackgroundTasks } from './BackgroundTasks';
import { MAIN_ROUTE, SIGNED_IN_LINKING } from './linking/linkingOptions';
import { usePageTitle } from './linking/usePageTitle';
import { MainTabs } from './MainTabs';
import { navigationRef } from './navigationRef';
import { RootStack, SCREEN_OPTIONS, SHEET_OPTIONS } from './rootStack';
import { accountScreens } from './routes/accountScreens';
import { calendarScreens } from './routes/calendarScreens';
import { csvScreens } from './routes/csvScreens';
import { dashboardScreens } from './routes/dashboardScreens';
import { entryScreens } from './routes/entryScreens';
import { planScreens } from './routes/planScreens';
import { projectScreens } from './routes/projectScreens';
import { reportScreens } from './routes/reportScreens';
import { rewriteScreens } from './routes/rewriteScreens';
import { teamScreens } from './routes/teamScreens';
import { timelineScreens } from './routes/timelineScreens';
import { timerScreens } from './routes/timerScreens';
import { voiceScreens } from './routes/voiceScreens';
import { RouteToasts } from './RouteToasts';
import { ChoiceSheet } from './screens/ChoiceSheet';
import { NotFoundScreen } from './screens/NotFoundScreen';
import { OptionPickerSheet } from './screens/OptionPickerSheet';
import { useNavigationTheme } from './useNavigationTheme';
import { WorkspaceLayout } from './WorkspaceLayout';

export function RootNavigator() {
  const theme = useNavigationTheme();
  const pageTitle = usePageTitle();
  const { session } = useSession();
  // After a switch the URL belongs to the previous workspace.
  const isUrlStale = session.status === 'ready' && session.isAfterSwitch;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={isUrlStale ? { routes: [MAIN_ROUTE] } : undefined}
      linking={SIGNED_IN_LINKING}
      documentTitle={pageTitle}
    >
      <RootStack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ children }) => <WorkspaceLayout>{children}</WorkspaceLayout>}
      >
        <RootStack.Screen name="Main" options={{ headerShown: false }} component={MainScreen} />
        {accountScreens}
        {calendarScreens}
        {csvScreens}
        {dashboardScreens}
        {entryScreens}
        {planScreens}
        {projectScreens}
        {reportScreens}
        {rewriteScreens}
        {teamScreens}
        {timelineScreens}
        {timerScreens}
        {voiceScreens}
        <RootStack.Screen name="Choice" component={ChoiceSheet} options={SHEET_OPTIONS} />
        <RootStack.Screen
          name="OptionPicker"
          component={OptionPickerSheet}
          options={SHEET_OPTIONS}
        />
        <RootStack.Screen
          name="NotFound"
          component={NotFoundScreen}
          options={{ title: translator.t('notFound.title') }}
        />
      </RootStack.Navigator>
      <RouteToasts />
    </NavigationContainer>
  );
}

/** The first route. It stays mounted under every other one. */
function MainScreen() {
  return (
    <>
      <MainTabs />
      <BackgroundTasks />
    </>
  );
}
