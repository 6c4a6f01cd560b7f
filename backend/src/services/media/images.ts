import { LIMITS, Refusal } from '@field-guide/core';
import { createLocalLock } from '@field-guide/core/tasks';
import sharp, { type Metadata } from 'sharp';

import { runTask } from '../../workers/pool';
import { frameOfBareJpeg } from './jpeg';
import { decode, FORMATS, reEncodeImage, refuseIfOver, within, type Image } from './reEncode';

/** A plain JPEG or PNG is decoded a few rows at a time. Any other image is held whole. */
const MAX_MEGAPIXELS = { byRows: 64, halvedColour: 25, whole: 13 };
const CMYK_CHANNELS = 4;
const THUMBNAIL_PIXELS = 320;
/** A larger image is decoded in a worker, as this process would never give the memory back. */
const MOST_PIXELS_HERE = LIMITS.photoPixels ** 2;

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

function megapixelsAllowed({ format, isProgressive, chromaSubsampling }: Metadata): number {
  if (isProgressive && chromaSubsampling === '4:2:0') return MAX_MEGAPIXELS.halvedColour;
  // A drawing is rendered at the size that is kept.
  const isReadByRows = ['jpeg', 'png', 'svg'].includes(format) && !isProgressive;
  return isReadByRows ? MAX_MEGAPIXELS.byRows : MAX_MEGAPIXELS.whole;
}

/** Images take turns, so that memory holds one however many arrive. */
const inTurn = createLocalLock();

function reEncode(bytes: Buffer, { format, width, height }: Metadata, forGuide: boolean) {
  if (format !== 'svg' && width * height <= MOST_PIXELS_HERE) {
    return inTurn('small', () => reEncodeImage(bytes, format, forGuide));
  }
  return inTurn('large', () => runTask('reEncodeImage', bytes, format, forGuide));
}

/** The image as it is stored: at most 1600 px and 1 MB, upright, with no metadata. */
export async function cleanImage(bytes: Buffer, type: string, forGuide: boolean): Promise<Image> {
  try {
    if (type === 'heic') return await inTurn('large', () => runTask('reEncodeHeic', bytes));
    const jpeg = type === 'jpg' && (await jpegAsItIs(bytes));
    if (jpeg) return jpeg;
    const found = await sharp(bytes, { limitInputPixels: false }).metadata();
    refuseIfOver(megapixelsAllowed(found), found);
    const drawing = forGuide && (await drawingAsItIs(bytes, found));
    return drawing || (await reEncode(bytes, found, forGuide));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(400, 'media_damaged', 'This image is damaged or cut off. Try another copy.');
  }
}

export function makeThumbnail({ bytes, extension }: Image): Promise<Buffer> {
  return decode(bytes).resize(within(THUMBNAIL_PIXELS)).toFormat(FORMATS[extension]).toBuffer();
}
