import { Platform } from 'react-native';

test('compiled code names the phone that it runs on, though both share one cache', () => {
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});
