import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { EntryEditorSheet } from '../screens/EntryEditorSheet';
import { ProjectPickerSheet } from '../screens/ProjectPickerSheet';

export const entryScreens = (
  <>
    <RootStack.Screen
      name="EntryEditor"
      component={EntryEditorSheet}
      // Otherwise opening another entry from a notice would replace the form that is being edited.
      getId={({ params }) => ('entryId' in params ? params.entryId : 'new')}
      options={SHEET_OPTIONS}
    />
    <RootStack.Screen name="ProjectPicker" component={ProjectPickerSheet} options={SHEET_OPTIONS} />
  </>
);
