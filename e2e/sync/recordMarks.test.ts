import { CELL_DEGREES, cellAt } from '@field-guide/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { centredOn, toScreen, zoomedAt } from '~/lib/map/camera';
import {
  besideMarks,
  isInView,
  MARK_SIDE,
  markAt,
  markHolding,
  marksOf,
  outlinedPatches,
  spotOf,
  squaresFor,
  type Square,
} from '~/lib/map/recordMarks';
import { inSeason, RECORD_SEASONS, undatedIn } from '~/lib/map/recordSeasons';
import { sidesData } from '~/lib/map/squarePaths';

const size = { width: 360, height: 288 };
const RONAN = { lng: -114.11, lat: 47.53 };
const viewAt = (scale: number, point = RONAN) => ({ camera: centredOn(point, scale), size });
const seasonOf = (month: number | null) =>
  month && ['winter', 'spring', 'summer', 'fall'][Math.floor((month % 12) / 3)];

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const anyScale = between(0.6, 16.8).map((power) => 2 ** power);
const anyRecords = fc.array(
  fc.record({
    point: fc.oneof(
      fc.record({ lng: between(-114.5, -114), lat: between(47.25, 47.75) }),
      fc.record({ lng: between(-180, 179), lat: between(-60, 80) }),
    ),
    side: fc.constantFrom(...Object.values(CELL_DEGREES)),
    month: fc.option(fc.integer({ min: 1, max: 12 })),
  }),
  { maxLength: 200, size: 'max' },
);

function squaresOf(records): Square[] {
  const squares = new Map<string, Square>();
  for (const { point, side, month } of records) {
    const { west, south } = cellAt(point, side);
    const key = `${west} ${south} ${side}`;
    const square = squares.get(key) ?? [west, south, side, 0];
    squares.set(key, square);
    square[3]++;
    if (!month) continue;
    const known = (square[4] ??= []).find(([each]) => each === month);
    if (known) known[1]++;
    else square[4].push([month, 1]);
  }
  return [...squares.values()];
}

test('the marks at any zoom and in any season add up to the records', () => {
  fc.assert(
    fc.property(anyRecords, anyScale, (records, scale) => {
      const squares = squaresOf(records);
      const sum = (some: Square[]) => marksOf(some, scale).reduce((n, { count }) => n + count, 0);
      expect(sum(squares)).toBe(records.length);
      expect(undatedIn(squares)).toBe(records.filter(({ month }) => !month).length);
      for (const season of RECORD_SEASONS)
        expect(sum(inSeason(squares, season))).toBe(
          records.filter(({ month }) => seasonOf(month) === season).length,
        );
    }),
  );
});

test('marks never touch, stand at the middle of a square, and each answers its own tap', () => {
  fc.assert(
    fc.property(anyRecords, anyScale, (records, scale) => {
      const view = viewAt(scale);
      const marks = marksOf(squaresOf(records), scale);
      const spots = marks.map((mark) => spotOf(mark, view));
      for (const [index, mark] of marks.entries()) {
        const { x, y } = spots[index];
        const [west, south, side] = mark.squares[0];
        const middle = toScreen({ lng: west + side / 2, lat: south + side / 2 }, view.camera, size);
        expect({ x, y }).toEqual(middle);
        const touching = spots.filter(
          (other) => Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) <= MARK_SIDE,
        );
        expect(touching).toHaveLength(1);
        expect(markAt(marks, { x: x + 10, y: y - 10 }, view)).toBe(mark);
      }
    }),
    { numRuns: 40 },
  );
});

test('merging only the squares near a view gives it the same marks as merging them all', () => {
  const anyMiddle = fc.record({ lng: between(-114.6, -113.9), lat: between(47.2, 47.8) });
  fc.assert(
    fc.property(anyRecords, anyScale, anyMiddle, (records, scale, middle) => {
      const [squares, view] = [squaresOf(records), viewAt(scale, middle)];
      const shownFrom = (some: Square[]) =>
        marksOf(some, scale).filter((mark) => isInView(mark, view));
      expect(shownFrom(squaresFor(squares, view))).toEqual(shownFrom(squares));
    }),
    { numRuns: 400 },
  );
  const here: Square = [-114.12, 47.52, 0.02, 3];
  expect(squaresFor([here, [-100, 47.5, 0.5, 1], [-114, 30, 0.5, 1]], viewAt(200))).toEqual([here]);
});

test('a side that two squares share is drawn once', () => {
  const square = (left: number) => ({ left, top: 0, right: left + 30, bottom: 40 });
  expect(sidesData([square(30), square(0), square(90)])).toBe(
    'M0 0H60M90 0H120M0 40H60M90 40H120M0 0V40M30 0V40M60 0V40M90 0V40M120 0V40',
  );
});

test("a tap on an empty square gives nothing, and one in a full square that square's count", () => {
  const view = viewAt(1500);
  const marks = marksOf([[-114.12, 47.52, 0.02, 3]], 1500);
  const countAt = (lng: number, lat: number) =>
    markAt(marks, toScreen({ lng, lat }, view.camera, size), view)?.count;
  expect(countAt(-114.101, 47.539)).toBe(3);
  expect(countAt(-114.099, 47.53)).toBeUndefined();
});

test('a square larger than its mark is outlined, also when its middle is out of view', () => {
  const [mark] = marksOf([[-114.2, 47.4, 0.2, 2]], 20_000);
  expect(outlinedPatches(mark, viewAt(10))).toEqual([]);
  expect(outlinedPatches(mark, viewAt(140))).toHaveLength(1);
  const corner = viewAt(20_000, { lng: -114.18, lat: 47.42 });
  expect(isInView(mark, corner)).toBe(true);
  expect(markAt([mark], { x: 180, y: 144 }, corner)).toBe(mark);
});

test("the chosen place's count follows the zoom and new records", () => {
  const chosen: Square = [-114.12, 47.52, 0.02, 3];
  const neighbour: Square = [-114.1, 47.52, 0.02, 5];
  const countIn = (squares: Square[], scale: number) =>
    markHolding(marksOf(squares, scale), chosen)?.count;
  expect(countIn([chosen, neighbour], 100)).toBe(8);
  expect(countIn([chosen, neighbour], 3000)).toBe(3);
  expect(countIn([[-114.12, 47.52, 0.02, 4], neighbour], 3000)).toBe(4);
  expect(countIn([neighbour], 3000)).toBeUndefined();
});

test("a dot keeps off a mark's number", () => {
  expect(besideMarks({ x: 101, y: 99 }, 5, [{ x: 100, y: 100 }])).toEqual({ x: 111, y: 89 });
  expect(besideMarks({ x: 130, y: 99 }, 5, [{ x: 100, y: 100 }])).toEqual({ x: 130, y: 99 });
});

test('a zoom keeps the marked place where it is, up to the closest zoom', () => {
  const place = { lng: -114.109, lat: 47.5305 };
  let { camera } = viewAt(50_000);
  const at = toScreen(place, camera, size);
  for (let presses = 0; presses < 3; presses++) {
    camera = zoomedAt(camera, 2, { x: at.x - 180, y: at.y - 144 });
    expect(toScreen(place, camera, size)).toEqual({
      x: expect.closeTo(at.x),
      y: expect.closeTo(at.y),
    });
  }
});
