const MARKER = 0xff;
/** Baseline, extended and progressive: the kinds that every phone can show. */
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;
const APP0 = 0xe0;
const APP2 = 0xe2;
const APP15 = 0xef;
/** A JFIF header with no preview picture in it. */
const BARE_JFIF_LENGTH = 16;
const FRAME_HEADER_LENGTH = 8;

function describesOnlyPixels(marker: number, segment: Buffer): boolean {
  if (marker === APP0) return segment.length === BARE_JFIF_LENGTH;
  if (marker === APP2) return segment.toString('latin1', 2, 13) === 'ICC_PROFILE';
  return marker !== COMMENT && (marker < APP0 || marker > APP15);
}

/** Within a scan, 0xFF is followed by 0 (an escape) or by 0xD0 to 0xD7 (a restart). */
function endOfScan(bytes: Buffer, from: number): number {
  for (let at = bytes.indexOf(MARKER, from); at !== -1; at = bytes.indexOf(MARKER, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

export interface Frame {
  width: number;
  height: number;
  channels: number;
}

/**
 * The size of a JPEG that holds its picture and nothing else; otherwise null. sharp reports EXIF and
 * XMP, but not comments, makers' segments or the video that some phones append, and any of them can
 * hold a position.
 */
export function frameOfBareJpeg(bytes: Buffer): Frame | null {
  let frame: Frame | null = null;
  let at = 2;
  while (bytes[at] === MARKER) {
    const marker = bytes[at + 1];
    if (marker === END_OF_IMAGE) return at + 2 === bytes.length ? frame : null;
    if (marker === undefined || at + 4 > bytes.length) return null;
    const end = at + 2 + bytes.readUInt16BE(at + 2);
    const segment = bytes.subarray(at + 2, end);
    if (!describesOnlyPixels(marker, segment)) return null;
    if (START_OF_FRAME.includes(marker) && segment.length >= FRAME_HEADER_LENGTH) {
      frame ??= {
        height: segment.readUInt16BE(3),
        width: segment.readUInt16BE(5),
        channels: segment[7]!,
      };
    }
    at = marker === START_OF_SCAN ? endOfScan(bytes, end) : end;
  }
  return null;
}
