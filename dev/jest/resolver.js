const resolveWorklets = require('react-native-worklets/jest/resolver');
// Use the "react-native" package field, as Metro does, for packages that contain worklets.
const SOURCE_PACKAGE_PATTERN = /^(@gorhom\/bottom-sheet|react-native-gesture-handler)(\/|$)/;
const selectSourceEntry = manifest =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
module.exports = (request, options) =>
  resolveWorklets(
    request,
    SOURCE_PACKAGE_PATTERN.test(request)
      ? { ...options, packageFilter: selectSourceEntry }
      : options,
  );
