import { importsApi } from '@field-guide/core/api/imports';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Device } from '~/hooks/device';

/** Sends files for the server to read, and gives the id under which it holds them. */
export async function sendFiles(
  { api, newId }: Device,
  files: DocumentPickerAsset[],
  onSending?: (index: number) => void,
) {
  const id = newId();
  for (const [index, file] of files.entries()) {
    onSending?.(index);
    await api.call(importsApi.addFile, { params: { id }, file });
  }
  return id;
}
