// Generates the app's API types from the server's OpenAPI file. With --check, writes nothing and
// exits non-zero when the committed types are stale.
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { parseArgs } = require('node:util');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SCHEMA_PATH = 'server/api/openapi.yaml';
const OUTPUT_PATH = 'src/shared/api/syncApi.generated.ts';
const COMMAND = 'node scripts/server/generate-api-types.js';

async function generateSource() {
  const { default: openapiTS, astToString } = await import('openapi-typescript');
  const nodes = await openapiTS(pathToFileURL(path.join(ROOT_DIRECTORY, SCHEMA_PATH)));
  return `// Generated from ${SCHEMA_PATH} by \`${COMMAND}\`. Do not edit.\n\n${astToString(nodes)}`;
}

async function main() {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const outputFile = path.join(ROOT_DIRECTORY, OUTPUT_PATH);
  const source = await generateSource();
  if (!values.check) {
    fs.writeFileSync(outputFile, source);
  } else if (fs.readFileSync(outputFile, 'utf8') !== source) {
    throw new Error(`${OUTPUT_PATH} does not match ${SCHEMA_PATH}. Run \`${COMMAND}\`.`);
  }
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
