const path = require('node:path');

/** Returns the sources of a Metro source map that are inside `root`'s dev directory. */
function findDevModules(sourceMap, root) {
  const devDirectory = path.join(root, 'dev') + path.sep;
  return sourceMap.sources.filter(source => path.resolve(root, source).startsWith(devDirectory));
}

module.exports = { findDevModules };
