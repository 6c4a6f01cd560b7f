import { keyOf } from '../../keyOf';
import { parseDecimal, parseFlag } from '../files/text';

/** Turns a cell that is not blank into a field's value. What it cannot read, the schema refuses. */
export type CellReader = (cell: string, sheet: { delimiter: string }) => unknown;

export const text: CellReader = (cell) => cell;

export const flag: CellReader = (cell) => parseFlag(cell) ?? cell;

export const number: CellReader = (cell, { delimiter }) => {
  const digits = cell.replace(/\s|mm$|acres?$|ac$/gi, '');
  // Where semicolons part the cells, 1,234 may as well be a decimal.
  if (delimiter === ';' && /^[1-9]\d{0,2},\d{3}$/.test(digits)) return cell;
  const isGrouped = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(digits);
  return parseDecimal(isGrouped ? digits.replaceAll(',', '') : digits);
};

/** A spreadsheet writes 5219858 as 5.219858E+06, or rounds it to 5.22E+06, which is another key. */
function isUnroundedExponent(cell: string): boolean {
  const [, decimals, power] = /^\d[.,](\d+)e\+?(\d+)$/i.exec(cell) ?? [];
  return decimals?.length === Number(power);
}

export const taxonKey: CellReader = (cell, sheet) => {
  if (/^(NaN|NA|null|-?inf(inity)?)$/i.test(cell)) return NaN;
  const isNumber = /^[\d.,\s]+$/.test(cell) || isUnroundedExponent(cell);
  const value = isNumber ? number(cell, sheet) : cell;
  return Number.isSafeInteger(value) ? value : cell;
};

export function listOf(readItem: CellReader): CellReader {
  return (cell, sheet) =>
    (cell.match(/(?:\\.|[^|])+/gs) ?? [])
      .map((item) => item.replace(/\\([\\|])/g, '$1').trim())
      .filter(Boolean)
      .map((item) => readItem(item, sheet));
}

export const joinList = (items: unknown[]) =>
  items.map((item) => String(item).replace(/[\\|]/g, '\\$&')).join('|');

/** One of `values` in any letter case, in the plural, spelled out, or as "Spelled out (CODE)". */
export function oneOf(values: readonly string[], spelledOut: Record<string, string> = {}) {
  const byKey = new Map<string, string>();
  for (const value of values) byKey.set(keyOf(value), value).set(`${keyOf(value)}s`, value);
  for (const [words, value] of Object.entries(spelledOut)) {
    for (const form of [words, `${words} ${value}`, `${value} ${words}`]) {
      byKey.set(keyOf(form), value);
    }
  }
  return (cell: string) => byKey.get(keyOf(cell)) ?? cell;
}
