import dayjs from 'dayjs';

import type { Point } from '../geometry/types';
import type { ServiceSettings } from '../schemas/guide';
import { instantOfWallClock } from '../time';
import { placeProblem, timeProblem } from './sightings';

/** EXIF tags by name, with angles in degrees. A file may hold anything in them. */
export type ExifTags = Record<string, unknown>;

/** When and where a photo was taken, as far as it says. */
export interface PhotoOrigin {
  takenAt: string | null;
  place: (Point & { accuracyM: number | null }) | null;
}

const EXIF_TIME = /^([12]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET = /^[+-][01]\d:[0-5]\d$/;
const MOST_ACCURACY_M = 40_000_000;

function timeOf(tags: ExifTags, timeZone: string): string | null {
  const [, year, month, day, clock] = EXIF_TIME.exec(String(tags.DateTimeOriginal)) ?? [];
  const reading = `${year}-${month}-${day}T${clock}`;
  if (!clock || !dayjs(`${reading}Z`).isValid()) return null;
  const offset = String(tags.OffsetTimeOriginal);
  // Many cameras, and Android's picker, give no offset.
  if (!EXIF_OFFSET.test(offset)) return instantOfWallClock(reading, timeZone);
  return new Date(reading + offset).toISOString();
}

/** Android signs an angle itself, and iOS leaves that to the side. */
function angleOf(degrees: unknown, side: unknown): number {
  if (typeof degrees !== 'number') return NaN;
  return side === 'S' || side === 'W' ? -Math.abs(degrees) : degrees;
}

/** Android gives the error as the text of a fraction. */
function accuracyOf(error: unknown): number | null {
  const [above = NaN, below = 1] = String(error).split('/').map(Number);
  const metres = above / below;
  return metres > 0 && metres <= MOST_ACCURACY_M ? metres : null;
}

function placeOf(tags: ExifTags): PhotoOrigin['place'] {
  const lat = angleOf(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = angleOf(tags.GPSLongitude, tags.GPSLongitudeRef);
  // Android hides a position by writing zeros over it.
  if (!Number.isFinite(lat + lng) || (lat === 0 && lng === 0)) return null;
  return { lat, lng, accuracyM: accuracyOf(tags.GPSHPositioningError) };
}

export const photoOriginOf = (tags: ExifTags, timeZone: string): PhotoOrigin => ({
  takenAt: timeOf(tags, timeZone),
  place: placeOf(tags),
});

export type OriginProblem = 'none' | 'elsewhere' | 'outOfYear';

/** Why a report can take nothing from it. One part out of bounds puts the other in doubt. */
export function originProblem(
  { takenAt, place }: PhotoOrigin,
  { serviceBox }: Pick<ServiceSettings, 'serviceBox'>,
  now: Date,
): OriginProblem | null {
  if (!takenAt && !place) return 'none';
  if (place && placeProblem(place, serviceBox)) return 'elsewhere';
  return takenAt && timeProblem(takenAt, now) ? 'outOfYear' : null;
}
