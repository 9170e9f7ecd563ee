const { createHash, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CACHE_DIRECTORY = path.join(os.tmpdir(), `doseday-transforms-${os.userInfo().username}`);

const hashText = text => createHash('sha256').update(text).digest('hex');

/**
 * Wraps `transform(source, filename, ...)` in a disk cache for files in node_modules. Every Jest
 * project and every checkout shares it. A change to `configFiles` or the lock file invalidates it.
 */
function cacheTransform(configFiles, transform) {
  const configHash = hashText(
    ['package-lock.json', ...configFiles]
      .map(file => fs.readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8'))
      .join(),
  );
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true, mode: 0o700 });

  return (source, filename, ...args) => {
    const relativePath = path.relative(PROJECT_DIRECTORY, filename);
    if (!relativePath.startsWith('node_modules')) {
      return transform(source, filename, ...args);
    }
    const cachePath = path.join(CACHE_DIRECTORY, hashText(configHash + relativePath + source));
    if (fs.existsSync(cachePath)) {
      return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
    }
    const { code, map } = transform(source, filename, ...args);
    // The rename is atomic, so a concurrent process never reads half an entry.
    const partialPath = `${cachePath}.${randomUUID()}`;
    fs.writeFileSync(partialPath, JSON.stringify({ code, map }));
    fs.renameSync(partialPath, cachePath);
    return { code, map };
  };
}

module.exports = { cacheTransform };
