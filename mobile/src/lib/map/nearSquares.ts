import { latOfY } from './camera';
import type { Extent } from './extent';
import type { Square } from './recordMarks';

const WEST = 0;
const SOUTH = 1;

/** Along one axis: the squares that reach between two edges, and the rest up to an empty strip. */
function upToGaps(squares: Square[], axis: 0 | 1, from: number, to: number, gap: number) {
  const strips: number[] = [];
  let first = Math.floor(from / gap);
  let last = Math.floor(to / gap);
  for (let index = 0, count = squares.length; index < count; index++) {
    const start = squares[index]![axis];
    const side = squares[index]![2];
    const strip = Math.floor((start + side / 2) / gap);
    strips.push(strip);
    if (start > to || start + side < from) continue;
    if (strip < first) first = strip;
    if (strip > last) last = strip;
  }
  const occupied = new Set(strips);
  while (occupied.has(first - 1)) first--;
  while (occupied.has(last + 1)) last++;
  if ([...occupied].every((strip) => strip >= first && strip <= last)) return squares;
  return squares.filter((_, index) => strips[index]! >= first && strips[index]! <= last);
}

/**
 * The squares in an extent, with all that a chain of steps shorter than `gap` could link to them.
 * Gives the same array when none is left out. A gap in latitude is at least as wide on the map.
 */
export function squaresNear(squares: Square[], extent: Extent, gap: number): Square[] {
  const inColumns = upToGaps(squares, WEST, extent.left, extent.right, gap);
  return upToGaps(inColumns, SOUTH, latOfY(extent.bottom), latOfY(extent.top), gap);
}
