import { LIMITS, Refusal } from '@field-guide/core';
import sharp, { type Metadata } from 'sharp';

import { isBareJpeg } from './jpeg';

const MAX_MEGAPIXELS = 64;
const THUMBNAIL_PIXELS = 320;
const QUALITIES = [85, 70, 55, 40, 20];

// Uploads are never read twice, so libvips' cache would only hold memory.
sharp.cache(false);

export interface Image {
  bytes: Buffer;
  extension: 'jpg' | 'png' | 'webp';
}

const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' } as const;

/** Cameras write files that draw warnings and show well; a cut-off file is still refused. */
const decode = (bytes: Buffer) => sharp(bytes, { failOn: 'error', autoOrient: true });

const within = (pixels: number, enlarge = false) =>
  ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: !enlarge }) as const;

/** The file itself, if it is already small, upright and free of metadata. */
function asItIs(bytes: Buffer, found: Metadata, forGuide: boolean): Image | null {
  const isSmall =
    bytes.length <= LIMITS.photoBytes && Math.max(found.width, found.height) <= LIMITS.photoPixels;
  if (!isSmall || found.space === 'cmyk') return null;
  if (found.format === 'jpeg') return isBareJpeg(bytes) ? { bytes, extension: 'jpg' } : null;
  if (!forGuide || (found.format !== 'png' && found.format !== 'webp')) return null;
  const hasMetadata = found.exif ?? found.xmp ?? found.iptc ?? found.comments?.length;
  return hasMetadata || (found.pages ?? 1) > 1 ? null : { bytes, extension: found.format };
}

async function reEncode(bytes: Buffer, found: Metadata, forGuide: boolean): Promise<Image> {
  // The guide's drawings keep their sharp edges and their transparency.
  const extension = forGuide && found.format !== 'jpeg' ? 'webp' : 'jpg';
  const fitted = decode(bytes).resize(within(LIMITS.photoPixels, found.format === 'svg'));
  if (extension === 'jpg') fitted.flatten({ background: 'white' });
  for (const quality of QUALITIES) {
    const encoded = await fitted.clone().toFormat(FORMATS[extension], { quality }).toBuffer();
    if (encoded.length <= LIMITS.photoBytes) return { bytes: encoded, extension };
  }
  throw new Refusal(413, 'too_large', 'This image cannot be made smaller than 1 MB.');
}

/** The image as it is stored: at most 1600 px and 1 MB, upright, with no metadata. */
export async function cleanImage(bytes: Buffer, forGuide: boolean): Promise<Image> {
  try {
    const found = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (found.width * found.height > MAX_MEGAPIXELS * 1_000_000) {
      const message = `An image can have at most ${MAX_MEGAPIXELS} megapixels. Save it smaller.`;
      throw new Refusal(413, 'too_large', message);
    }
    const unchanged = asItIs(bytes, found, forGuide);
    if (!unchanged) return await reEncode(bytes, found, forGuide);
    // A bare JPEG was walked to its end marker, so its first row proves that its tables are sound.
    // For the other formats, decoding them small is the cheapest proof that all can be read.
    const firstRow = { left: 0, top: 0, width: found.width, height: 1 };
    const proof =
      found.format === 'jpeg' ? decode(bytes).extract(firstRow) : decode(bytes).resize(within(64));
    await proof.raw().toBuffer();
    return unchanged;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(400, 'media_damaged', 'This image is damaged or cut off. Try another copy.');
  }
}

export function makeThumbnail({ bytes, extension }: Image): Promise<Buffer> {
  return decode(bytes).resize(within(THUMBNAIL_PIXELS)).toFormat(FORMATS[extension]).toBuffer();
}
