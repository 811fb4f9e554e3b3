import { translator } from '../../locales/translator';
import { RootStack } from '../rootStack';
import { CsvImportScreen } from '../screens/CsvImportScreen';

export const csvScreens = (
  <RootStack.Screen
    name="CsvImport"
    component={CsvImportScreen}
    options={{ title: translator.t('csvImport.title') }}
  />
);
