import { Share } from 'react-native';

/** As text, not as a file: a phone whose storage has failed could not write one. */
export async function shareText(name: string, text: string): Promise<void> {
  await Share.share({ title: name, message: text });
}
