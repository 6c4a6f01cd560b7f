import { LIMITS, Refusal } from '@field-guide/core';
import sharp, { type Sharp } from 'sharp';

const QUALITIES = [85, 70, 55, 40, 20];
const MAX_HEIC_MEGAPIXELS = 50;

// Uploads are never read twice, so libvips' cache would only hold memory.
sharp.cache(false);

// No other decoder sees an upload, which is safer, and quicker than asking each whether it is theirs.
const DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif', 'Svg'];
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: DECODERS.map((name) => `VipsForeignLoad${name}Buffer`) });

export interface Image {
  bytes: Buffer;
  extension: 'jpg' | 'png' | 'webp';
}

export const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' } as const;

/** Cameras write files that draw warnings and show well; a cut-off file is still refused. */
export const decode = (bytes: Buffer) => sharp(bytes, { failOn: 'error', autoOrient: true });

export const within = (pixels: number, enlarge = false) =>
  ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: !enlarge }) as const;

export function refuseIfOver(megapixels: number, size: { width: number; height: number }): void {
  if (size.width * size.height <= megapixels * 1_000_000) return;
  const message = `An image of this kind can have at most ${megapixels} megapixels. Save it smaller.`;
  throw new Refusal(413, 'too_large', message);
}

async function encodeSmall(fitted: Sharp, extension: Image['extension']): Promise<Image> {
  if (extension === 'jpg') fitted.flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    const encoded = await fitted.clone().toFormat(FORMATS[extension], { quality }).toBuffer();
    if (encoded.length <= LIMITS.photoBytes) return { bytes: encoded, extension };
  }
  throw new Refusal(413, 'too_large', 'This image cannot be made smaller than 1 MB.');
}

export function reEncodeImage(bytes: Buffer, format: string, forGuide: boolean): Promise<Image> {
  // The guide's drawings keep their sharp edges and their transparency.
  const extension = forGuide && format !== 'jpeg' ? 'webp' : 'jpg';
  return encodeSmall(decode(bytes).resize(within(LIMITS.photoPixels, format === 'svg')), extension);
}

/** sharp reads no HEIC. This decoder turns the photo upright itself, and blocks its thread. */
export async function reEncodeHeic(bytes: Buffer): Promise<Image> {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer: bytes });
  try {
    refuseIfOver(MAX_HEIC_MEGAPIXELS, images[0]!);
    const { data, width, height } = await images[0]!.decode();
    const pixels = sharp(data, { raw: { width, height, channels: 4 } });
    return await encodeSmall(pixels.resize(within(LIMITS.photoPixels)), 'jpg');
  } finally {
    images.dispose();
  }
}
