import { METRES_PER_DEGREE, pathsOf, shapeContains } from '../geometry/shapes';
import type { Geometry, Point, Position } from '../geometry/types';
import type { Sighting } from '../schemas/records';
import { wallClock } from '../time';
import { mayBeHereIn } from './months';
import { pointOf } from './sightings';

// What the desk points out to a reviewer. None of it decides anything.

/** A stream is a line down its middle, and a child reports from the bank or the trail. */
const LOCAL_RANGE_MARGIN_M = 300;
const SAME_ANIMAL_M = 500;
const SAME_ANIMAL_MS = 60 * 60_000;

/** Metres east and north of the origin, as if the earth were flat there. */
function offsetFrom(origin: Point, [lng = 0, lat = 0]: Position) {
  const east = (lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180) * METRES_PER_DEGREE;
  return { east, north: (lat - origin.lat) * METRES_PER_DEGREE };
}

function metresToSegment(point: Point, from: Position, to: Position): number {
  const start = offsetFrom(point, from);
  const end = offsetFrom(point, to);
  const east = end.east - start.east;
  const north = end.north - start.north;
  const along = -(start.east * east + start.north * north) / (east ** 2 + north ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(start.east + share * east, start.north + share * north);
}

function isInOrBeside(range: Geometry, point: Point): boolean {
  const isArea = range.type === 'Polygon' || range.type === 'MultiPolygon';
  if (isArea && shapeContains(range, point)) return true;
  return pathsOf(range).some((path) =>
    path.some((to, at) => metresToSegment(point, path[at - 1] ?? to, to) <= LOCAL_RANGE_MARGIN_M),
  );
}

/** An animal whose local range nobody has drawn is not ruled out. */
export function isOutsideLocalRange(localRanges: Geometry[], point: Point): boolean {
  return localRanges.length > 0 && !localRanges.some((range) => isInOrBeside(range, point));
}

export function isOutOfSeason(months: number[], observedAt: string, timeZone: string): boolean {
  return !mayBeHereIn(months, wallClock(observedAt, timeZone).month() + 1);
}

type Report = Pick<Sighting, 'userId' | 'classId' | 'speciesId' | 'observedAt' | 'lat' | 'lng'>;

/** Whether two classmates named one species at about the same time and place. */
export function mayBeSameAnimal(one: Report, other: Report): boolean {
  const [here, there] = [pointOf(one), pointOf(other)];
  if (!here || !there || !one.classId || !one.speciesId) return false;
  const { east, north } = offsetFrom(here, [there.lng, there.lat]);
  return (
    one.userId !== other.userId &&
    one.classId === other.classId &&
    one.speciesId === other.speciesId &&
    Math.abs(Date.parse(one.observedAt) - Date.parse(other.observedAt)) <= SAME_ANIMAL_MS &&
    Math.hypot(east, north) <= SAME_ANIMAL_M
  );
}
