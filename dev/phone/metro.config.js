const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../metro.config');

// A debug build always requests /index.bundle. Answer with this directory's entry point.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url => url.replace(/^((?:\w+:\/\/[^/]+)?)\/index\./, '$1/dev/phone/index.'),
  },
});
