import { expect, test } from 'vitest';

import {
  instantOfWallClock,
  localDate,
  localTime,
  measureAcres,
  shapeContains,
  spellDateTime,
  timeProblem,
  type Polygonal,
} from '../src';

const ring = (west: number, south: number, side: number) => [
  [west, south],
  [west + side, south],
  [west + side, south + side],
  [west, south + side],
  [west, south],
];

test.each(['counter-clockwise', 'clockwise'])(
  'an island is outside its lake, wound %s',
  (winding) => {
    const wind = (points: number[][]) => (winding === 'clockwise' ? points.toReversed() : points);
    const lakes: Polygonal = {
      type: 'MultiPolygon',
      coordinates: [[ring(0, 0, 3), ring(1, 1, 1)].map(wind), [wind(ring(5, 0, 1))]],
    };
    const holds = (lng: number, lat: number) => shapeContains(lakes, { lng, lat });
    expect([holds(0.5, 0.5), holds(1.5, 1.5), holds(5.5, 0.5), holds(4, 0.5)]).toEqual([
      true,
      false,
      true,
      false,
    ]);
    // A degree square at the equator is about 3,055,000 acres.
    expect(measureAcres(lakes) / 3_055_000).toBeCloseTo(9, 1);
  },
);

test.each([
  ['2027-03-14T00:07', '2027-03-14T07:07:00.000Z'],
  ['2027-03-14T23:30', '2027-03-15T05:30:00.000Z'],
  ['2027-11-07T00:07', '2027-11-07T06:07:00.000Z'],
  ['2027-11-07T23:30', '2027-11-08T06:30:00.000Z'],
])('%s Mountain time is the same date in the app', (reading, instant) => {
  expect(instantOfWallClock(reading, 'America/Denver')).toBe(instant);
  expect(localDate(instant, 'America/Denver')).toBe(reading.slice(0, 10));
  expect(spellDateTime(instant, 'America/Denver')).toMatch(
    /^(Mar 14|Nov 7), 2027, (12:07 AM|11:30 PM)$/,
  );
});

test('now on a fast clock or in another zone is accepted; tomorrow and last year are not', () => {
  const now = new Date('2027-05-04T16:00:00Z');
  expect(timeProblem('2027-05-04T16:05:00Z', now)).toBeNull();
  expect(timeProblem('2027-05-05T01:00:00+09:00', now)).toBeNull();
  expect(timeProblem('2027-05-05T16:00:00Z', now)).toMatch(/future/);
  expect(timeProblem('2026-05-04T15:00:00Z', now)).toMatch(/1 year/);
});

test.each([
  ['2027-03-14T08:59:59Z', 'America/Denver', '2027-03-14 01:59:59-07:00'],
  ['2027-03-14T09:00:00Z', 'America/Denver', '2027-03-14 03:00:00-06:00'],
  ['2027-11-07T07:30:00Z', 'America/Denver', '2027-11-07 01:30:00-06:00'],
  ['2027-11-07T08:30:00.500Z', 'America/Denver', '2027-11-07 01:30:00-07:00'],
  ['2027-07-01T05:59:00Z', 'America/Denver', '2027-06-30 23:59:00-06:00'],
  ['2027-07-01T20:00:00Z', 'Asia/Kathmandu', '2027-07-02 01:45:00+05:45'],
])('%s reads in %s as %s', (instant, zone, reading) => {
  expect(`${localDate(instant, zone)} ${localTime(instant, zone)}`).toBe(reading);
});
