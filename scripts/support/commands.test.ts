import { requireExecutable, runCommand } from './commands';

test('requireExecutable names a missing executable and how to install it', () => {
  expect(() => requireExecutable('missing-tool', 'Install it.')).toThrow(
    'missing-tool is not on PATH. Install it.',
  );
});

test('runCommand rejects when the exit code is not 0', async () => {
  await expect(runCommand('node', ['--eval', 'process.exit(3)'])).rejects.toThrow(
    'node exited with 3',
  );
});
