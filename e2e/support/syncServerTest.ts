import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';

import { startTestServer } from '../../scripts/server/startTestServer';
import { SYNC_SERVER_PORT } from './ports';
import { test as baseTest } from './test';

type Fixtures = { syncServer: Awaited<ReturnType<typeof startTestServer>> };

/** The preview's proxy has a fixed target, and the test server takes any free port. */
async function forwardProxyTarget(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const forwarder = net.createServer(socket => {
    pipeline(socket, net.connect(Number(port), hostname), socket, () => socket.destroy());
  });
  await once(forwarder.listen(SYNC_SERVER_PORT, '127.0.0.1'), 'listening');
  return forwarder;
}

/** Runs each test with the real sync server, on an empty database, behind the preview's proxy. */
export const syncServerTest = baseTest.extend<Fixtures>({
  syncServer: [
    async ({}, runTest) => {
      const server = await startTestServer();
      const forwarder = await forwardProxyTarget(server.url);
      await runTest(server);
      forwarder.close();
      await server.stop();
    },
    { auto: true, timeout: 180_000 },
  ],
});
