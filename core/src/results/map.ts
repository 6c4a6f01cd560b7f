import { CELL_DEGREES, cellAt, type Cell } from '../geometry/grid';
import { boxContains } from '../geometry/shapes';
import type { Box } from '../geometry/types';
import type { Results } from '../schemas/results';
import type { ResultCounts } from './counts';

const MARGIN_DEGREES = 0.03;

export const centreOf = ({ west, south, size }: Cell) => ({
  lng: west + size / 2,
  lat: south + size / 2,
});

/** One report from a holiday must not shrink the river to a dot, so local squares come first. */
function fitOf(squares: Cell[], serviceBox: Box): Box {
  if (squares.length === 0) return serviceBox;
  const local = squares.filter((square) => boxContains(serviceBox, centreOf(square)));
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const square of local.length > 0 ? local : squares) {
    west = Math.min(west, square.west - MARGIN_DEGREES);
    south = Math.min(south, square.south - MARGIN_DEGREES);
    east = Math.max(east, square.west + square.size + MARGIN_DEGREES);
    north = Math.max(north, square.south + square.size + MARGIN_DEGREES);
  }
  return [west, south, east, north];
}

export function mapOf(counts: ResultCounts): Results['map'] {
  const merged = new Map<string, Cell & { reports: number }>();
  for (const { west, south, sensitive, reports } of counts.squares) {
    const finest = { west, south, size: CELL_DEGREES.fine };
    const isBlurred = sensitive && counts.blursSensitive;
    const cell = isBlurred ? cellAt(centreOf(finest), CELL_DEGREES.sensitive) : finest;
    const key = `${cell.west} ${cell.south} ${cell.size}`;
    merged.set(key, { ...cell, reports: reports + (merged.get(key)?.reports ?? 0) });
  }
  const squares = [...merged.values()].sort(
    (a, b) => b.size - a.size || a.south - b.south || a.west - b.west,
  );
  return { squares, fit: fitOf(squares, counts.serviceBox) };
}
