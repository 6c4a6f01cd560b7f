import { LIMITS, type Geometry } from '@field-guide/core';
import type { ImportedShape, ShapeChoice, ShapePurpose } from '@field-guide/core/imports';

import { unreadable } from '../files/refusals';
import type { Form, Layer, Part } from './layers';
import { countPoints, simplifyParts } from './simplify';

/** A shape over its `aim` is simplified to what a phone draws smoothly. */
const POINTS: Record<ShapePurpose, { aim: number; limit: number }> = {
  range: { aim: 10_000, limit: LIMITS.rangeVertices },
  rangePart: { aim: 10_000, limit: LIMITS.rangeVertices },
  area: { aim: LIMITS.areaVertices, limit: LIMITS.areaVertices },
  layer: { aim: 20_000, limit: LIMITS.layerVertices },
};

const MOST_PLACES = 5000;

function geometryOf(form: Form, parts: Part[]): Geometry {
  const isSingle = parts.length === 1;
  if (form === 'polygons') {
    return isSingle
      ? { type: 'Polygon', coordinates: parts[0]! }
      : { type: 'MultiPolygon', coordinates: parts };
  }
  if (form === 'lines') {
    return isSingle
      ? { type: 'LineString', coordinates: parts[0]![0]! }
      : { type: 'MultiLineString', coordinates: parts.flat() };
  }
  return isSingle
    ? { type: 'Point', coordinates: parts[0]![0]![0]! }
    : { type: 'MultiPoint', coordinates: parts.flat(2) };
}

/** Joins the chosen features into one shape of a size that phones can draw. */
export function chooseShape(
  layers: Layer[],
  choice: ShapeChoice,
  purpose: ShapePurpose,
): ImportedShape {
  const layer = layers[choice.layer ?? 0];
  if (!layer) throw unreadable('The file has no such layer.');
  const chosen = choice.features && new Set(choice.features);
  const features = layer.features.filter((_, index) => chosen?.has(index) ?? true);
  if (chosen && features.length < chosen.size) throw unreadable('The layer has no such feature.');

  const { form } = layer;
  const parts = features.flatMap((feature) => feature.parts);
  const sourceVertices = countPoints(parts);
  const { aim, limit } = POINTS[purpose];
  if (form === 'points') {
    if (parts.length > MOST_PLACES) {
      throw unreadable(`A layer can have at most ${MOST_PLACES} places. Choose fewer.`);
    }
    const labels = features.flatMap((feature) => feature.parts.map(() => feature.name));
    return { geometry: geometryOf(form, parts), labels, sourceVertices };
  }
  const fewest = form === 'polygons' ? 4 : 2;
  const fitted = sourceVertices > aim ? simplifyParts(parts, { aim, limit, fewest }) : parts;
  return { geometry: geometryOf(form, fitted), labels: [], sourceVertices };
}
