import { LIMITS, Refusal } from '@field-guide/core';
import { createLocalLock } from '@field-guide/core/tasks';
import sharp, { type Metadata } from 'sharp';

import { frameOfBareJpeg } from './jpeg';

/** A plain JPEG or PNG is decoded a few rows at a time. Any other image is held whole. */
const MAX_MEGAPIXELS = { byRows: 64, halvedColour: 25, whole: 13 };
const CMYK_CHANNELS = 4;
const THUMBNAIL_PIXELS = 320;
const QUALITIES = [85, 70, 55, 40, 20];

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

const FORMATS = { jpg: 'jpeg', png: 'png', webp: 'webp' } as const;

/** Cameras write files that draw warnings and show well; a cut-off file is still refused. */
const decode = (bytes: Buffer) => sharp(bytes, { failOn: 'error', autoOrient: true });

const within = (pixels: number, enlarge = false) =>
  ({ width: pixels, height: pixels, fit: 'inside', withoutEnlargement: !enlarge }) as const;

const isSmall = (bytes: Buffer, { width, height }: { width: number; height: number }) =>
  bytes.length <= LIMITS.photoBytes && Math.max(width, height) <= LIMITS.photoPixels;

/** A JPEG as the app sends it: small, upright and free of metadata. */
async function jpegAsItIs(bytes: Buffer): Promise<Image | null> {
  const frame = frameOfBareJpeg(bytes);
  if (!frame || !isSmall(bytes, frame) || frame.channels === CMYK_CHANNELS) return null;
  // It was walked to its end marker, so its first row proves that its tables are sound.
  const corner = { left: 0, top: 0, width: 1, height: 1 };
  await sharp(bytes, { failOn: 'error', ignoreIcc: true }).extract(corner).raw().toBuffer();
  return { bytes, extension: 'jpg' };
}

/** The same for a PNG or WebP of the guide. */
async function drawingAsItIs(bytes: Buffer, found: Metadata): Promise<Image | null> {
  if (!isSmall(bytes, found) || (found.format !== 'png' && found.format !== 'webp')) return null;
  const hasMetadata = found.exif ?? found.xmp ?? found.iptc ?? found.comments?.length;
  if (hasMetadata || (found.pages ?? 1) > 1) return null;
  // Decoding it small is the cheapest proof that all of it can be read.
  await decode(bytes).resize(within(64)).raw().toBuffer();
  return { bytes, extension: found.format };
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

function megapixelsAllowed({ format, isProgressive, chromaSubsampling }: Metadata): number {
  if (isProgressive && chromaSubsampling === '4:2:0') return MAX_MEGAPIXELS.halvedColour;
  // A drawing is rendered at the size that is kept.
  const isReadByRows = ['jpeg', 'png', 'svg'].includes(format) && !isProgressive;
  return isReadByRows ? MAX_MEGAPIXELS.byRows : MAX_MEGAPIXELS.whole;
}

/** Large images take turns, so that memory holds one however many arrive. */
const inTurn = createLocalLock();

/** The image as it is stored: at most 1600 px and 1 MB, upright, with no metadata. */
export async function cleanImage(bytes: Buffer, type: string, forGuide: boolean): Promise<Image> {
  try {
    const jpeg = type === 'jpg' && (await jpegAsItIs(bytes));
    if (jpeg) return jpeg;
    const found = await sharp(bytes, { limitInputPixels: false }).metadata();
    const allowed = megapixelsAllowed(found);
    if (found.width * found.height > allowed * 1_000_000) {
      const message = `An image of this kind can have at most ${allowed} megapixels. Save it smaller.`;
      throw new Refusal(413, 'too_large', message);
    }
    const drawing = forGuide && (await drawingAsItIs(bytes, found));
    return drawing || (await inTurn('decode', () => reEncode(bytes, found, forGuide)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(400, 'media_damaged', 'This image is damaged or cut off. Try another copy.');
  }
}

export function makeThumbnail({ bytes, extension }: Image): Promise<Buffer> {
  return decode(bytes).resize(within(THUMBNAIL_PIXELS)).toFormat(FORMATS[extension]).toBuffer();
}
