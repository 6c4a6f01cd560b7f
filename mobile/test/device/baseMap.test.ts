import { baseOf, roughStrength, type StaffLayer } from '~/lib/map/base';
import { centredOn, fitting } from '~/lib/map/camera';
import { distanceTo } from '~/lib/map/extent';
import { placeLabels } from '~/lib/map/labels';
import { lineNamesOf, placeNamesOf } from '~/lib/map/names';
import { nearestTown } from '~/lib/map/nearestTown';
import { pinUncertaintyM } from '~/lib/map/pinUncertainty';

const PHONE = { width: 328, height: 288 };
const BEND = { lng: -114.33, lat: 47.33 };
const CLOSE = centredOn(BEND, 4000);
const RESERVATION = fitting([-115, 46.9, -113.5, 48.1], PHONE);

const CREEK: StaffLayer = {
  kind: 'water',
  geometry: {
    type: 'LineString',
    coordinates: [
      [-114.43, 47.28],
      [-114.23, 47.38],
    ],
  },
  labels: ['Test Creek'],
};

function lake(west: number, south: number, east: number, north: number): StaffLayer {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { kind: 'water', geometry: { type: 'Polygon', coordinates: [ring] }, labels: [] };
}

const labelsOf = (layers: StaffLayer[], camera = CLOSE, covered = []) =>
  placeLabels({ places: placeNamesOf(layers), lines: lineNamesOf(layers) }, camera, PHONE, covered);

const degreesToRoughRiver = (layers: StaffLayer[], point: typeof BEND) =>
  Math.min(...baseOf(layers).roughRivers.map((line) => distanceTo(line, centredOn(point, 1))));

test("staff's streams replace the bundled river beside them, and nowhere else", () => {
  const missoula = { lng: -114, lat: 46.87 };
  expect(degreesToRoughRiver([], BEND)).toBeLessThan(0.05);
  expect(degreesToRoughRiver([CREEK], BEND)).toBeGreaterThan(0.055);
  expect(degreesToRoughRiver([CREEK], missoula)).toBeCloseTo(degreesToRoughRiver([], missoula));
});

test("staff's lake replaces the bundled one, and a pond on its shore does not", () => {
  const { length } = baseOf([]).roughLakes;
  expect(baseOf([lake(-114.33, 47.69, -114.01, 48.08)]).roughLakes).toHaveLength(length - 1);
  expect(baseOf([lake(-114.1, 47.7, -114.09, 47.71)]).roughLakes).toHaveLength(length);
});

test('the bundled river shows on the whole reservation, and is gone where a pin is placed', () => {
  expect([roughStrength(RESERVATION), roughStrength(CLOSE)]).toEqual([1, 0]);
});

test('a stream is named along its line, unless something lies over it', () => {
  const label = labelsOf([CREEK]).find(({ name }) => name === 'Test Creek');
  expect(label).toMatchObject({ kind: 'water', angle: expect.closeTo(-0.64, 1) });
  const everything = { left: 0, top: 0, right: PHONE.width, bottom: PHONE.height };
  expect(labelsOf([CREEK], CLOSE, [everything])).toEqual([]);
});

test('every view has a name to go by, from the continent to a field', () => {
  for (const scale of [1.5, 3, 7, 15, 30, 69, 70, 150, 400]) {
    expect(labelsOf([], centredOn(BEND, scale))).not.toEqual([]);
  }
  const field = centredOn({ lng: -114.1, lat: 47.47 }, 60_000);
  expect(labelsOf([], field)).toEqual([]);
  expect(nearestTown(placeNamesOf([]), field)).toEqual({
    name: 'Kicking Horse',
    miles: 2,
    direction: 'e',
  });
});

test('a pin is surer close in and by a surveyed stream', () => {
  expect(pinUncertaintyM(BEND, CLOSE, [])).toBe(4130);
  expect(pinUncertaintyM(BEND, CLOSE, [CREEK])).toBeLessThan(300);
  expect(pinUncertaintyM(BEND, centredOn(BEND, 60_000), [CREEK])).toBeLessThan(80);
  expect(pinUncertaintyM(BEND, RESERVATION, [CREEK])).toBeGreaterThan(5000);
  expect(pinUncertaintyM({ lng: -114.8, lat: 47.33 }, CLOSE, [CREEK])).toBe(4130);
});
