import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sidebar } from '../components/Browser/Sidebar';
import { SPACING } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import type { MainTabRoutes } from '../types/mainTabRoutes';
import { MAIN_ROUTE } from './linking/linkingOptions';
import { TAB_PATHS } from './linking/routePaths';
import { navigationRef, subscribeToRoutes } from './navigationRef';
import type { WorkspaceLayoutProps } from './WorkspaceLayout';

const MAX_CONTENT_WIDTH = 840;

/** In a wide window, puts the sidebar beside the navigator and limits the width of its screens. */
export function WorkspaceLayout({ children }: WorkspaceLayoutProps) {
  const isWide = useIsWideLayout();
  const selectedTabName = useSyncExternalStore(subscribeToRoutes, getSelectedTabName);
  // The views around `children` are the same at every width, so that resizing keeps all state.
  return (
    <View style={styles.row}>
      {isWide && <Sidebar selectedTabName={selectedTabName} onSelect={openTab} />}
      <View style={styles.pane}>
        <View style={[styles.content, isWide && styles.wideContent]}>{children}</View>
      </View>
    </View>
  );
}

function getTabState() {
  return navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.state : undefined;
}

function getSelectedTabName(): string | undefined {
  const tabState = getTabState();
  return tabState?.routes[tabState.index ?? 0]?.name;
}

function openTab(tabName: keyof MainTabRoutes): void {
  if (navigationRef.getRootState()?.index === 0) {
    // `merge` keeps the tab's date and filters, as the tab bar does.
    navigationRef.navigate('Main', { screen: tabName, merge: true });
    return;
  }
  const tabNames = Object.keys(TAB_PATHS);
  const routes = tabNames.map((name) => {
    const route = getTabState()?.routes.find((tabRoute) => tabRoute.name === name);
    return { name, key: route?.key, params: route?.params };
  });
  const index = tabNames.indexOf(tabName);
  // Popping a pushed screen would erase its history entry, and Back would skip it. A reset
  // replaces the current entry, so that entry is duplicated first.
  history.pushState(null, '');
  navigationRef.resetRoot({ routes: [{ ...MAIN_ROUTE, state: { index, routes } }] });
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
  wideContent: { maxWidth: MAX_CONTENT_WIDTH, paddingTop: SPACING.xs },
});
