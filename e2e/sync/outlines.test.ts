import type { Geometry, Position } from '@field-guide/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { basemap } from '~/lib/map/basemap';
import { centredOn, yOfLat } from '~/lib/map/camera';
import { distanceTo, extentOf, extentOfView, outlineAround } from '~/lib/map/extent';
import { outlinesOf, pathData, UNITS_A_POINT, xyNear, type Outline } from '~/lib/map/paths';
import { extentOfBox, shareInside } from '~/lib/map/range/cover';
import { rangeOutlines } from '~/lib/map/range/outlines';

const SIZE = { width: 360, height: 288 };

/** A closed, wavy ring, drawn anticlockwise. */
const coast = (steps: number): Position[] =>
  Array.from({ length: steps + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % steps)) / steps;
    const reach = 5 + Math.sin(9 * angle);
    return [-114 + reach * Math.cos(angle), 47 + reach * Math.sin(angle)];
  });
const polygon = (...coordinates: Position[][]): Geometry => ({ type: 'Polygon', coordinates });
const spotsOf = (xy: Float64Array) =>
  Array.from({ length: xy.length / 2 }, (_, at) => ({ x: xy[2 * at], y: xy[2 * at + 1] }));
const inFull = ({ xy }: Outline) => outlineAround(spotsOf(xy));

test('a path of any length keeps every vertex, in order', () => {
  for (const steps of [3, 127, 128, 129, 256, 1234]) {
    const ring = coast(steps);
    const spots = ring.map(([x, lat]) => ({ x, y: yOfLat(lat) }));
    const [outline] = outlinesOf(polygon(ring));
    expect(spotsOf(outline.xy)).toEqual(spots);
    expect(extentOf([outline])).toEqual(extentOf([outlineAround(spots)]));
    expect(spotsOf(rangeOutlines(polygon(ring))[0].xy)).toEqual(spots.toReversed());
  }
});

test('what a close view leaves out of a long ring changes nothing in that view', () => {
  const [ring] = rangeOutlines(polygon(coast(3000)));
  const near = (middle: number) => fc.double({ min: middle - 7, max: middle + 7, noNaN: true });
  const anyMiddle = fc.record({ lng: near(-114), lat: near(47) });
  fc.assert(
    fc.property(anyMiddle, fc.integer({ min: 20, max: 500 }), (middle, scale) => {
      const view = extentOfView(centredOn(middle, scale), SIZE);
      const inView = (xy: Float64Array) =>
        spotsOf(xy).filter(
          ({ x, y }) => x > view.left && x < view.right && y > view.top && y < view.bottom,
        );
      expect(inView(xyNear(ring, view))).toEqual(inView(ring.xy));
      expect(shareInside([ring], view)).toBeCloseTo(shareInside([inFull(ring)], view), 9);
    }),
  );
  expect(xyNear(ring, extentOfBox([-115, 46, -113, 48])).length).toBeLessThan(ring.xy.length / 50);
});

test('a wide view takes fewer vertices, strays less than it could show, and loses none for later', () => {
  const ring = coast(3000);
  ring[1450] = [-125, 47];
  const [outline] = outlinesOf(polygon(ring));
  const GRAIN = 0.2;
  const coarse = outlineAround(spotsOf(xyNear(outline, extentOfBox([-130, 30, -100, 60]), GRAIN)));
  expect(coarse.xy.length).toBeLessThan(ring.length);
  expect(outline.xy).toHaveLength(2 * ring.length);
  const strays = spotsOf(outline.xy).map((spot) => distanceTo(coarse, spot));
  expect(Math.max(...strays)).toBeLessThan(GRAIN / 2);
});

test('at the closest zoom, a line that goes far away comes back to the right spot in 32-bit floats', () => {
  const middle = { lng: -114.11, lat: 47.53 };
  const line = [
    [-114.1101, 47.5301],
    [-114.1104, 47.5302],
    [-170.3, 60.7],
    [33.7, -20.1],
    [-114.1103, 47.5303],
    [-114.11, 47.53],
  ];
  const outlines = outlinesOf({ type: 'LineString', coordinates: line });
  const data = pathData(outlines, centredOn(middle, 120_000), SIZE, false);
  let pen = [0, 0];
  for (const [, command, ...numbers] of data.matchAll(/([MLl])(-?\d+) (-?\d+)/g)) {
    const from = command === 'l' ? pen : [0, 0];
    pen = numbers.map((number, axis) => Math.fround(from[axis] + Math.fround(Number(number))));
  }
  expect(pen).toEqual([SIZE.width / 2, SIZE.height / 2].map((points) => points * UNITS_A_POINT));
});

test('a bundled outline knows its extent before it is unpacked', () => {
  for (const outline of basemap.land())
    expect(extentOf([outline])).toEqual(extentOf([inFull(outline)]));
});
