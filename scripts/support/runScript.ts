/** A failure that the developer can fix, reported in one line and without a stack trace. */
export class SetupError extends Error {}

/** Keeps firebase-admin, the Firebase CLI and Expo from contacting their services. */
const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

const INTERRUPTED_EXIT_CODE = 130;

const interruption = new AbortController();

/** Aborted by Ctrl-C, which stops every child process and lets `finally` blocks run. */
export const interruptSignal = interruption.signal;

/** Runs the body of a command-line script and sets the exit code. */
export async function runScript(main: () => Promise<void>): Promise<void> {
  Object.assign(process.env, OFFLINE_ENVIRONMENT);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => interruption.abort());
  }
  try {
    await main();
  } catch (error) {
    process.exitCode = interruptSignal.aborted ? INTERRUPTED_EXIT_CODE : 1;
    if (!interruptSignal.aborted)
      console.error(error instanceof SetupError ? error.message : error);
  }
}
