// Builds and runs the sync server for `npm run dev`. With DATABASE_URL unset, it uses the database
// doseday_dev on the local PostgreSQL server and creates it if necessary.
const { spawn } = require('node:child_process');
const { once } = require('node:events');

const { SERVER_BINARY, buildBinaries, runDatabaseTool } = require('./goTools');

async function resolveDatabaseUrl() {
  return process.env.DATABASE_URL || JSON.parse(await runDatabaseTool('create', 'doseday_dev')).url;
}

async function main() {
  await buildBinaries();
  const server = spawn(SERVER_BINARY, {
    env: { ...process.env, DATABASE_URL: await resolveDatabaseUrl() },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => server.kill('SIGTERM'));
  }
  const [exitCode] = await once(server, 'exit');
  process.exitCode = exitCode ?? 1;
}

main().catch(error => {
  console.error(`The sync server did not start.\n${error.message}`);
  process.exitCode = 1;
});
