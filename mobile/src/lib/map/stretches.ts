import type { Position } from '@field-guide/core';

import { yOfLat } from './camera';
import { extentOf, touch, type Extent } from './extent';
import type { Outline } from './paths';

// A close view shows a few of a range's thousands of vertices. So a path is measured in short
// stretches, and a stretch is projected only when a view first reaches it.

const STEPS_A_STRETCH = 100;

/** Ends on the position that the next one starts from. */
export interface Stretch extends Extent {
  positions: Position[];
  /** Added up around a ring, this is over 0 if the ring runs clockwise on the screen. */
  sweep: number;
  xy: Float64Array | null;
}

function stretchOf(positions: Position[]): Stretch {
  let lastLng = positions[0]![0]!;
  let lastLat = positions[0]![1]!;
  let west = lastLng;
  let east = lastLng;
  let south = lastLat;
  let north = lastLat;
  let sweep = 0;
  for (let index = 1, count = positions.length; index < count; index++) {
    const position = positions[index]!;
    const lng = position[0]!;
    const lat = position[1]!;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    sweep += (lng - lastLng) * (lat + lastLat);
    lastLng = lng;
    lastLat = lat;
  }
  const top = yOfLat(north);
  const bottom = yOfLat(south);
  return { left: west, top, right: east, bottom, positions, sweep, xy: null };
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

function projected(positions: Position[]): Float64Array {
  const xy = new Float64Array(positions.length * 2);
  for (let index = 0, count = positions.length; index < count; index++) {
    const position = positions[index]!;
    xy[index * 2] = position[0]!;
    xy[index * 2 + 1] = yOfLat(position[1]!);
  }
  return xy;
}

const xyOf = (stretch: Stretch) => (stretch.xy ??= projected(stretch.positions));

/** A stretch that is not wanted becomes one straight step. */
function joined(stretches: Stretch[], wanted: boolean[]): Float64Array {
  const steps = stretches.reduce(
    (sum, { positions }, index) => sum + (wanted[index] ? positions.length - 1 : 1),
    0,
  );
  const xy = new Float64Array(2 * steps + 2);
  xy.set(projected(stretches[0]!.positions.slice(0, 1)));
  let at = 0;
  stretches.forEach((stretch, index) => {
    const { positions } = stretch;
    if (wanted[index]) {
      xy.set(xyOf(stretch), at);
      at += 2 * (positions.length - 1);
    } else {
      const end = positions[positions.length - 1]!;
      at += 2;
      xy[at] = end[0]!;
      xy[at + 1] = yOfLat(end[1]!);
    }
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
    const { stretches } = this;
    if (stretches.length === 1) return xyOf(stretches[0]!);
    const all = () => stretches.map(() => true);
    return (this.whole ??= joined(stretches, all()));
  }

  xyNear(extent: Extent): Float64Array {
    if (this.stretches.length === 1) return this.xy;
    const wanted = this.stretches.map((stretch) => touch(stretch, extent));
    return wanted.includes(false) ? joined(this.stretches, wanted) : this.xy;
  }
}
