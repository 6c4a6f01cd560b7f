// Packages that ship only as ES modules or as uncompiled source.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
];

// The rest of the app is the same code on both phones, so a second run of it finds nothing more.
const PLATFORM_TESTS = [
  '<rootDir>/test/device/**/*.test.{ts,tsx}',
  '<rootDir>/test/screens/sightings.test.tsx',
];

const SCRIPTS = '\\.[jt]sx?$';
const babelSettings = (platform) =>
  require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS][1];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { [SCRIPTS]: ['<rootDir>/compile/jestTransformer.js', babelSettings(platform)] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/doubles/stylesheet.ts',
    // Its source, as Metro takes it: the built copy has lost its worklet marks.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^~/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = {
  projects: [
    project('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    project('android', PLATFORM_TESTS),
  ],
  testTimeout: 180_000,
};
