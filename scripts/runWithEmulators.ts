import { spawnSync } from 'node:child_process';

// Usage: runWithEmulators.ts <emulator list> <command> [arguments]

const [emulatorList = '', ...commandArguments] = process.argv.slice(2);
const command = commandArguments
  .map((argument) => `'${argument.replaceAll("'", "'\\''")}'`)
  .join(' ');

const { status } = spawnSync(
  'firebase',
  [
    'emulators:exec',
    '--config',
    'firebase.dev.json',
    '--project',
    'demo-daystint',
    '--only',
    emulatorList,
    '--log-verbosity',
    'QUIET',
    command,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      CI: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  },
);
process.exitCode = status ?? 1;
