// Packages that ship only as ES modules or as uncompiled source.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'nativewind',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/doubles/stylesheet.ts',
    // Its source, as Metro takes it: the built copy has lost its worklet marks.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^~/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
