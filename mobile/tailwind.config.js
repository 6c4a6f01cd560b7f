const tokens = require('./src/theme/tokens.json');

const mapNames = (group, value) =>
  Object.fromEntries(Object.keys(group).map((name) => [name, value(name)]));

// Each colour and text size is a variable that ThemeScope sets, so no class needs a dark twin.
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    fontSize: mapNames(tokens.text, (name) => [`var(--size-${name})`, `var(--leading-${name})`]),
    extend: { colors: mapNames(tokens.colors, (name) => `var(--color-${name})`) },
  },
};
