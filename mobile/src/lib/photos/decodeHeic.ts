import { askWorker } from './askWorker';

/** For browsers other than Safari. */
export const decodeHeic = async (photo: Blob) =>
  (await askWorker<{ bitmap: ImageBitmap }>('heic-worker.js', photo)).bitmap;
