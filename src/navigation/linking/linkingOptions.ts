import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { SignedOutRoutes } from '../../types/accountRoutes';
import type { RootRoutes } from '../../types/routes';
import { SIGNED_OUT_PATHS, STACK_PATHS, TAB_PATHS } from './routePaths';

type RouteState = Parameters<typeof getPathFromState>[0];

/**
 * In a browser, Back can reset the whole state, and the fixed key keeps the background tasks mounted.
 * On a phone a key would make a link close the open screens.
 */
export const MAIN_ROUTE = { name: 'Main', key: Platform.OS === 'web' ? 'Main' : undefined };

const SIGNED_IN_CONFIG: NonNullable<LinkingOptions<RootRoutes>['config']> = {
  initialRouteName: 'Main',
  screens: {
    Main: {
      screens: {
        ...TAB_PATHS,
        // Directly after sign-in, the URL is still that of a signed-out screen.
        Timeline: { path: TAB_PATHS.Timeline, alias: ['', ...Object.values(SIGNED_OUT_PATHS)] },
      },
    },
    ...Object.fromEntries(Object.entries(STACK_PATHS).filter(([, path]) => path !== null)),
  },
};

/** Gives each query parameter one string value: a repeated one would parse to an array. */
function normalizeQuery(path: string): string {
  const [pathname = '', query] = path.split('?');
  if (!query) return pathname;
  return `${pathname}?${new URLSearchParams(Object.fromEntries(new URLSearchParams(query)))}`;
}

/** Returns the state for `path`. A pushed screen gets its own tab under it, for going back. */
function parsePath(path: string): PartialState<NavigationState> | undefined {
  const state = getStateFromPath(normalizeQuery(path), SIGNED_IN_CONFIG);
  if (!state) return undefined;
  const [mainRoute, ...pushedRoutes] = state.routes;
  const firstSegment = path.split('/').find(Boolean);
  const tabName = Object.entries(TAB_PATHS).find(([, tabPath]) => tabPath === firstSegment)?.[0];
  const tabState = mainRoute?.state ?? { routes: [{ name: tabName ?? 'Timeline' }] };
  return { ...state, routes: [{ ...MAIN_ROUTE, state: tabState }, ...pushedRoutes] };
}

/** Returns the path of the top screen. Sheets are left out: their params can hold users' text. */
function formatPath(state: RouteState): string {
  const routes = state.routes.filter((route) => route.name in SIGNED_IN_CONFIG.screens);
  // The stack also asks for the path of a sheet alone, for the back link of the route above it.
  if (routes.length === 0) return '/';
  return getPathFromState({ index: routes.length - 1, routes } as RouteState, SIGNED_IN_CONFIG);
}

/** Returns the link that launched the app, once: opening another workspace must not repeat it. */
function consumeLaunchUrl(): string | null {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export const SIGNED_IN_LINKING = {
  prefixes: ['daystint://'],
  config: SIGNED_IN_CONFIG,
  getInitialURL: consumeLaunchUrl,
  getStateFromPath: parsePath,
  getPathFromState: formatPath,
} satisfies LinkingOptions<RootRoutes>;

/** For the browser. On a phone, a link waits for `SIGNED_IN_LINKING`. */
export const SIGNED_OUT_LINKING = {
  prefixes: [],
  config: {
    initialRouteName: 'SignIn',
    // The wildcard keeps the URL of a signed-in screen, which then opens after sign-in.
    screens: { ...SIGNED_OUT_PATHS, SignIn: { path: SIGNED_OUT_PATHS.SignIn, alias: ['*'] } },
  },
  getInitialURL: () => null,
  getStateFromPath: (path, config) => getStateFromPath(normalizeQuery(path), config),
  // The query would hold the typed e-mail address.
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/\?.*/, ''),
} satisfies LinkingOptions<SignedOutRoutes>;
