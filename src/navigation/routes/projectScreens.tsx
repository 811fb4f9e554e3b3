import { translator } from '../../locales/translator';
import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { BilledThroughSheet } from '../screens/BilledThroughSheet';
import { ClientDetailScreen } from '../screens/ClientDetailScreen';
import { ClientEditorSheet } from '../screens/ClientEditorSheet';
import { CurrencyPickerSheet } from '../screens/CurrencyPickerSheet';
import { NewRateSheet } from '../screens/NewRateSheet';
import { ProjectDetailScreen } from '../screens/ProjectDetailScreen';
import { ProjectEditorSheet } from '../screens/ProjectEditorSheet';
import { ProjectEntriesScreen } from '../screens/ProjectEntriesScreen';
import { RateCorrectionSheet } from '../screens/RateCorrectionSheet';
import { RateHistorySheet } from '../screens/RateHistorySheet';
import { TodoEditorSheet } from '../screens/TodoEditorSheet';

export const projectScreens = (
  <>
    <RootStack.Screen
      name="ProjectDetail"
      component={ProjectDetailScreen}
      options={{ title: translator.t('project.title') }}
    />
    <RootStack.Screen
      name="ProjectEntries"
      component={ProjectEntriesScreen}
      options={{ title: translator.t('project.entries') }}
    />
    <RootStack.Screen
      name="ClientDetail"
      component={ClientDetailScreen}
      options={{ title: translator.t('client.title') }}
    />
    <RootStack.Group screenOptions={SHEET_OPTIONS}>
      <RootStack.Screen name="ProjectEditor" component={ProjectEditorSheet} />
      <RootStack.Screen name="ClientEditor" component={ClientEditorSheet} />
      <RootStack.Screen name="BilledThrough" component={BilledThroughSheet} />
      <RootStack.Screen name="TodoEditor" component={TodoEditorSheet} />
      <RootStack.Screen name="RateHistory" component={RateHistorySheet} />
      <RootStack.Screen name="NewRate" component={NewRateSheet} />
      <RootStack.Screen name="RateCorrection" component={RateCorrectionSheet} />
      <RootStack.Screen name="CurrencyPicker" component={CurrencyPickerSheet} />
    </RootStack.Group>
  </>
);
