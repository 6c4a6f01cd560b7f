import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { isOnDisk, type Download, type PickedFile } from './api/types';
import { discardCopy } from './platform/cache';
import { mediaTypeOf } from './platform/mediaTypes';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile(name: string, mimeType: string, content: Download): Promise<void> {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  if (isOnDisk(content)) new File(content.uri).move(file);
  else file.write(content);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    // On Android the other app reads the file later, so there it waits for this app's next start.
    if (Platform.OS === 'ios') discardCopy(file.uri);
  }
}

/** The same for a file in the app's own storage, which stays there. */
export async function saveCopy(name: string, { uri }: PickedFile): Promise<void> {
  await saveFile(name, mediaTypeOf(name), await new File(uri).bytes());
}
