// Runs gofmt, go vet and staticcheck on the server, and exits non-zero if any of them reports.
const { runCommand } = require('./goTools');

async function checkFormatting() {
  const unformattedFiles = await runCommand('gofmt', ['-l', '.']);
  if (unformattedFiles) {
    throw new Error(`Run \`gofmt -w server\` to format:\n${unformattedFiles}`);
  }
}

async function main() {
  await checkFormatting();
  await runCommand('go', ['vet', './...']);
  await runCommand('go', ['tool', 'staticcheck', './...']);
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
