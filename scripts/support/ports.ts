import { once } from 'node:events';
import { createServer } from 'node:net';

import { SetupError } from './runScript';

export const LOOPBACK_HOST = '127.0.0.1';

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
