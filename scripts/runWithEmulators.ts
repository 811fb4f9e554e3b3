import { z } from 'zod';

import { EXPECTED_LOG_PATTERNS } from '../test/integration/expectedLogPatterns';
import { runCommand } from './support/commands';
import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_NAMES,
  NO_MODEL_ENVIRONMENT,
  runWithEmulators,
} from './support/emulators';
import { SetupError, runScript } from './support/runScript';

const USAGE = `Usage: runWithEmulators.ts <${EMULATOR_NAMES.join(',')}> <command> [arguments]`;

void runScript(async () => {
  const [emulatorList, command, ...commandArguments] = process.argv.slice(2);
  const names = z.array(z.enum(EMULATOR_NAMES)).safeParse(emulatorList?.split(',')).data;
  if (!names || !command) throw new SetupError(USAGE);

  await runWithEmulators(
    {
      names,
      functionsEnvironment: NO_MODEL_ENVIRONMENT,
      expectedLogPatterns: EXPECTED_LOG_PATTERNS,
    },
    () => runCommand(command, commandArguments, EMULATOR_ENVIRONMENT),
  );
});
