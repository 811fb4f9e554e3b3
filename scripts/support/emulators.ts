import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { build } from 'esbuild';

import { EMULATOR_OPTIONS } from '../../dev/emulators';
import { emulators } from '../../firebase.dev.json';
import { requireExecutable, type Environment } from './commands';
import { DEV_FUNCTIONS_BUNDLE } from './functionsBundle';
import { isRoutineLogLine } from './isRoutineLogLine';
import { LOOPBACK_HOST, requireFreePort } from './ports';
import { SetupError, interruptSignal } from './runScript';

export const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

/** Points firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_OPTIONS.projectId,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.firestore.port}`,
};

/** Makes the functions use their fakes, whatever the developer's shell exports. */
export const NO_MODEL_ENVIRONMENT = {
  LLM_BASE_URL: undefined,
  LLM_MODEL: undefined,
  TRANSCRIPTION_BASE_URL: undefined,
  TRANSCRIPTION_MODEL: undefined,
};

const READY_TEXT = 'All emulators ready';

interface EmulatorOptions {
  names?: readonly (typeof EMULATOR_NAMES)[number][];
  configPath?: string;
  /** Data is imported from this directory at the start, and exported to it at the end. */
  dataDirectory?: string;
  functionsEnvironment?: Environment;
  /** Lines that `task` triggers on purpose, which are not printed. */
  expectedLogPatterns?: readonly RegExp[];
}

/** Prints the CLI's `output`, and resolves when it reports that every emulator is ready. */
function forwardOutput(output: Readable, expectedLogPatterns: readonly RegExp[]): Promise<void> {
  return new Promise((resolve) => {
    createInterface(output).on('line', (line) => {
      if (line.includes(READY_TEXT)) resolve();
      const isExpected = expectedLogPatterns.some((pattern) => pattern.test(line));
      if (!isExpected && !isRoutineLogLine(line)) console.error(line);
    });
  });
}

/** Starts the emulators, runs `task`, and stops them however `task` ends. */
export async function runWithEmulators<T>(
  {
    names = EMULATOR_NAMES,
    configPath = 'firebase.dev.json',
    dataDirectory,
    functionsEnvironment,
    expectedLogPatterns = [],
  }: EmulatorOptions,
  task: () => Promise<T>,
): Promise<T> {
  requireExecutable('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  requireExecutable('java', 'Install Java 17 or later, which the Firestore emulator needs.');
  for (const name of names) await requireFreePort(emulators[name].port, `the ${name} emulator`);
  if (names.includes('functions')) await build(DEV_FUNCTIONS_BUNDLE);

  console.error('Starting the emulators');
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      `--config=${configPath}`,
      `--project=${EMULATOR_OPTIONS.projectId}`,
      `--only=${names.join(',')}`,
      // QUIET would also hide the Auth emulator's password reset links.
      '--log-verbosity=INFO',
      ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
    ],
    {
      // A second SIGINT makes the CLI skip its export, so the terminal's must not reach it.
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        ...functionsEnvironment,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Discovery through a file, because the default opens a port on every interface.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
  );
  const exit = once(cli, 'exit');
  // An uncaught exception skips `finally`, and would leave the ports in use.
  process.once('exit', () => cli.kill('SIGINT'));
  try {
    await Promise.race([forwardOutput(cli.stdout, expectedLogPatterns), exit]);
    if (cli.exitCode !== null || cli.signalCode !== null) {
      throw new SetupError('The emulators did not start; see firebase-debug.log.');
    }
    interruptSignal.throwIfAborted();
    return await task();
  } finally {
    console.error('Stopping the emulators');
    cli.kill('SIGINT');
    await exit;
  }
}
