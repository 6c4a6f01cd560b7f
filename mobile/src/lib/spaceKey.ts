import { Platform } from 'react-native';

/** Browsers' users tick with the space bar, which a Pressable heeds only as a button. */
export function pressOnSpace(onPress: () => unknown): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
