import type { GuideArea, Point } from '@field-guide/core';

import { baseOf, type StaffLayer } from './base';
import { centredOn, metresAPoint, type Camera } from './camera';
import { distanceTo, touch } from './extent';
import { outlinesOf } from './paths';

/** How far from where it aims a finger lands, in points. */
const FINGER_SLIP = 12;
/** How far out a line can be: the staff's at 1:100,000, and the bundled river at its worst. */
const BASE_ERROR_M = { surveyed: 50, bundled: 3900 };
/** A distance that is judged by eye may be out by this share of itself. */
const JUDGING = 0.5;

/** How far the true place may be from a pin, given the zoom and what the map had to go by. */
export function pinUncertaintyM(
  pin: Point,
  { scale }: Camera,
  layers: StaffLayer[],
  areas: GuideArea[] = [],
): number {
  const { streams, lakes, roads } = baseOf(layers);
  const spot = centredOn(pin, scale);
  const metresADegree = metresAPoint(spot) * scale;
  const reach = BASE_ERROR_M.bundled / JUDGING / metresADegree;
  const at = { left: spot.x, top: spot.y, right: spot.x, bottom: spot.y };
  const nearest = [streams, lakes, roads, ...areas.map(({ polygon }) => outlinesOf(polygon))]
    .flat()
    .filter((line) => touch(line, at, reach))
    .reduce((least, line) => Math.min(least, distanceTo(line, spot)), Infinity);
  const judged = BASE_ERROR_M.surveyed + JUDGING * nearest * metresADegree;
  const metres = FINGER_SLIP * metresAPoint(spot) + Math.min(judged, BASE_ERROR_M.bundled);
  return Math.ceil(metres / 10) * 10;
}
