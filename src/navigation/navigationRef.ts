import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from '../types/routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();
