import type { DocumentPickerAsset } from 'expo-document-picker';
import { t } from 'i18next';

import type { Device } from '~/hooks/device';

/** Refuses before anything is sent, since a large file may take many minutes. */
export function checkSize(files: DocumentPickerAsset[], limitBytes: number): void {
  if (files.reduce((sum, { size = 0 }) => sum + size, 0) <= limitBytes) return;
  const name = files.length === 1 ? files[0]!.name : t('imports.theseFiles');
  throw new Error(t('imports.tooLarge', { name, megabytes: limitBytes / 1_000_000 }));
}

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
