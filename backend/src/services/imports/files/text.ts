import { isAscii, isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';

import { unreadable } from './refusals';

const UTF_16_MARKS = ['fffe', 'feff'];

/** UTF-8, unless a byte-order mark says UTF-16. Older encodings cannot be told apart. */
export function encodingOf(bytes: Buffer): string {
  return UTF_16_MARKS.includes(bytes.toString('hex', 0, 2)) ? 'UTF-16' : 'UTF-8';
}

/** Plain ASCII shows nothing: it is also what is left when saving drops every other letter. */
export function showsUnicode(bytes: Buffer): boolean {
  return encodingOf(bytes) === 'UTF-16' || (isUtf8(bytes) && !isAscii(bytes));
}

/** Decoding marks the bytes that it cannot read. They matter only in text that is used. */
export function refuseUnclearText(text: string, advice = 'Save it as .xlsx or CSV UTF-8.'): void {
  const word = text.includes('\uFFFD') && text.split(/\s/).find((each) => each.includes('\uFFFD'));
  if (!word) return;
  throw unreadable(
    `The file's encoding is unclear, so "${word.slice(0, 40)}" cannot be read. ${advice}`,
  );
}

export function unifyLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function decodeText(bytes: Buffer): string {
  return unifyLineEnds(iconv.decode(bytes, encodingOf(bytes)));
}

/** A number as spreadsheets write it, with a decimal point or comma. NaN for anything else. */
export function parseDecimal(cell: string): number {
  if (cell === '') return NaN;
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
