import { logAs } from '~/lib/errors/errorLog';

import { decodeHeic } from './decodeHeic';
import type * as Native from './openImage';

// expo-image-manipulator resizes pixel by pixel in JavaScript on the web; a canvas does it at once.
export const openImage: typeof Native.openImage = async (uri, pixels) => {
  const photo = await (await fetch(uri)).blob();
  const bitmap =
    (await createImageBitmap(photo).catch(logAs('photo.add', null))) ?? (await decodeHeic(photo));
  const scale = Math.min(1, pixels / Math.max(bitmap.width, bitmap.height));
  const [width = 1, height = 1] = [bitmap.width, bitmap.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  return {
    async toJpeg(quality) {
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      const url = URL.createObjectURL(blob);
      return { uri: url, bytes: blob.size, release: () => URL.revokeObjectURL(url) };
    },
    release: () => bitmap.close(),
  };
};
