const fs = require('node:fs');
const path = require('node:path');

const { readPackageJson, runReactNative } = require('../projectFiles');

function getNativePlatforms(packageDirectory) {
  const hasPodspec = fs.readdirSync(packageDirectory).some(name => name.endsWith('.podspec'));
  const hasGradleBuild = ['build.gradle', 'build.gradle.kts'].some(name =>
    fs.existsSync(path.join(packageDirectory, 'android', name)),
  );
  return [...(hasPodspec ? ['ios'] : []), ...(hasGradleBuild ? ['android'] : [])];
}

/** Checks that the CLI finds both projects and links every dependency that has native code. */
function checkAutolinking(root) {
  const config = JSON.parse(runReactNative(root, ['config']));
  const projectErrors = ['android', 'ios']
    .filter(platform => !config.project[platform])
    .map(platform => `The CLI finds no ${platform} project`);

  const dependencyErrors = Object.keys(readPackageJson(root).dependencies)
    .filter(name => name !== 'react-native')
    .flatMap(name =>
      getNativePlatforms(path.join(root, 'node_modules', name))
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    );
  return [...projectErrors, ...dependencyErrors];
}

module.exports = { checkAutolinking };
