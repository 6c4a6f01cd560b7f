import type { Point, Position } from '@field-guide/core';

import packed from '../../../assets/basemap.json';
import { toOutline, type Outline } from './paths';

export interface Place extends Point {
  name: string;
  kind: 'state' | 'town' | 'area';
  /** The scales between which its name shows. */
  from: number;
  until?: number;
}

/** Cities first, then towns, then smaller places. */
const TOWN_SCALES = [70, 130, 260];

function unpack(paths: number[][]): Outline[] {
  return paths.map((steps) => {
    const positions: Position[] = [];
    for (let at = 0, x = 0, y = 0; at < steps.length; at += 2) {
      x += steps[at]!;
      y += steps[at + 1]!;
      positions.push([x / packed.stepsADegree, y / packed.stepsADegree]);
    }
    return toOutline(positions);
  });
}

function load() {
  const towns = (packed.towns as [string, number, number, number][]).map(
    ([name, lng, lat, rank]): Place => ({ name, lng, lat, kind: 'town', from: TOWN_SCALES[rank]! }),
  );
  const states = (packed.states as [string, number, number][]).map(([name, lng, lat]): Place => ({
    name,
    lng,
    lat,
    kind: 'state',
    from: 7,
    until: 110,
  }));
  return {
    land: unpack(packed.land),
    lakes: unpack(packed.lakes),
    rivers: unpack(packed.rivers),
    roads: unpack(packed.roads),
    places: [...towns, ...states],
  };
}

let loaded: ReturnType<typeof load> | undefined;

/** Natural Earth and US Census data, unpacked when a map is first drawn. */
export const basemap = () => (loaded ??= load());
