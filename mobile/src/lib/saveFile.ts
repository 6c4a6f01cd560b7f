import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { isOnDisk, type Download } from './api/types';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile(name: string, mimeType: string, content: Download): Promise<void> {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  if (isOnDisk(content)) new File(content.uri).move(file);
  else file.write(content);
  await shareAsync(file.uri, { mimeType });
}
