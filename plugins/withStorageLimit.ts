import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** 100,000 entries take about 53 MB, and an admin's phone stores the whole team's. */
const STORAGE_LIMIT_MB = 1024;

/** Raises AsyncStorage's total limit on Android, which is 6 MB by default. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });

export default withStorageLimit;
