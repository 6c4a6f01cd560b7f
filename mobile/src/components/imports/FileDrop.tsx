import type { DocumentPickerAsset } from 'expo-document-picker';

export interface FileDropProps {
  /** While it is true, dropped files are not taken. */
  disabled: boolean;
  onDrop: (files: DocumentPickerAsset[]) => unknown;
}

/** Only a browser has files dragged onto it. */
export function FileDrop(_props: FileDropProps) {
  return null;
}
