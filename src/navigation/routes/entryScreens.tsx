import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { EntryEditorSheet } from '../screens/EntryEditorSheet';
import { ProjectPickerSheet } from '../screens/ProjectPickerSheet';

export const entryScreens = (
  <>
    <RootStack.Screen name="EntryEditor" component={EntryEditorSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="ProjectPicker" component={ProjectPickerSheet} options={SHEET_OPTIONS} />
  </>
);
