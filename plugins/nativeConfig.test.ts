import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

let infoPlist;
let entitlements;
let manifest;
let gradleProperties;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  entitlements = ios.entitlements;
  manifest = android.manifest.manifest;
  gradleProperties = android.gradleProperties;
});

test('the iOS app explains its use of the microphone and calendars, and uses nothing else', () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSMicrophoneUsageDescription: expect.stringMatching(/^Daystint uses the microphone/),
    NSCalendarsUsageDescription: expect.stringMatching(/^Daystint shows your events/),
    NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Daystint shows your events/),
    // expo-dev-launcher removes this one from a release build.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
});

test('the iOS app declares no background mode', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('the iOS app requests no entitlement', () => {
  expect(entitlements).toEqual({});
});

test('iOS backups include AsyncStorage', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the Android manifest requests only the network, haptics and the microphone', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissionNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
  ]);
});

test('the Android build raises the AsyncStorage limit', () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('Android backups are on, with the rules in backupRules', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['backup_rules.xml', 'data_extraction_rules.xml'])(
  '%s includes the AsyncStorage database',
  (fileName) => {
    expect(readFileSync(`plugins/backupRules/${fileName}`, 'utf8')).toContain(
      '<include domain="database" path="." />',
    );
  },
);
