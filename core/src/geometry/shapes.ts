import type { Box, Geometry, Point, Polygonal, Position } from './types';

const EARTH_RADIUS_M = 6_371_008.8;
export const METRES_PER_DEGREE = 111_195;
const SQUARE_METRES_PER_ACRE = 4046.8564224;
const RADIANS = Math.PI / 180;

export function polygonsOf(shape: Polygonal): Position[][][] {
  return shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
}

/** Every ring, line or run of points in the geometry. */
export function pathsOf(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function pointsOf(geometry: Geometry): Point[] {
  return pathsOf(geometry)
    .flat()
    .map(([lng = 0, lat = 0]) => ({ lng, lat }));
}

export function countVertices(geometry: Geometry): number {
  return pathsOf(geometry).reduce((sum, path) => sum + path.length, 0);
}

export function boundsOf(geometry: Geometry): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const path of pathsOf(geometry)) {
    for (const position of path) {
      box[0] = Math.min(box[0], position[0]!);
      box[1] = Math.min(box[1], position[1]!);
      box[2] = Math.max(box[2], position[0]!);
      box[3] = Math.max(box[3], position[1]!);
    }
  }
  return box;
}

export function boxContains([west, south, east, north]: Box, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function boxesMeet(a: Box, b: Box): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

function ringContains(ring: Position[], { lat, lng }: Point): boolean {
  let inside = false;
  let previous = ring[ring.length - 1]!;
  for (const current of ring) {
    if (current[1]! > lat !== previous[1]! > lat) {
      const share = (lat - current[1]!) / (previous[1]! - current[1]!);
      if (lng < current[0]! + share * (previous[0]! - current[0]!)) inside = !inside;
    }
    previous = current;
  }
  return inside;
}

/** Counts crossings, so holes are outside and the rings may wind either way. */
export function shapeContains(shape: Polygonal, point: Point): boolean {
  return polygonsOf(shape).some(
    (rings) => rings.filter((ring) => ringContains(ring, point)).length % 2 === 1,
  );
}

function ringSquareMetres(ring: Position[]): number {
  let sum = 0;
  let previous = ring[ring.length - 1]!;
  for (const current of ring) {
    const sines = Math.sin(previous[1]! * RADIANS) + Math.sin(current[1]! * RADIANS);
    sum += (current[0]! - previous[0]!) * RADIANS * sines;
    previous = current;
  }
  return (Math.abs(sum) * EARTH_RADIUS_M ** 2) / 2;
}

/** Measured on a sphere, which is within 0.3% of a survey at Montana's latitude. */
export function measureAcres(shape: Polygonal): number {
  let squareMetres = 0;
  for (const rings of polygonsOf(shape)) {
    rings.forEach((ring, index) => {
      squareMetres += (index === 0 ? 1 : -1) * ringSquareMetres(ring);
    });
  }
  return squareMetres / SQUARE_METRES_PER_ACRE;
}
