import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST, requireFreePort, waitUntilListening } from './ports';

let server;
let port;

beforeEach(async () => {
  server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  port = server.address().port;
});

afterEach(() => {
  server.close();
});

test('requireFreePort names the port and the service when the port is in use', async () => {
  await expect(requireFreePort(port, 'Expo')).rejects.toThrow(
    `Port ${port}, which Expo needs, is in use.`,
  );
});

test('requireFreePort resolves when the port is free', async () => {
  await once(server.close(), 'close');

  await expect(requireFreePort(port, 'Expo')).resolves.toBeUndefined();
});

test('waitUntilListening resolves only after the server has started', async () => {
  await once(server.close(), 'close');
  setTimeout(() => server.listen(port, LOOPBACK_HOST), 50);

  await waitUntilListening(port);

  expect(server.listening).toBe(true);
});
