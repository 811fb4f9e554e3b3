import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

import { runCommand } from './commands';
import { LOOPBACK_HOST } from './ports';

/** The workspaces that have an entry point of their own. */
type EntryDirectory = 'dev' | 'benchmarks' | 'screenshots';

function getOutputDirectory(entryDirectory: EntryDirectory): string {
  return path.resolve('output/web', entryDirectory);
}

export function exportWebBuild(entryDirectory: EntryDirectory, ...flags: string[]): Promise<void> {
  return runCommand('expo', [
    'export',
    ...flags,
    ...['--platform', 'web'],
    ...['--output-dir', getOutputDirectory(entryDirectory)],
    // Expo reads the directory only in last position, and not directly after a boolean flag.
    entryDirectory,
  ]);
}

/** Serves an exported web build on a free loopback port while `task` runs. */
export async function serveWebBuild<T>(
  entryDirectory: EntryDirectory,
  task: (url: string) => Promise<T>,
): Promise<T> {
  const root = getOutputDirectory(entryDirectory);
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  try {
    return await task(`http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close().closeAllConnections();
  }
}
