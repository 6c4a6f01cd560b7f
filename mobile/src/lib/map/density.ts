import type { DensityGrid, Point } from '@field-guide/core';

import { yOfLat, type Camera, type Size } from './camera';
import { pathSpace, UNITS_A_POINT } from './paths';

/** The fewest records of each shade, lightest first. */
export const DENSITY_STEPS = [1, 2, 5, 20];

export const densityStepOf = (count: number) =>
  DENSITY_STEPS.filter((least) => count >= least).length - 1;

/** Zoomed out, a cell would vanish. */
const LEAST_SIDE = 3 * UNITS_A_POINT;

type Cell = DensityGrid['cells'][number];

/** One path for each shade, which draws far faster than a rectangle for each cell. */
export function densityPaths({ cells }: DensityGrid, camera: Camera, size: Size): string[] {
  const { scale, width, height, shiftX, shiftY } = pathSpace(camera, size);
  const paths = DENSITY_STEPS.map(() => '');
  // Cells come a row at a time, so each row is projected once.
  const row = { south: NaN, side: NaN, top: 0, height: 0 };
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index]!;
    if (cell[1] !== row.south || cell[2] !== row.side) {
      row.south = cell[1];
      row.side = cell[2];
      row.top = Math.round(yOfLat(row.south + row.side) * scale + shiftY);
      row.height = Math.max(Math.round(yOfLat(row.south) * scale + shiftY) - row.top, LEAST_SIDE);
    }
    const left = Math.round(cell[0] * scale + shiftX);
    const across = Math.max(Math.round((cell[0] + row.side) * scale + shiftX) - left, LEAST_SIDE);
    if (left > width || row.top > height || left + across < 0 || row.top + row.height < 0) continue;
    let step = DENSITY_STEPS.length - 1;
    while (step > 0 && cell[3] < DENSITY_STEPS[step]!) step--;
    paths[step] += `M${left} ${row.top}h${across}v${row.height}H${left}Z`;
  }
  return paths;
}

/** The finest cell under a tap, or else the nearest within a fingertip's `reach`, in degrees. */
export function cellNear(
  { cells }: DensityGrid,
  { lat, lng }: Point,
  reach: number,
): Cell | undefined {
  const gapOf = ([west, south, side]: Cell) =>
    Math.hypot(
      Math.max(west - lng, 0, lng - west - side),
      Math.max(south - lat, 0, lat - south - side),
    );
  return cells
    .filter((cell) => gapOf(cell) <= reach)
    .sort((a, b) => gapOf(a) - gapOf(b) || a[2] - b[2])[0];
}
