const { unstable_transformerPath } = require('expo/metro-config');

const { onceForBothPhones } = require('./onceForBothPhones');

const expo = require(unstable_transformerPath);

function transform(config, projectRoot, filename, data, options) {
  const compile = () => expo.transform(config, projectRoot, filename, data, options);
  const { platform, ...others } = options;
  // An asset can have a file for each phone, and development builds one phone at a time.
  if (options.type === 'asset' || options.dev) return compile();
  const file = { platform, source: data.toString(), inputs: [filename, others] };
  return onceForBothPhones(file, compile);
}

module.exports = { ...expo, transform };
