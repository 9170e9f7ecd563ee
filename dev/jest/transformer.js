const { createTransformer } = require('babel-jest');

const { cacheTransform } = require('../cacheTransform');

const babelTransformer = createTransformer();

module.exports = {
  ...babelTransformer,
  process: cacheTransform(['babel.config.js', 'dev/jest/transformer.js'], babelTransformer.process),
};
