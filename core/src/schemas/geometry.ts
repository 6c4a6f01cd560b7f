import * as z from 'zod';

import { countVertices } from '../geometry/shapes';
import type { Geometry, Polygonal } from '../geometry/types';

const POSITION_MESSAGE =
  'A position must be [longitude, latitude] in degrees. Save the shape in WGS 84.';

const position = z
  .array(z.number(POSITION_MESSAGE), POSITION_MESSAGE)
  .refine(([lng = NaN, lat = NaN]) => Math.abs(lng) <= 180 && Math.abs(lat) <= 90, {
    error: POSITION_MESSAGE,
  });
const line = z.array(position).min(2, 'A line needs at least 2 points.');
const ring = z.array(position).min(4, 'A polygon needs at least 4 points in each ring.');
const polygon = z.array(ring).min(1, 'A polygon needs an outline.');

function geometryOf<Type extends string, Coordinates extends z.ZodType>(
  type: Type,
  coordinates: Coordinates,
) {
  return z.object({ type: z.literal(type), coordinates });
}

const polygonalTypes = [
  geometryOf('Polygon', polygon),
  geometryOf('MultiPolygon', z.array(polygon).min(1, 'A MultiPolygon needs a polygon.')),
] as const;

function vertexLimit(label: string, max: number) {
  return z.refine<Geometry>((geometry) => countVertices(geometry) <= max, {
    error: `${label} can have at most ${max} points. Import it from a file to simplify it.`,
  });
}

export function polygonalSchema(label: string, max: number): z.ZodType<Polygonal, Polygonal> {
  return z
    .discriminatedUnion('type', polygonalTypes, {
      error: `${label} must be a GeoJSON Polygon or MultiPolygon.`,
    })
    .check(vertexLimit(label, max));
}

export function geometrySchema(label: string, max: number): z.ZodType<Geometry, Geometry> {
  return z
    .discriminatedUnion(
      'type',
      [
        ...polygonalTypes,
        geometryOf('Point', position),
        geometryOf('MultiPoint', z.array(position).min(1, 'A MultiPoint needs a point.')),
        geometryOf('LineString', line),
        geometryOf('MultiLineString', z.array(line).min(1, 'A MultiLineString needs a line.')),
      ],
      { error: `${label} must be GeoJSON points, lines or polygons.` },
    )
    .check(vertexLimit(label, max));
}
