const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const GENERATED_DIRECTORIES = new Set(['build', 'Pods', '.gradle', '.cxx', '.kotlin', '.idea']);

/** Lists the files under `directory` whose path matches `pattern`, without build output. */
function findFiles(directory, pattern) {
  return fs.readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) {
      return GENERATED_DIRECTORIES.has(entry.name) ? [] : findFiles(entryPath, pattern);
    }
    return pattern.test(entryPath) ? [entryPath] : [];
  });
}

function readText(file) {
  return fs.readFileSync(file, 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function readPackageJson(root) {
  return JSON.parse(readText(path.join(root, 'package.json')));
}

/** Runs the React Native CLI in `root` and returns its standard output. Throws if it fails. */
function runReactNative(root, args) {
  return execFileSync(path.join(root, 'node_modules/.bin/react-native'), args, {
    cwd: root,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

module.exports = {
  PROJECT_ROOT,
  findCaptures,
  findFiles,
  readPackageJson,
  readText,
  runReactNative,
};
