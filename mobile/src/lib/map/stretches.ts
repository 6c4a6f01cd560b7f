import type { Position } from '@field-guide/core';

import { magnifyingAt, yOfLat } from './camera';
import { extentOf, touch, type Extent } from './extent';
import type { Outline } from './paths';

// A close view shows a few of a range's thousands of vertices. So a path is measured in short
// stretches, and a stretch is projected only when a view reaches it, and only as finely as it shows.

/** At this level, a stretch is one straight step. */
const COARSEST = 7;
const STEPS_A_STRETCH = 2 ** COARSEST;

/** Ends on the position that the next one starts from. */
export interface Stretch extends Extent {
  positions: Position[];
  /** Added up around a ring, this is over 0 if the ring runs clockwise on the screen. */
  sweep: number;
  /** In degrees on the map, or a little more. */
  longestStep: number;
  /** Every vertex, every second, every fourth and so on, each once it has been asked for. */
  xyByLevel: Float64Array[];
}

function stretchOf(positions: Position[]): Stretch {
  let lastLng = positions[0]![0]!;
  let lastLat = positions[0]![1]!;
  let west = lastLng;
  let east = lastLng;
  let south = lastLat;
  let north = lastLat;
  let sweep = 0;
  let longestSquared = 0;
  for (let index = 1, count = positions.length; index < count; index++) {
    const position = positions[index]!;
    const lng = position[0]!;
    const lat = position[1]!;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    const across = lng - lastLng;
    const up = lat - lastLat;
    const stepSquared = across * across + up * up;
    if (stepSquared > longestSquared) longestSquared = stepSquared;
    sweep += across * (lat + lastLat);
    lastLng = lng;
    lastLat = lat;
  }
  const top = yOfLat(north);
  const bottom = yOfLat(south);
  const longestStep = Math.sqrt(longestSquared) * magnifyingAt(Math.max(north, -south));
  return { left: west, top, right: east, bottom, positions, sweep, longestStep, xyByLevel: [] };
}

export function stretchesOf(positions: Position[]): Stretch[] {
  const stretches: Stretch[] = [];
  const steps = positions.length === 1 ? 1 : positions.length - 1;
  for (let from = 0; from < steps; from += STEPS_A_STRETCH)
    stretches.push(stretchOf(positions.slice(from, from + STEPS_A_STRETCH + 1)));
  return stretches;
}

/** Turns the path round, in place, before any of it is projected. */
export function reverse(stretches: Stretch[]): void {
  for (const stretch of stretches.reverse()) {
    stretch.positions.reverse();
    stretch.sweep *= -1;
  }
}

/** Every `stride`th position, and the last. */
function projected(positions: Position[], stride: number): Float64Array {
  const last = positions.length - 1;
  const xy = new Float64Array(2 * Math.ceil(last / stride) + 2);
  for (let at = 0, end = xy.length, index = 0; at < end; at += 2, index += stride) {
    const position = positions[index < last ? index : last]!;
    xy[at] = position[0]!;
    xy[at + 1] = yOfLat(position[1]!);
  }
  return xy;
}

const xyOf = (stretch: Stretch, level: number) =>
  (stretch.xyByLevel[level] ??= projected(stretch.positions, 1 << level));

/** The coarsest level whose steps are all shorter than `grain`. */
function levelWithin(grain: number, { longestStep }: Stretch): number {
  let level = 0;
  while (level < COARSEST && (2 << level) * longestStep < grain) level++;
  return level;
}

/** Each part starts on the last vertex of the one before. */
function joined(parts: Float64Array[]): Float64Array {
  if (parts.length < 2) return parts[0] ?? new Float64Array();
  const xy = new Float64Array(parts.reduce((sum, part) => sum + part.length - 2, 2));
  let at = 0;
  parts.forEach((part) => {
    xy.set(part, at);
    at += part.length - 2;
  });
  return xy;
}

export class StretchedOutline implements Outline {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  private readonly stretches: Stretch[];
  private whole: Float64Array | null = null;

  constructor(stretches: Stretch[]) {
    const { left, top, right, bottom } = extentOf(stretches);
    this.left = left;
    this.top = top;
    this.right = right;
    this.bottom = bottom;
    this.stretches = stretches;
  }

  get xy(): Float64Array {
    return (this.whole ??= joined(this.stretches.map((stretch) => xyOf(stretch, 0))));
  }

  xyNear(extent: Extent, grain: number): Float64Array {
    const parts = this.stretches.map((stretch) =>
      xyOf(stretch, touch(stretch, extent) ? levelWithin(grain, stretch) : COARSEST),
    );
    return joined(parts);
  }
}
