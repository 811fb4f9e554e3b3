import { existsSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { context } from 'esbuild';

import { describeAiProvider } from '../dev/ai/selectAiProvider';
import { startCalendarServer } from '../dev/calendars/calendarServer';
import { CALENDAR_SERVER_PORT } from '../dev/calendars/calendarServerSettings';
import { DEMO_LOGINS, DEMO_PASSWORD, getDemoEmail } from '../dev/demo/demoLogins';
import { seedDemoLogins } from '../dev/demo/seedDemoLogins';
import { printMessage, startMailServer } from '../dev/mailServer';
import { MAIL_SERVER_PORT } from '../dev/mailSettings';
import firebaseConfig from '../firebase.dev.json';
import { runCommand } from './support/commands';
import { EMULATOR_ENVIRONMENT, EMULATOR_NAMES, runWithEmulators } from './support/emulators';
import { DEV_FUNCTIONS_BUNDLE } from './support/functionsBundle';
import { LOOPBACK_HOST, requireFreePort, waitUntilListening } from './support/ports';
import { SetupError, runScript } from './support/runScript';

const FLAGS = ['--lan', '--interactive'];
const METRO_PORT = 8081;
const DATA_DIRECTORY = '.emulator-data';
const SETTINGS_PATH = 'dev/.env';
const LAN_CONFIG_PATH = 'firebase.lan.json';

/** Copies the emulator configuration with other hosts, for which the Firebase CLI has no flag. */
function writeLanConfig(): string {
  const config = structuredClone(firebaseConfig);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return LAN_CONFIG_PATH;
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printSummary(isLan: boolean, aiProviderName: string): void {
  const phoneUrls = (isLan ? listLanAddresses() : [LOOPBACK_HOST]).map(
    (host) => `exp://${host}:${METRO_PORT}`,
  );
  const emulatorPorts = EMULATOR_NAMES.map(
    (name) => `${name} ${firebaseConfig.emulators[name].port}`,
  );
  const logins = DEMO_LOGINS.map(
    ({ name, summary }) => `  ${getDemoEmail(name).padEnd(26)}${summary}`,
  );
  console.log(`
Browser     http://localhost:${METRO_PORT}
Expo Go     ${phoneUrls.join(' or ')}
Emulators   ${emulatorPorts.join(', ')}; data is kept in ${DATA_DIRECTORY}
Network     ${isLan ? 'open to the local network' : 'this computer only; for a phone: npm run dev -- --lan'}
Mail        printed here
Calendars   demo meetings on port ${CALENDAR_SERVER_PORT}; connect in Settings
AiProvider  ${aiProviderName}

Test logins, all with the password ${DEMO_PASSWORD}
${logins.join('\n')}

Ctrl-C stops everything.
`);
}

function runExpo(isLan: boolean, isInteractive: boolean): Promise<void> {
  return runCommand(
    'expo',
    ['start', 'dev', isLan ? '--lan' : '--localhost', '--port', String(METRO_PORT)],
    {
      // Unless it is headless, Expo needs a display and downloads its desktop debugger.
      EXPO_UNSTABLE_HEADLESS: String(!isInteractive),
      EXPO_UNSTABLE_BONJOUR: String(isLan && isInteractive),
    },
  );
}

void runScript(async () => {
  const flags = process.argv.slice(2);
  const unknownFlag = flags.find((flag) => !FLAGS.includes(flag));
  if (unknownFlag)
    throw new SetupError(`Unknown option ${unknownFlag}. Options: ${FLAGS.join(', ')}`);
  const isLan = flags.includes('--lan');
  if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);
  const aiProviderName = describeAiProvider(process.env);
  await requireFreePort(METRO_PORT, 'Expo');
  await requireFreePort(MAIL_SERVER_PORT, 'the mail server');
  await requireFreePort(CALENDAR_SERVER_PORT, 'the calendar server');

  const configPath = isLan ? writeLanConfig() : undefined;
  const functionsBundler = await context(DEV_FUNCTIONS_BUNDLE);
  const stopMailServer = await startMailServer(printMessage);
  const calendarServer = await startCalendarServer();
  try {
    await runWithEmulators({ configPath, dataDirectory: DATA_DIRECTORY }, async () => {
      await seedDemoLogins(EMULATOR_ENVIRONMENT);
      await functionsBundler.watch();
      void waitUntilListening(METRO_PORT).then(() => printSummary(isLan, aiProviderName));
      await runExpo(isLan, flags.includes('--interactive'));
    });
  } finally {
    await Promise.all([functionsBundler.dispose(), stopMailServer(), calendarServer.close()]);
  }
});
