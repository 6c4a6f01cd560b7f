import type * as Native from './saveFile';

const TIME_TO_START_MS = 60_000;

export const saveFile: typeof Native.saveFile = async (name, mimeType, bytes) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
};

export const saveCopy: typeof Native.saveCopy = async (name, { file }) => {
  await saveFile(name, file!.type, new Uint8Array(await file!.arrayBuffer()));
};
