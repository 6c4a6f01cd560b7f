import { keyOf } from '../../keyOf';

/** Columns that a sheet of the guide has together, and no table of occurrences does. */
const MARKS = [['climateSensitivity'], ['rangePolygon'], ['acres', 'polygon']];

/** A sheet of the guide stays one when its author adds a latitude and a longitude. */
export function isGuideHeader(header: string[]): boolean {
  const keys = header.map(keyOf);
  return MARKS.some((columns) => columns.every((column) => keys.includes(keyOf(column))));
}
