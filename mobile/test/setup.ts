import 'react-native-gesture-handler/jestSetup';

import { PermissionsAndroid } from 'react-native';

import { storedValues } from './doubles/asyncStorage';
import { microphone, players } from './doubles/audio';
import { camera } from './doubles/camera';
import { disk } from './doubles/fileSystem';
import { keychain } from './doubles/secureStore';
import { sensors } from './doubles/sensors';

jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/asyncStorage'));
jest.mock('expo-audio', () => require('./doubles/audio'));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./doubles/downloader'));
jest.mock('expo-image-manipulator', () => require('./doubles/camera').manipulator);
jest.mock('expo-image-picker', () => require('./doubles/camera').picker);
jest.mock('expo-location', () => require('./doubles/sensors').location);
jest.mock('expo-network', () => require('./doubles/sensors').network);
jest.mock('expo-secure-store', () => require('./doubles/secureStore').secureStore);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true],
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    ...require('./doubles/secureStore').aes,
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
  };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('~/lib/platform/device', () => ({ getDevice: jest.fn() }));

beforeEach(() => {
  storedValues.clear();
  players.length = 0;
  jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('granted');
  [disk, camera, keychain, microphone, sensors].forEach((double) => double.reset());
});
