import { LIMITS } from '@field-guide/core';

import { storing } from '~/db/storage/writeFailures';

import { openImage } from './openImage';

const QUALITIES = [0.8, 0.65, 0.5, 0.3, 0.15];

/** Re-encoding also turns the photo upright and drops its metadata, GPS position included. */
export async function shrinkPhoto(
  uri: string,
  keep: (uri: string) => Promise<string>,
): Promise<string> {
  const image = await openImage(uri, LIMITS.photoPixels);
  try {
    for (const quality of QUALITIES) {
      const jpeg = await storing(image.toJpeg(quality));
      try {
        if (jpeg.bytes <= LIMITS.photoBytes) return await keep(jpeg.uri);
      } finally {
        jpeg.release();
      }
    }
    throw new Error('The photo stays over the limit at the lowest quality.');
  } finally {
    image.release();
  }
}
