import { startTestServer } from '../../scripts/server/startTestServer';
import { SYNC_SERVER_ADDRESS } from './ports';
import { test as baseTest } from './test';

type Fixtures = { syncServer: Awaited<ReturnType<typeof startTestServer>> };

/** Runs each test with the real sync server, on an empty database, behind the preview's proxy. */
export const syncServerTest = baseTest.extend<Fixtures>({
  syncServer: [
    async ({}, runTest) => {
      const server = await startTestServer({ env: { LISTEN_ADDR: SYNC_SERVER_ADDRESS } });
      await runTest(server);
      await server.stop();
    },
    { auto: true, timeout: 180_000 },
  ],
});
