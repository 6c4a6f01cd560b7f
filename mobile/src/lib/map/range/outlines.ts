import {
  pathsOf,
  polygonsOf,
  type Box,
  type Geometry,
  type Polygonal,
  type Position,
} from '@field-guide/core';

import { latOfY } from '../camera';
import type { Outline } from '../paths';
import { reverse, StretchedOutline, stretchesOf, type Stretch } from '../stretches';

/** From western Alaska to Newfoundland, and from Panama to the Arctic coast. */
const NORTH_AMERICA: Box = [-170, 7, -52, 73];

export const isPolygonal = (shape: Geometry): shape is Polygonal => shape.type.endsWith('Polygon');

/** In degrees. A longer step goes the other way round the world. */
const LONGEST_STEP = 300;

function crossesDateLine({ left, right, positions }: Stretch): boolean {
  if (right - left <= LONGEST_STEP) return false;
  return positions.slice(1).some((position, before) => {
    const step = Math.abs(position[0]! - positions[before]![0]!);
    return step > LONGEST_STEP && step < 360;
  });
}

/** A path that steps over the date line goes on westwards, and not back across the world. */
function unbroken(positions: Position[]): Stretch[] {
  const stretches = stretchesOf(positions);
  if (!stretches.some(crossesDateLine)) return stretches;
  return stretchesOf(positions.map(([lng, lat]) => [lng! > 0 ? lng! - 360 : lng!, lat!]));
}

const outlineOf = (positions: Position[]) => new StretchedOutline(unbroken(positions));

/** Edges wind one way and holes the other, so that under the nonzero rule overlaps add up. */
function woundRings(shape: Polygonal): Outline[] {
  return polygonsOf(shape).flatMap((rings) =>
    rings.map((ring, index) => {
      const stretches = unbroken(ring);
      const isClockwise = stretches.reduce((sum, { sweep }) => sum + sweep, 0) > 0;
      if (isClockwise !== (index === 0)) reverse(stretches);
      return new StretchedOutline(stretches);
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
