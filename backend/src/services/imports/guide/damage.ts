import { unreadable } from '../files/refusals';
import { refuseUnclearText } from '../files/text';
import type { Doubt } from '../files/workbook';
import type { Sheet, SheetRow } from './sheets';

const DOUBTS: Record<Doubt, string> = {
  date: 'The spreadsheet turned this text into a date. Format the column as Text and type it again.',
  uncalculated: 'This formula has no result yet. Open the workbook in a spreadsheet and save it.',
  mergedAcross: 'This cell is merged with another column. Unmerge it.',
};
export const LOST_LETTERS =
  'Saving has turned some letters into "?" or "_". Go back to a copy that still has them, ' +
  'and save that as .xlsx or CSV UTF-8.';

const ERROR_VALUE = /^(#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)|Err:\d{3})$/;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
/** What a CSV holds once a spreadsheet has taken 3-5 for a date. */
const DATE = new RegExp(`^(\\d+[- ]${MONTH}|${MONTH}[- ]\\d+|\\d+[-/.]\\d+[-/.]\\d+)`, 'i');

const NATIVE_NAMES = ['nameSalish', 'nameKootenai'];
/** Excel writes "?" for a letter that plain CSV lacks, or "_" on a Mac. */
const STAND_IN = /[?_]/;
/** A real question mark ends a sentence, so no letter, comma or small word comes next. */
const MARK_IN_SENTENCE = /\?(['-]?\p{L}|[,;]|\.(?!\.)| \p{Ll})/u;
const WEB_ADDRESS = /(https?:\/\/|www\.|\b[a-z]+\.[a-z]{2,3}\/)\S+/gi;

function showsLostLetters(column: string, cell: string): boolean {
  if (NATIVE_NAMES.includes(column)) return STAND_IN.test(cell);
  return MARK_IN_SENTENCE.test(cell.replace(WEB_ADDRESS, ''));
}

/** Throws when the cell is not what its author typed. */
export function refuseDamagedCell(sheet: Sheet, row: SheetRow, column: string): void {
  const cell = row.cells[column] ?? '';
  const doubt = row.doubts?.[column];
  if (doubt) throw unreadable(DOUBTS[doubt]);
  if (ERROR_VALUE.test(cell)) {
    throw unreadable(`This cell holds the error ${cell}. Mend its formula, or type the value.`);
  }
  if (column === 'gradeBand' && DATE.test(cell)) throw unreadable(DOUBTS.date);
  refuseUnclearText(cell);
  if (!sheet.isUnicode && showsLostLetters(column, cell)) throw unreadable(LOST_LETTERS);
}

const wordsOf = (value: unknown): string[] => String(value ?? '').match(/[^\s.,;:!"()|]+/g) ?? [];
const isBeyondAscii = (letter: string) => letter > '\u007F';

function isDamagedCopy(word: string, original: string): boolean {
  if (word.length !== original.length) return false;
  const pairs = original.split('').map((letter, at) => ({ letter, copy: word[at]! }));
  return (
    pairs.every(({ letter, copy }) => letter === copy || isBeyondAscii(letter)) &&
    pairs.some(({ letter, copy }) => isBeyondAscii(letter) && STAND_IN.test(copy))
  );
}

/** The stored text shows damage that the cell alone cannot, even once it is saved as a workbook. */
export function losesLetters(cell: string, stored: unknown): boolean {
  if (!STAND_IN.test(cell)) return false;
  const originals = wordsOf(stored);
  return wordsOf(cell)
    .filter((word) => !originals.includes(word))
    .some((word) => originals.some((original) => isDamagedCopy(word, original)));
}
