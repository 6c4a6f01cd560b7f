import type { HeicAnswer } from './heicWorker';

/** For browsers other than Safari. The service worker keeps the decoder, so it works offline. */
export function decodeHeic(photo: Blob): Promise<ImageBitmap> {
  const worker = new Worker(`${process.env.EXPO_BASE_URL}/heic-worker.js`);
  return new Promise<ImageBitmap>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<HeicAnswer>) =>
      'bitmap' in data ? resolve(data.bitmap) : reject(new Error(data.problem));
    worker.onerror = () => reject(new Error('The HEIC decoder did not start.'));
    worker.postMessage(photo);
  }).finally(() => worker.terminate());
}
