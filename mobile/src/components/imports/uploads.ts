import { importsApi } from '@field-guide/core/api/imports';
import type { DocumentPickerAsset } from 'expo-document-picker';

import type { InputOf } from '~/lib/api/calls';

type AddFile = typeof importsApi.addFile;

/** The device, or its `newId` with a `LongWork` that shows the sending. */
interface Sender {
  api: { call: (route: AddFile, input: InputOf<AddFile>) => Promise<unknown> };
  newId: () => string;
}

/** Sends files for the server to read, and gives the id under which it holds them. */
export async function sendFiles(
  { api, newId }: Sender,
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
