import { yOfLat } from './camera';
import type { Outline } from './paths';

/**
 * A path stored as whole steps from one position to the next. Its extent takes only sums of whole
 * numbers, and the rest waits until a view reaches it.
 */
export class PackedOutline implements Outline {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  private readonly steps: number[];
  private readonly stepsADegree: number;
  private unpacked: Float64Array | null = null;

  constructor(steps: number[], stepsADegree: number) {
    const { west, south, east, north } = reachOf(steps);
    this.left = west / stepsADegree;
    this.top = yOfLat(north / stepsADegree);
    this.right = east / stepsADegree;
    this.bottom = yOfLat(south / stepsADegree);
    this.steps = steps;
    this.stepsADegree = stepsADegree;
  }

  get xy(): Float64Array {
    return (this.unpacked ??= unpack(this.steps, this.stepsADegree));
  }
}

function reachOf(steps: number[]) {
  let x = steps[0]!;
  let y = steps[1]!;
  let west = x;
  let east = x;
  let south = y;
  let north = y;
  for (let at = 2, end = steps.length; at < end; at += 2) {
    x += steps[at]!;
    y += steps[at + 1]!;
    if (x < west) west = x;
    if (x > east) east = x;
    if (y < south) south = y;
    if (y > north) north = y;
  }
  return { west, south, east, north };
}

function unpack(steps: number[], stepsADegree: number): Float64Array {
  const xy = new Float64Array(steps.length);
  for (let at = 0, end = steps.length, x = 0, y = 0; at < end; at += 2) {
    x += steps[at]!;
    y += steps[at + 1]!;
    xy[at] = x / stepsADegree;
    xy[at + 1] = yOfLat(y / stepsADegree);
  }
  return xy;
}
