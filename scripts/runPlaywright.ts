import { runCommand } from './support/commands';
import { EMULATOR_ENVIRONMENT, NO_MODEL_ENVIRONMENT, runWithEmulators } from './support/emulators';
import { runScript } from './support/runScript';
import { serveWebBuild } from './support/webBuild';

function runPlaywright(appUrl: string): Promise<void> {
  return runCommand('playwright', ['test', ...process.argv.slice(2)], {
    ...EMULATOR_ENVIRONMENT,
    APP_URL: appUrl,
  });
}

void runScript(() =>
  runWithEmulators({ functionsEnvironment: NO_MODEL_ENVIRONMENT }, () =>
    serveWebBuild('dev', runPlaywright),
  ),
);
