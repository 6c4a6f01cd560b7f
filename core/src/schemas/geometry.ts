import * as z from 'zod';

import { countVertices } from '../geometry/shapes';
import type { Geometry, Polygonal } from '../geometry/types';

const POSITION_MESSAGE =
  'A position must be [longitude, latitude] in degrees. Save the shape in WGS 84.';

/**
 * Finds the first fault in coordinates. A schema for each point would collect every fault, which
 * for a large shape in the wrong projection takes seconds.
 */
type FindFault = (value: unknown) => string | null;

const position: FindFault = (value) => {
  const isNumbers = Array.isArray(value) && value.every(Number.isFinite);
  const isOnEarth = isNumbers && Math.abs(value[0]) <= 180 && Math.abs(value[1]) <= 90;
  return isOnEarth ? null : POSITION_MESSAGE;
};

function listOf(findFault: FindFault, min: number, tooFew: string): FindFault {
  return (value) => {
    if (!Array.isArray(value) || value.length < min) return tooFew;
    for (const item of value) {
      const fault = findFault(item);
      if (fault) return fault;
    }
    return null;
  };
}

const line = listOf(position, 2, 'A line needs at least 2 points.');
const ring = listOf(position, 4, 'A polygon needs at least 4 points in each ring.');
const polygon = listOf(ring, 1, 'A polygon needs an outline.');

function geometryOf<Type extends Geometry['type']>(type: Type, findFault: FindFault) {
  const coordinates = z
    .custom<Extract<Geometry, { type: Type }>['coordinates']>((value) => !findFault(value), {
      error: ({ input }) => findFault(input),
    })
    .meta({ type: 'array', description: 'As in GeoJSON, in degrees of WGS 84' });
  return z.object({ type: z.literal(type), coordinates });
}

const polygonalTypes = [
  geometryOf('Polygon', polygon),
  geometryOf('MultiPolygon', listOf(polygon, 1, 'A MultiPolygon needs a polygon.')),
] as const;

const lineTypes = [
  geometryOf('LineString', line),
  geometryOf('MultiLineString', listOf(line, 1, 'A MultiLineString needs a line.')),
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

export function linesOrPolygonsSchema(label: string, max: number): z.ZodType<Geometry, Geometry> {
  return z
    .discriminatedUnion('type', [...polygonalTypes, ...lineTypes], {
      error: `${label} must be GeoJSON lines or polygons.`,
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
        geometryOf('MultiPoint', listOf(position, 1, 'A MultiPoint needs a point.')),
        ...lineTypes,
      ],
      { error: `${label} must be GeoJSON points, lines or polygons.` },
    )
    .check(vertexLimit(label, max));
}
