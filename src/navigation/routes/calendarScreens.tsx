import { translator } from '../../locales/translator';
import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { CalendarSelectionSheet } from '../screens/CalendarSelectionSheet';
import { CalendarsScreen } from '../screens/CalendarsScreen';
import { ExternalEventEditorSheet } from '../screens/ExternalEventEditorSheet';
import { ExternalEventSheet } from '../screens/ExternalEventSheet';

export const calendarScreens = (
  <>
    <RootStack.Screen
      name="Calendars"
      component={CalendarsScreen}
      options={{ title: translator.t('calendars.title') }}
    />
    <RootStack.Screen
      name="CalendarSelection"
      component={CalendarSelectionSheet}
      options={SHEET_OPTIONS}
    />
    <RootStack.Screen name="ExternalEvent" component={ExternalEventSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen
      name="ExternalEventEditor"
      component={ExternalEventEditorSheet}
      options={SHEET_OPTIONS}
    />
  </>
);
