import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Device } from '~/hooks/device';

/** Sends files for the server to read, and gives the path under which it holds them. */
export async function sendFiles(
  { api, newId }: Device,
  files: DocumentPickerAsset[],
  onSending?: (index: number) => void,
) {
  const path = `/imports/uploads/${newId()}`;
  for (const [index, file] of files.entries()) {
    onSending?.(index);
    await api.upload(path, file);
  }
  return path;
}
