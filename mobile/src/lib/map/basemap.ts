import type { Point } from '@field-guide/core';

import { packedBase } from './packedBase';
import { PackedOutline } from './packedOutline';
import type { Outline } from './paths';

export interface Place extends Point {
  name: string;
  kind: 'state' | 'town' | 'area' | 'water' | 'home';
  /** The scales between which its name shows. */
  from: number;
  until?: number;
}

/** Cities first, then towns, then smaller places. */
export const TOWN_SCALES = [70, 130, 260];

export function once<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}

const unpack = (paths: number[][]): Outline[] =>
  paths.map((steps) => new PackedOutline(steps, packedBase().stepsADegree));

function places(): Place[] {
  const towns = (packedBase().towns as [string, number, number, number][]).map(
    ([name, lng, lat, rank]): Place => ({ name, lng, lat, kind: 'town', from: TOWN_SCALES[rank]! }),
  );
  const states = (packedBase().states as [string, number, number][]).map(
    ([name, lng, lat]): Place => ({
      name,
      lng,
      lat,
      kind: 'state',
      from: 7,
      until: 110,
    }),
  );
  return [...towns, ...states];
}

/** Natural Earth and US Census data. Each part is unpacked when a map first shows it. */
export const basemap = {
  land: once(() => unpack(packedBase().land)),
  lakes: once(() => unpack(packedBase().lakes)),
  rivers: once(() => unpack(packedBase().rivers)),
  roads: once(() => unpack(packedBase().roads)),
  places: once(places),
};
