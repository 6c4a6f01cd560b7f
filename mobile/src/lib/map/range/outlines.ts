import {
  pathsOf,
  polygonsOf,
  type Box,
  type Geometry,
  type Polygonal,
  type Position,
} from '@field-guide/core';

import { latOfY } from '../camera';
import { projected, type Outline } from '../paths';

/** From western Alaska to Newfoundland, and from Panama to the Arctic coast. */
const NORTH_AMERICA: Box = [-170, 7, -52, 73];

export const isPolygonal = (shape: Geometry): shape is Polygonal => shape.type.endsWith('Polygon');

/** A path that steps over the date line goes on westwards, and not back across the world. */
function outlineOf(positions: Position[]): Outline {
  const lngLat = new Float64Array(positions.length * 2);
  let crosses = false;
  for (let index = 0; index < positions.length; index++) {
    const lng = (lngLat[index * 2] = positions[index]![0]!);
    lngLat[index * 2 + 1] = positions[index]![1]!;
    const step = index === 0 ? 0 : Math.abs(lng - lngLat[index * 2 - 2]!);
    if (step > 300 && step < 360) crosses = true;
  }
  for (let at = 0; crosses && at < lngLat.length; at += 2) if (lngLat[at]! > 0) lngLat[at]! -= 360;
  return projected(lngLat);
}

function isClockwise({ xy }: Outline): boolean {
  let sum = 0;
  for (let at = 2; at < xy.length; at += 2)
    sum += (xy[at - 2]! - xy[at]!) * (xy[at - 1]! + xy[at + 1]!);
  return sum > 0;
}

function reverse({ xy }: Outline): void {
  xy.reverse();
  for (let at = 0; at < xy.length; at += 2) {
    const y = xy[at]!;
    xy[at] = xy[at + 1]!;
    xy[at + 1] = y;
  }
}

/** Edges wind one way and holes the other, so that under the nonzero rule overlaps add up. */
function woundRings(shape: Polygonal): Outline[] {
  return polygonsOf(shape).flatMap((rings) =>
    rings.map((ring, index) => {
      const outline = outlineOf(ring);
      if (isClockwise(outline) !== (index === 0)) reverse(outline);
      return outline;
    }),
  );
}

const outlinesByShape = new WeakMap<Geometry, Outline[]>();

export function rangeOutlines(shape: Geometry): Outline[] {
  if (!outlinesByShape.has(shape))
    outlinesByShape.set(
      shape,
      isPolygonal(shape) ? woundRings(shape) : pathsOf(shape).map(outlineOf),
    );
  return outlinesByShape.get(shape)!;
}

const around = (boxes: Box[]): Box =>
  boxes.reduce((a, b) => [
    Math.min(a[0], b[0]),
    Math.min(a[1], b[1]),
    Math.max(a[2], b[2]),
    Math.max(a[3], b[3]),
  ]);

/** The box around a range's North American part, or around all of one that has none. */
export function homeBox(outlines: Outline[]): Box | null {
  if (outlines.length === 0) return null;
  const boxes = outlines.map(({ left, top, right, bottom }): Box => [
    left,
    latOfY(bottom),
    right,
    latOfY(top),
  ]);
  const atHome = boxes
    .map(([west, south, east, north]): Box => [
      Math.max(west, NORTH_AMERICA[0]),
      Math.max(south, NORTH_AMERICA[1]),
      Math.min(east, NORTH_AMERICA[2]),
      Math.min(north, NORTH_AMERICA[3]),
    ])
    .filter(([west, south, east, north]) => west <= east && south <= north);
  return around(atHome.length > 0 ? atHome : boxes);
}
