const fs = require('node:fs');
const path = require('node:path');

const { findCaptures, findFiles, readPackageJson, readText } = require('../projectFiles');

const APP_PACKAGE = 'com.doseday.app';

/** Returns the `src/main` directories of the app and of its Android libraries. */
function findSourceSets(root) {
  const libraries = Object.keys(readPackageJson(root).dependencies).map(name =>
    path.join(root, 'node_modules', name, 'android/src/main'),
  );
  return [path.join(root, 'android/app/src/main'), ...libraries.filter(fs.existsSync)];
}

/** Returns the resources that `file` defines, as `type/name`. */
function getResourceIds(file) {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.basename(file).split('.')[0]}`];
  }
  return Array.from(
    readText(file).matchAll(/<(\w+)\s+name="([^"]+)"/g),
    ([, tag, name]) => `${tag}/${name}`,
  );
}

function findResourceReferences(file) {
  const text = readText(file);
  const references = file.endsWith('.kt')
    ? findCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map(name => name.replace('.', '/'))
    : findCaptures(text, /@(\w+\/[\w.]+)/g);
  // Layouts declare ids inline, and AppCompat defines the abc_ resources.
  return references.filter(reference => !/^id\/|\/abc_/.test(reference));
}

function checkResources(sourceSets) {
  const resourceIds = new Set(
    sourceSets
      .map(sourceSet => path.join(sourceSet, 'res'))
      .filter(fs.existsSync)
      .flatMap(directory => findFiles(directory, /./))
      .flatMap(getResourceIds),
  );
  return findFiles(sourceSets[0], /\.(xml|kt)$/).flatMap(file =>
    findResourceReferences(file)
      .filter(reference => !resourceIds.has(reference))
      .map(reference => `${file} refers to the missing resource @${reference}`),
  );
}

function checkComponents(sourceSets) {
  const manifest = readText(path.join(sourceSets[0], 'AndroidManifest.xml'));
  const hasSourceFile = className =>
    sourceSets.some(sourceSet =>
      ['kt', 'java'].some(extension =>
        fs.existsSync(
          path.join(sourceSet, 'java', `${className.replaceAll('.', '/')}.${extension}`),
        ),
      ),
    );

  return findCaptures(
    manifest,
    /<(?:application|activity|receiver|service|provider)\s[^>]*?android:name="([^"]+)"/g,
  )
    .map(name => (name.startsWith('.') ? APP_PACKAGE + name : name))
    .filter(className => !hasSourceFile(className))
    .map(className => `AndroidManifest.xml refers to the missing class ${className}`);
}

function checkAndroidReferences(root) {
  const sourceSets = findSourceSets(root);
  return [...checkResources(sourceSets), ...checkComponents(sourceSets)];
}

module.exports = { checkAndroidReferences };
