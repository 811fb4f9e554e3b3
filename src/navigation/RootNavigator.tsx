import { NavigationContainer } from '@react-navigation/native';

import { BackgroundTasks } from './BackgroundTasks';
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
import { OptionPickerSheet } from './screens/OptionPickerSheet';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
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
