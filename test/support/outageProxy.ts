import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

const LOOPBACK_HOST = '127.0.0.1';

/** Forwards loopback connections to `targetPort`. While it is blocked, it drops all of them. */
export async function startOutageProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let isBlocked = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isBlocked) return void socket.destroy();
    sockets.add(socket);
    const target = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');

  return {
    host: LOOPBACK_HOST,
    port: (server.address() as AddressInfo).port,
    setBlocked(shouldBlock: boolean) {
      isBlocked = shouldBlock;
      if (shouldBlock) sockets.forEach((socket) => socket.destroy());
    },
  };
}
