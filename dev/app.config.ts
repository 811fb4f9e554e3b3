// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// This project serves JavaScript only: native builds, and so config plugins, belong to the root.
const config: ExpoConfig = { ...appConfig, plugins: [] };

export default config;
