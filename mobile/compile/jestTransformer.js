const babelJest = require('babel-jest').default;

const { onceForBothPhones } = require('./onceForBothPhones');

function createTransformer(settings) {
  const babel = babelJest.createTransformer(settings);
  const { platform } = settings.caller;
  return {
    ...babel,
    process: (source, filename, options) =>
      onceForBothPhones({ platform, source, inputs: [filename, options.instrument] }, () =>
        babel.process(source, filename, options),
      ),
  };
}

module.exports = { createTransformer };
