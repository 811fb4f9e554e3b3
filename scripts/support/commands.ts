import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError, interruptSignal } from './runScript';

export type Environment = Record<string, string | undefined>;

/** Returns the path of the executable `name`, or throws an error that ends with `installInstruction`. */
export function requireExecutable(name: string, installInstruction: string): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory: string) => path.join(directory, name))
    .find(existsSync);
  if (!executablePath) throw new SetupError(`${name} is not on PATH. ${installInstruction}`);
  return executablePath;
}

/** Runs `command` on this terminal, and throws unless its exit code is 0. */
export async function runCommand(
  command: string,
  commandArguments: readonly string[],
  environment: Environment = {},
): Promise<void> {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
    signal: interruptSignal,
    killSignal: 'SIGINT',
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) throw new SetupError(`${command} exited with ${exitCode ?? signal}`);
}
