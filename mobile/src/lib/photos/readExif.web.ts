import type { ExifTags } from '@field-guide/core/rules/photoOrigin';

import { askWorker } from './askWorker';
import type * as Native from './readExif';

export const readExif: typeof Native.readExif = async ({ uri }) => {
  const photo = await (await fetch(uri)).blob();
  return (await askWorker<{ tags: ExifTags }>('exif-worker.js', photo)).tags;
};
