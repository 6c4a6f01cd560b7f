import { shapeContains } from '../geometry/shapes';
import type { Point } from '../geometry/types';
import type { Area } from '../schemas/content';

export type AreaShape = Pick<Area, 'id' | 'polygon' | 'published' | 'acres'>;

/** The published area that holds the point. Where areas overlap, the smallest one. */
export function areaAt<Shape extends AreaShape>(areas: Shape[], point: Point | null): Shape | null {
  if (!point) return null;
  const holding = areas.filter((area) => area.published && shapeContains(area.polygon, point));
  return holding.sort((a, b) => a.acres - b.acres || (a.id < b.id ? -1 : 1))[0] ?? null;
}

export function totalAcres(areas: Pick<Area, 'acres'>[]): number {
  // Rounding drops the binary dust that adding decimals leaves.
  return Number(areas.reduce((sum, area) => sum + area.acres, 0).toFixed(2));
}
