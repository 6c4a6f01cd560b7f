import type { Geometry, Polygonal } from '../geometry/types';
import type { RangeKind, SpeciesRange } from '../schemas/ranges';

export const mayBeLines = (kind: RangeKind) => kind === 'local' || kind === 'future';

const isPolygonal = (geometry: Geometry): geometry is Polygonal =>
  geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';

/** Why a range cannot be saved, if it cannot. */
export function faultOfRange(range: Pick<SpeciesRange, 'kind' | 'label' | 'geometry' | 'credit'>) {
  if (!mayBeLines(range.kind) && !isPolygonal(range.geometry)) {
    return 'Only a local or a future range can be lines. A season needs polygons.';
  }
  if (range.kind !== 'future') return undefined;
  if (!range.label) return 'A future range needs a label, such as "2080, high warming".';
  if (!range.credit) return 'A future range needs its source, so that readers know who made it.';
  return undefined;
}
