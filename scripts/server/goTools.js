const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const BINARY_DIRECTORY = path.resolve(__dirname, '../../.cache/server');
const SERVER_BINARY = path.join(BINARY_DIRECTORY, 'doseday-server');

/** Resolves with the standard output of `command`, or rejects with its output as the message. */
async function runCommand(command, args) {
  try {
    const options = { cwd: SERVER_DIRECTORY, env: process.env };
    return (await promisify(execFile)(command, args, options)).stdout;
  } catch (error) {
    if (error.code === 'ENOENT') {
      throw new Error(
        `${command} was not found on PATH. The sync server needs Go 1.26 or later: ` +
          'install it from https://go.dev/dl/ and add its bin directory to PATH.',
      );
    }
    throw new Error(`${error.stdout}${error.stderr}`.trim() || error.message);
  }
}

/**
 * Builds the server and the database tool. They are renamed into place, so that parallel test
 * workers never execute a partly written binary.
 */
async function buildBinaries() {
  await fs.mkdir(BINARY_DIRECTORY, { recursive: true });
  const outputDirectory = await fs.mkdtemp(path.join(BINARY_DIRECTORY, 'build-'));
  try {
    const packages = ['./cmd/doseday-server', './cmd/doseday-devdb'];
    await runCommand('go', ['build', '-buildvcs=false', '-o', outputDirectory, ...packages]);
    for (const name of await fs.readdir(outputDirectory)) {
      await fs.rename(path.join(outputDirectory, name), path.join(BINARY_DIRECTORY, name));
    }
  } finally {
    await fs.rm(outputDirectory, { recursive: true });
  }
}

/** Runs doseday-devdb, which `buildBinaries` must have built, and resolves with its output. */
function runDatabaseTool(...args) {
  return runCommand(path.join(BINARY_DIRECTORY, 'doseday-devdb'), args);
}

module.exports = { SERVER_BINARY, buildBinaries, runCommand, runDatabaseTool };
