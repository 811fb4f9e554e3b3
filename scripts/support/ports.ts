import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './runScript';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

export async function requireFreePort(port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new SetupError(
      `Port ${port}, which ${serviceName} needs, is in use. Stop the process that listens on it.`,
    );
  }
  await once(server.close(), 'close');
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once `port` accepts a connection. The wait does not keep the process alive. */
export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isListening(port))) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
}
