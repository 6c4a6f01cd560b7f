import type { ContentKind, MapLayer, Species, SpeciesRange } from '@field-guide/core';

import { contentShapes } from '../../models/content';
import type { Db } from '../../models/database';
import { jsonFilesIn } from './jsonFiles';

// Ranges and layers are large, so they are kept apart from their records, as the files that
// devices fetch.

export const shapes = jsonFilesIn(contentShapes);

export function splitShape(kind: ContentKind, record: object) {
  if (kind === 'species') {
    const { rangePolygon, ...body } = record as Species;
    return { body, shape: rangePolygon };
  }
  if (kind === 'map-layers') {
    const { geometry, labels, ...body } = record as MapLayer;
    return { body, shape: { geometry, labels } };
  }
  if (kind === 'ranges') {
    const { geometry, ...body } = record as SpeciesRange;
    return { body, shape: { geometry } };
  }
  return { body: record, shape: null };
}

export function joinShape(db: Db, kind: ContentKind, contentId: string, body: object): object {
  if (kind !== 'species' && kind !== 'map-layers' && kind !== 'ranges') return body;
  const shape = JSON.parse(shapes.read(db, contentId) ?? 'null') as object | null;
  return kind === 'species' ? { ...body, rangePolygon: shape } : { ...body, ...shape };
}
