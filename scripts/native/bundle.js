// Writes the release bundle and its Hermes bytecode for each platform to dist/.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { findDevModules } = require('./findDevModules');
const { PROJECT_ROOT, readText, runReactNative } = require('./projectFiles');

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function formatFileSize(file) {
  return `${(fs.statSync(file).size / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform) {
  const outputDirectory = path.join(PROJECT_ROOT, 'dist', platform);
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  // Like the Xcode and Gradle builds, this leaves minification to hermesc.
  runReactNative(PROJECT_ROOT, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap = JSON.parse(readText(sourceMapFile));
  const devModules = findDevModules(sourceMap, PROJECT_ROOT);
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle contains modules from dev/:\n${devModules.join('\n')}`);
  }

  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodeFile, bundleFile], {
    stdio: 'inherit',
  });
  console.log(
    `${platform}: ${sourceMap.sources.length} modules, ${formatFileSize(bundleFile)} of ` +
      `JavaScript, ${formatFileSize(bytecodeFile)} of bytecode`,
  );
}

['ios', 'android'].forEach(buildBundle);
