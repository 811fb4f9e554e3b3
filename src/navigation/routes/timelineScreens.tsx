import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { MonthPickerSheet } from '../screens/MonthPickerSheet';
import { SplitEntrySheet } from '../screens/SplitEntrySheet';

export const timelineScreens = (
  <>
    <RootStack.Screen name="MonthPicker" component={MonthPickerSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="SplitEntry" component={SplitEntrySheet} options={SHEET_OPTIONS} />
  </>
);
