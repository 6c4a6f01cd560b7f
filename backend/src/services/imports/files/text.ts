import { isUtf8 } from 'node:buffer';

import { detect } from 'chardet';
import iconv from 'iconv-lite';

/** Valid UTF-8 is never left to a guess, which could garble a sheet with only one Salish name. */
export function encodingOf(bytes: Buffer): string {
  return isUtf8(bytes) ? 'UTF-8' : (detect(bytes) ?? 'UTF-8');
}

export function unifyLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function decodeText(bytes: Buffer): string {
  return unifyLineEnds(iconv.decode(bytes, encodingOf(bytes)));
}

/** A number as spreadsheets write it, with a decimal point or comma. NaN for anything else. */
export function parseDecimal(cell: string): number {
  const plain = cell.replace('−', '-').replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

const YES = new Set(['true', 'yes', 'y', 't', '1', 'x']);
const NO = new Set(['false', 'no', 'n', 'f', '0']);

export function parseFlag(cell: string): boolean | undefined {
  const word = cell.toLowerCase();
  if (YES.has(word)) return true;
  return NO.has(word) ? false : undefined;
}
