import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Daystint',
  slug: 'daystint',
  scheme: 'daystint',
  userInterfaceStyle: 'automatic',
};

export default config;
