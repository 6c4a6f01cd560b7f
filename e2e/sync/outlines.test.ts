import type { Geometry, Position } from '@field-guide/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { basemap } from '~/lib/map/basemap';
import { centredOn, yOfLat } from '~/lib/map/camera';
import { extentOf, extentOfView, outlineAround } from '~/lib/map/extent';
import { outlinesOf, xyNear, type Outline } from '~/lib/map/paths';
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
  for (const steps of [3, 99, 100, 101, 200, 1234]) {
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

test('a bundled outline knows its extent before it is unpacked', () => {
  for (const outline of basemap.land())
    expect(extentOf([outline])).toEqual(extentOf([inFull(outline)]));
});
