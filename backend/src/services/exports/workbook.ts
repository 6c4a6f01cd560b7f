import { utils, write, type CellObject } from '@e965/xlsx';

import { restoreText } from './csv';

export interface NamedRows {
  name: string;
  rows: unknown[][];
}

const TEXT_FORMAT = '@';
const COLUMN_WIDTH = 22;

/** Text is formatted as Text, so that a spreadsheet keeps 3-5 as typed when it is edited too. */
function cellOf(value: unknown): CellObject {
  if (typeof value === 'number') return { t: 'n', v: value };
  if (typeof value === 'boolean') return { t: 'b', v: value };
  const text = String(value ?? '');
  // An import takes off the apostrophe that guards a CSV's cell, so a real one is doubled.
  const guarded = restoreText(text) === text ? text : `'${text}`;
  // The format reads _x0041_ as the letter A, unless its underscore is spelled that way too.
  return { t: 's', v: guarded.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'), z: TEXT_FORMAT };
}

export function workbookOf(tabs: NamedRows[]): Buffer {
  const book = utils.book_new();
  for (const { name, rows } of tabs) {
    const sheet = utils.aoa_to_sheet(rows.map((row) => row.map(cellOf)));
    sheet['!cols'] = rows[0]?.map(() => ({ wch: COLUMN_WIDTH }));
    utils.book_append_sheet(book, sheet, name);
  }
  return write(book, { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true });
}
