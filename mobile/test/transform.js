// Babel is most of a cold run. Outside a release build, its output differs between the phones only
// where a file reads EXPO_OS, so every other file is compiled once and serves both.
const { createTransformer } = require('babel-jest');

const transformerOf = (platform) =>
  createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } });
const TRANSFORMERS = { ios: transformerOf('ios'), android: transformerOf('android') };

const transformerFor = (source, { config }) =>
  TRANSFORMERS[source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios'];

module.exports = {
  canInstrument: true,
  process: (source, file, options) =>
    transformerFor(source, options).process(source, file, options),
  getCacheKey: (source, file, options) =>
    transformerFor(source, options).getCacheKey(source, file, { ...options, configString: '' }),
};
