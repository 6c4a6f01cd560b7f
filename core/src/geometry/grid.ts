import { boxContains } from './shapes';
import type { Box, Point } from './types';

export const CELL_DEGREES = { fine: 0.02, sensitive: 0.2, distant: 0.5 } as const;

/** A square of the density grid, by its south-west corner and its side in degrees. */
export interface Cell {
  west: number;
  south: number;
  size: number;
}

/** January is 1. */
export type MonthCount = [month: number, count: number];

/** Records whose month is unknown or withheld are in `count` alone. */
export type DensityCell = [
  west: number,
  south: number,
  size: number,
  count: number,
  months?: MonthCount[],
];

/** A species' density file. Cells are tuples to keep the download small. */
export interface DensityGrid {
  cells: DensityCell[];
  /** Twelve totals for the service box, from January. */
  months?: number[];
}

function floorTo(degrees: number, size: number): number {
  // The nudge keeps a point on a cell's edge out of the neighbour that rounding would give it.
  return Math.round(Math.floor(degrees / size + 1e-9) * size * 100) / 100;
}

export function cellAt(point: Point, size: number): Cell {
  return { west: floorTo(point.lng, size), south: floorTo(point.lat, size), size };
}

/** The finest cell in which a record at this point may be shown. */
export function densityCell(point: Point, sensitive: boolean, serviceBox: Box): Cell {
  if (sensitive) return cellAt(point, CELL_DEGREES.sensitive);
  return cellAt(point, boxContains(serviceBox, point) ? CELL_DEGREES.fine : CELL_DEGREES.distant);
}
