import type { DensityGrid, Point } from '@field-guide/core';

import { yOfLat, type Camera, type Size } from './camera';
import { tenth } from './paths';

/** The fewest records of each shade, lightest first. */
export const DENSITY_STEPS = [1, 2, 5, 20];

/** Zoomed out, a cell would vanish. */
const LEAST_SIDE = 3;

type Cell = DensityGrid['cells'][number];

/** One path for each shade, which draws far faster than a rectangle for each cell. */
export function densityPaths({ cells }: DensityGrid, camera: Camera, size: Size): string[] {
  const { scale } = camera;
  const paths = DENSITY_STEPS.map(() => '');
  for (const cell of cells) {
    const [west, south, side] = [cell[0], cell[1], cell[2]];
    const top = yOfLat(south + side);
    const x = (west - camera.x) * scale + size.width / 2;
    const y = (top - camera.y) * scale + size.height / 2;
    const width = tenth(Math.max(side * scale, LEAST_SIDE));
    const height = tenth(Math.max((yOfLat(south) - top) * scale, LEAST_SIDE));
    if (x > size.width || y > size.height || x + width < 0 || y + height < 0) continue;
    let step = DENSITY_STEPS.length - 1;
    while (step > 0 && cell[3] < DENSITY_STEPS[step]!) step--;
    paths[step] += `M${tenth(x)} ${tenth(y)}h${width}v${height}h${-width}Z`;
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
