import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { InactivitySheet } from '../screens/InactivitySheet';
import { TimerEndSheet } from '../screens/TimerEndSheet';
import { TimerSheet } from '../screens/TimerSheet';

export const timerScreens = (
  <>
    <RootStack.Screen name="Timer" component={TimerSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="TimerEnd" component={TimerEndSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="Inactivity" component={InactivitySheet} options={SHEET_OPTIONS} />
  </>
);
