// Lets Expo's config loader import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

// This project serves JavaScript only. Native builds, with their icons and plugins, use the root.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  // Expo resolves a relative path against the working directory.
  web: { favicon: require.resolve('../assets/favicon.png') },
};

export default config;
