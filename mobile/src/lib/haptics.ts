import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { logAs } from '~/lib/errors/errorLog';

function play(effect: () => Promise<void>) {
  // Many tablets have no motor, and a missing buzz is not worth a message.
  if (Platform.OS !== 'web') effect().catch(logAs('haptics'));
}

export const tapFeedback = () => play(Haptics.selectionAsync);

export const successFeedback = () =>
  play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
