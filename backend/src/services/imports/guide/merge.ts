import { CONTENT, type ContentKind } from '@field-guide/core';
import type { Fault } from '@field-guide/core/imports';

import { unifyLineEnds } from '../files/text';
import type { Entry } from './entries';
import type { Match } from './matching';

export type Fields = Record<string, unknown>;

/** A blank never clears these: it would publish a place or a draft that someone chose to hide. */
const FLAGS = ['published', 'sensitiveLocation', 'unchecked'];

/** As a cell shows it, since a sheet cannot tell null from '' or 7 from '7'. */
function spelled(value: unknown): string {
  return typeof value === 'object' && value
    ? JSON.stringify(value)
    : unifyLineEnds(`${value ?? ''}`);
}

/**
 * The row laid over the stored record. A blank cell clears its field only in a row that has an
 * id, which is a row from an export. In any other, it means that the author had nothing to say.
 */
export function mergeFields(entry: Entry, match: Match, stored: Fields | undefined): Fields {
  const clears = stored !== undefined && entry.cells.id?.toLowerCase() === stored.id;
  const given = Object.entries(entry.values).filter(
    ([field, value]) => value !== undefined || (clears && !FLAGS.includes(field)),
  );
  const merged: Fields = { ...(stored ?? match.defaults), ...Object.fromEntries(given) };
  // A row that was found by another of the species' names does not rename it.
  if (entry.kind === 'species' && stored && !clears) merged.scientificName = stored.scientificName;
  return { ...merged, ...match.links };
}

export function changedFields(fields: Fields, stored: Fields): string[] {
  return Object.keys(fields).filter((field) => spelled(fields[field]) !== spelled(stored[field]));
}

const COLUMN_OF_FIELD: Record<string, string> = { url: 'file' };

export function checkFields(kind: ContentKind, merged: Fields, entry: Entry) {
  const { data, error } = CONTENT[kind].fields.safeParse(merged);
  const faults = new Map<string, Fault>();
  for (const { path, message } of error?.issues ?? []) {
    const column = COLUMN_OF_FIELD[String(path[0])] ?? String(path[0]);
    const cell = entry.cells[column];
    const found =
      cell === undefined ? 'The sheet has no such column.' : cell ? '' : 'The cell is empty.';
    const quoted = cell && cell.length <= 60 ? `The cell says "${cell}".` : '';
    const fault = { file: entry.file, row: entry.row, column };
    faults.set(column, { ...fault, message: `${message} ${found || quoted}`.trim() });
  }
  return { fields: data as Fields | undefined, faults: [...faults.values()] };
}
