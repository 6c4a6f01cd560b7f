import { expect, test } from 'vitest';

import type { Geometry } from '../src/geometry/types';
import { isOutOfSeason, isOutsideLocalRange, mayBeSameAnimal } from '../src/rules/reviewHints';

test('the season goes by the local month, and unknown months rule nothing out', () => {
  const lastEveningOfApril = '2027-05-01T03:00:00Z';
  expect(isOutOfSeason([5, 6], lastEveningOfApril, 'America/Denver')).toBe(true);
  expect(isOutOfSeason([4], lastEveningOfApril, 'America/Denver')).toBe(false);
  expect(isOutOfSeason([], lastEveningOfApril, 'America/Denver')).toBe(false);
});

test('a point on the bank of a local stream, or amid a local area, is in range', () => {
  const stream: Geometry = {
    type: 'LineString',
    coordinates: [
      [-114, 47],
      [-114, 48],
    ],
  };
  const lake: Geometry = {
    type: 'Polygon',
    coordinates: [
      [
        [-115, 47],
        [-114.5, 47],
        [-114.5, 48],
        [-115, 47],
      ],
    ],
  };
  // At this latitude 0.001° east is 75 m.
  expect(isOutsideLocalRange([stream], { lat: 47.5, lng: -113.997 })).toBe(false);
  expect(isOutsideLocalRange([stream], { lat: 47.5, lng: -113.995 })).toBe(true);
  expect(isOutsideLocalRange([stream], { lat: 48.01, lng: -114 })).toBe(true);
  expect(isOutsideLocalRange([stream, lake], { lat: 47.2, lng: -114.6 })).toBe(false);
  expect(isOutsideLocalRange([], { lat: 47.2, lng: -114.6 })).toBe(false);
});

test('the same animal is one species, from classmates, close in time and place', () => {
  const observedAt = '2027-05-04T16:00:00Z';
  const one = { userId: 'a', classId: 'c', speciesId: 's', observedAt, lat: 47.5, lng: -114 };
  const matches = (changes: object) => mayBeSameAnimal(one, { ...one, userId: 'b', ...changes });
  expect(matches({ lat: 47.504, observedAt: '2027-05-04T16:59:00Z' })).toBe(true);
  const apart = [
    { lat: 47.505 },
    { observedAt: '2027-05-04T14:59:00Z' },
    { classId: 'd' },
    { speciesId: 't' },
    { userId: 'a' },
  ];
  expect(apart.filter(matches)).toEqual([]);
});
