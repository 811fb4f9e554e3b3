import Constants from 'expo-constants';

/** Returns the computer that serves this bundle; on a phone, 127.0.0.1 is the phone itself. */
export function getEmulatorHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set; load the app from npm run dev');
  return new URL(`http://${hostUri}`).hostname;
}
