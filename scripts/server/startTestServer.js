const { spawn } = require('node:child_process');
const { once } = require('node:events');
const readline = require('node:readline');

const { SERVER_BINARY, buildBinaries, runDatabaseTool } = require('./goTools');

// Tests create stores and send requests faster than any device, all from one address.
const DEFAULT_SETTINGS = { NEW_STORES_PER_HOUR: '1000000', REQUEST_BURST: '1000000' };

let buildPromise;

/** Starts a server process and resolves once it listens. */
async function startProcess(settings) {
  const child = spawn(SERVER_BINARY, {
    env: { ...process.env, ...settings, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));

  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  const url = await new Promise((resolve, reject) => {
    readline.createInterface({ input: child.stdout }).on('line', line => {
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') {
        resolve(entry.url);
      }
    });
    closed.then(() => reject(new Error(`The test server exited at start: ${errorOutput}`)), reject);
  });

  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await closed;
    },
  };
}

/**
 * Starts the real sync server on a free loopback port, with a temporary database.
 * `startTestServer.d.ts` documents the result.
 */
async function startTestServer({ env = {} } = {}) {
  buildPromise ??= buildBinaries();
  await buildPromise;
  const database = JSON.parse(await runDatabaseTool('create-temporary'));
  const dropDatabase = () => runDatabaseTool('drop-temporary', database.name);
  const settings = { ...DEFAULT_SETTINGS, ...env, DATABASE_URL: database.url };

  let server;
  try {
    server = await startProcess({ ...settings, LISTEN_ADDR: '127.0.0.1:0' });
  } catch (error) {
    await dropDatabase();
    throw error;
  }
  const { url } = server;

  async function restart(whileStopped) {
    await server.stop();
    await whileStopped?.();
    server = await startProcess({ ...settings, LISTEN_ADDR: new URL(url).host });
  }

  return {
    url,
    databaseUrl: database.url,
    restart,
    wipeDatabase: () =>
      restart(async () => {
        await dropDatabase();
        await runDatabaseTool('create', database.name);
      }),
    async stop() {
      await server.stop();
      await dropDatabase();
    },
  };
}

module.exports = { startTestServer };
