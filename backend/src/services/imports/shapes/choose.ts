import { LIMITS, type Box, type Geometry } from '@field-guide/core';
import type { ImportedShape, ShapeChoice, ShapePurpose } from '@field-guide/core/imports';

import { unreadable } from '../files/refusals';
import { clipFeatures } from './clip';
import type { Form, Layer, Part } from './layers';
import { countPoints, simplifyParts } from './simplify';

/** A shape over its `aim` is simplified to what a phone draws smoothly. */
const POINTS: Record<ShapePurpose, { aim: number; limit: number }> = {
  range: { aim: 10_000, limit: LIMITS.rangeVertices },
  rangePart: { aim: 10_000, limit: LIMITS.rangeVertices },
  area: { aim: LIMITS.areaVertices, limit: LIMITS.areaVertices },
  layer: { aim: LIMITS.layerVertices, limit: LIMITS.layerVertices },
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
  serviceBox: Box,
): ImportedShape {
  const layer = layers[choice.layer ?? 0];
  if (!layer) throw unreadable('The file has no such layer.');
  const chosen = choice.features && new Set(choice.features);
  const features = layer.features.filter((_, index) => chosen?.has(index) ?? true);
  if (chosen && features.length < chosen.size) throw unreadable('The layer has no such feature.');

  const { form } = layer;
  const isLayer = purpose === 'layer';
  // Streams are drawn up close, so only those nearby are kept, in all the detail that fits.
  const isClipped = isLayer || form === 'lines';
  const inBox = isClipped ? clipFeatures(features, form, serviceBox) : features;
  const parts = inBox.flatMap((feature) => feature.parts);
  if (parts.length === 0) {
    throw unreadable(`Nothing in ${layer.name} lies in or near the area that this guide covers.`);
  }
  const names = inBox.flatMap((feature) => feature.parts.map(() => feature.name));
  const sourceVertices = countPoints(parts);
  const { limit } = POINTS[purpose];
  const aim = isClipped ? limit : POINTS[purpose].aim;
  if (form === 'points') {
    if (parts.length > MOST_PLACES) {
      throw unreadable(`A layer can have at most ${MOST_PLACES} places. Choose fewer.`);
    }
    return { geometry: geometryOf(form, parts), labels: names, sourceVertices };
  }
  const fewest = form === 'polygons' ? 4 : 2;
  const fitted = sourceVertices > aim ? simplifyParts(parts, { aim, limit, fewest }) : parts;
  const labels = isLayer && names.some(Boolean) ? names : [];
  return { geometry: geometryOf(form, fitted), labels, sourceVertices };
}
