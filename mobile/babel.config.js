module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware reads import.meta, which a classic script cannot.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
