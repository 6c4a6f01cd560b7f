// A script of its own, which scripts/build-web.mjs bundles. It runs only when a photo needs it.
import decode from 'heic-decode';

async function bitmapOf(photo: Blob): Promise<ImageBitmap> {
  const { data, width, height } = await decode({
    buffer: new Uint8Array(await photo.arrayBuffer()),
  });
  return createImageBitmap(new ImageData(data as ImageDataArray, width, height));
}

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  bitmapOf(data).then(
    (bitmap) => self.postMessage({ bitmap }, { transfer: [bitmap] }),
    // eslint-disable-next-line no-restricted-syntax -- the page gets it, and throws it
    (error: unknown) => self.postMessage({ problem: String(error) }),
  );
