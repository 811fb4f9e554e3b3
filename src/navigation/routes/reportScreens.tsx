import { translator } from '../../locales/translator';
import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { AnalyticsScreen } from '../screens/AnalyticsScreen';
import { BreakRuleSheet } from '../screens/BreakRuleSheet';
import { ReportEntriesScreen } from '../screens/ReportEntriesScreen';
import { ReportFilterSheet } from '../screens/ReportFilterSheet';
import { ReportRangeSheet } from '../screens/ReportRangeSheet';

export const reportScreens = (
  <>
    <RootStack.Screen
      name="ReportEntries"
      component={ReportEntriesScreen}
      options={{ title: translator.t('reportEntries.title') }}
    />
    <RootStack.Screen
      name="Analytics"
      component={AnalyticsScreen}
      options={{ title: translator.t('analytics.title') }}
    />
    <RootStack.Screen name="ReportRange" component={ReportRangeSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="ReportFilter" component={ReportFilterSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen name="BreakRule" component={BreakRuleSheet} options={SHEET_OPTIONS} />
  </>
);
