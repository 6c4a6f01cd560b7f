import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

/** Opens the platform's file picker. Empty when the user backs out. */
export async function pickFiles({ type = '*/*', multiple = false } = {}): Promise<
  DocumentPickerAsset[]
> {
  // On the web the default reads each whole file into a string first.
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return assets ?? [];
}
