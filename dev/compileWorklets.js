const { transformSync } = require('@babel/core');

const { cacheTransform } = require('./cacheTransform');

const transformSource = cacheTransform(['dev/compileWorklets.js'], (source, filename) => {
  const { code, map } = transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return { code, map };
});

/** A Vite plugin. Reanimated reads each worklet's closure, which only its Babel plugin records. */
const compileWorklets = {
  name: 'compile-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.cache\/vite\// },
      code: /from ['"]react-native-(reanimated|worklets)['"]|['"]worklet['"]/,
    },
    handler: (source, filename) => transformSource(source, filename),
  },
};

module.exports = { compileWorklets };
