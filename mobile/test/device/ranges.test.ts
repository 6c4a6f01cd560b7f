import type { Box, Geometry, Position } from '@field-guide/core';

import { spellWhen } from '~/components/map/range/spellRange';
import '~/i18n';
import { fitting } from '~/lib/map/camera';
import { extentOfBox, shareInside } from '~/lib/map/range/cover';
import { homeBox, rangeOutlines } from '~/lib/map/range/outlines';
import {
  groundInView,
  paintsIn,
  pictureOfFuture,
  pictureOfToday,
  type RangePart,
} from '~/lib/map/range/picture';

const HERE: Box = [-115, 47, -113.5, 48];
const SIZE = { width: 328, height: 288 };

const ring = ([west, south, east, north]: Box): Position[] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const area = (...boxes: Box[]): Geometry => ({
  type: 'MultiPolygon',
  coordinates: boxes.map((box) => [ring(box)]),
});
const stream = (west: number, east: number): Geometry => ({
  type: 'LineString',
  coordinates: [
    [west, 47.5],
    [east, 47.5],
  ],
});
const part = (kind: RangePart['kind'], geometry: Geometry, label = ''): RangePart => ({
  kind,
  geometry,
  label,
  credit: '',
});
const fillingHere = (...parts: RangePart[]) =>
  groundInView(pictureOfToday(parts, false), fitting(HERE, SIZE), SIZE).filling;

test('overlapping polygons leave no hole, however they wind, and a true hole stays', () => {
  const [first, second] = [ring([-120, 40, -110, 50]), ring([-118, 45, -100, 55])];
  const shareOf = (coordinates: Position[][][]) =>
    shareInside(rangeOutlines({ type: 'MultiPolygon', coordinates }), extentOfBox(HERE));
  expect(shareOf([[first], [second]])).toBeCloseTo(1);
  expect(shareOf([[first], [[...second].reverse()]])).toBeCloseTo(1);
  expect(shareOf([[first, ring([-116, 46, -112, 49])]])).toBe(0);
});

test('a range that fills the view is named, and summer over winter is all year', () => {
  const summer = part('summer', area([-130, 42, -100, 60]));
  expect(fillingHere(summer)).toBe('summer');
  expect(fillingHere(summer, part('winter', area([-130, 20, -100, 52])))).toBe('yearRound');
  expect(fillingHere(part('summer', area([-130, 42, -114, 60])))).toBeNull();
  expect(fillingHere(part('winter', area([-130, 42, -114, 60], [-114, 42, -100, 60])))).toBe(
    'winter',
  );
});

test('a range over the date line or on other continents opens on North America', () => {
  const boxOf = (...boxes: Box[]) => homeBox(rangeOutlines(area(...boxes)))!.map(Math.round);
  const home: Box = [-150, 40, -100, 65];
  expect(boxOf(home, [172, 52, 174, 53])).toEqual(home);
  expect(boxOf(home, [0, 40, 120, 65], [-70, -40, -50, -10])).toEqual(home);
  expect(boxOf([175, 50, -150, 60])).toEqual([-170, 50, -150, 60]);
  expect(boxOf([10, 40, 20, 50])).toEqual([10, 40, 20, 50]);
});

test('a fish is shaded along water until its streams are mapped', () => {
  const overall = part('overall', area([-130, 42, -100, 60]));
  expect(pictureOfToday([overall], true).closeUp).toBe('water');
  expect(pictureOfToday([overall, part('local', stream(-114.5, -114))], true)).toMatchObject({
    closeUp: 'edge',
    lines: [{ paint: 'local' }],
  });
});

test('future streams are cut into kept, lost and gained, and never compared with an area', () => {
  const future = part('future', stream(-114.4, -113.9), '2080');
  const other = part('future', stream(-115, -114.9), '2040');
  const { lines } = pictureOfFuture(
    [part('local', stream(-114.6, -114.2)), future, other],
    '2080',
    HERE,
  );
  const spans = lines.map(({ paint, outlines }) => [
    paint,
    ...outlines.flatMap(({ xy }) => [xy[0]!.toFixed(1), xy.at(-2)!.toFixed(1)]),
  ]);
  expect(spans).toEqual([
    ['lost', '-114.6', '-114.4'],
    ['gained', '-114.2', '-113.9'],
    ['kept', '-114.4', '-114.2'],
  ]);
  expect(pictureOfFuture([part('overall', area(HERE)), future], '2080', HERE)).toMatchObject({
    ground: [],
    lines: [{ paint: 'future' }],
  });
});

test('one sentence says when it is here, from its months or else its seasons', () => {
  const bird = (...months: number[]) => ({ group: 'bird' as const, months });
  const from = (only: RangePart) =>
    spellWhen(bird(), paintsIn(pictureOfToday([only], false), HERE), true);
  expect(spellWhen(bird(4, 5, 6, 7, 8, 9), [], true)).toBe('Here from April to September.');
  expect(spellWhen(bird(3, 10, 11), [], true)).toBe('Here in March and from October to November.');
  expect(spellWhen({ group: 'reptile', months: [5, 6] }, ['overall'], true)).toBe(
    'It lives here. Look for it from May to June.',
  );
  expect(from(part('winter', area([-130, 42, -100, 60])))).toBe('Here in winter.');
  expect(from(part('summer', area([-90, 42, -80, 60])))).toMatch(/does not reach/);
});
