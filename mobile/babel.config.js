const HISTORY_WAIT_MS = 3000;

/**
 * expo-router gives a browser 100 ms to step back through its history. It takes a later step for the
 * user's own, and returns to an old screen. A busy tablet needs longer, and there is no setting.
 */
const waitLongerForHistory = () => ({
  visitor: {
    CallExpression({ node }) {
      if (node.callee.name === 'setTimeout') node.arguments[1].value = HISTORY_WAIT_MS;
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand's middleware reads import.meta, which a classic script cannot.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
    overrides: [
      {
        test: (file) => /expo-router.*createMemoryHistory/.test(file),
        plugins: [waitLongerForHistory],
      },
    ],
  };
};
