import { expect, test } from 'vitest';

import type { Box } from '../src';
import { originProblem, photoOriginOf } from '../src/rules/photoOrigin';

const ZONE = 'America/Denver';
const NOW = new Date('2027-06-01T00:00:00Z');
const SETTINGS = { serviceBox: [-115, 46.9, -113.5, 48.1] as Box };
const TIME = { DateTimeOriginal: '2027:05:04 10:30:15' };
const PLACE = { GPSLatitude: 47.35, GPSLongitude: -114.31 };

test.each([
  ['iOS', { GPSLongitude: 114.31, GPSHPositioningError: 4.5 }],
  ['Android', { GPSLongitude: -114.31, GPSHPositioningError: '9/2' }],
])("%s's tags give the same western place", (_platform, tags) => {
  const sides = { GPSLatitude: 47.35, GPSLatitudeRef: 'N', GPSLongitudeRef: 'W' };
  expect(photoOriginOf({ ...TIME, ...sides, ...tags }, ZONE)).toEqual({
    takenAt: '2027-05-04T16:30:15.000Z',
    place: { lat: 47.35, lng: -114.31, accuracyM: 4.5 },
  });
});

test("a camera's own offset wins over the guide's time zone", () => {
  const { takenAt } = photoOriginOf({ ...TIME, OffsetTimeOriginal: '-07:00' }, ZONE);
  expect(takenAt).toBe('2027-05-04T17:30:15.000Z');
});

test.each([
  ['nothing', {}, 'none'],
  ['an unset clock', { DateTimeOriginal: '0000:00:00 00:00:00' }, 'none'],
  ['no such month', { DateTimeOriginal: '2027:13:04 10:30:15' }, 'none'],
  ['a blanked position', { GPSLatitude: 0, GPSLongitude: 0 }, 'none'],
  ['half a position', { GPSLatitude: 47.35, GPSLongitude: NaN }, 'none'],
  ['another country', { ...TIME, GPSLatitude: 43.4, GPSLongitude: 11.8 }, 'elsewhere'],
  ['an old date', { ...PLACE, DateTimeOriginal: '2026:05:04 10:30:15' }, 'outOfYear'],
  ['a future date', { ...PLACE, DateTimeOriginal: '2027:07:04 10:30:15' }, 'outOfYear'],
  ['only a time', TIME, null],
  ['only a place', PLACE, null],
])('a photo with %s is judged', (_name, tags, problem) => {
  expect(originProblem(photoOriginOf(tags, ZONE), SETTINGS, NOW)).toBe(problem);
});
