import type { Position } from '@field-guide/core';
import clipping, { type Polygon } from 'polygon-clipping';

import type { Part } from './layers';

const TURN = 360;

/** Takes the short way from each point to the next. */
function unwrapped(ring: Position[], startNear: number): Position[] {
  let shift = TURN * Math.round((startNear - ring[0]![0]!) / TURN);
  return ring.map(([lng = 0, lat = 0], index) => {
    const step = lng - (ring[index - 1]?.[0] ?? lng);
    shift -= TURN * Math.round(step / TURN);
    return [lng + shift, lat];
  });
}

/** An edge from -180 to 180 is meant to span the world. */
const goesTheLongWay = (ring: Position[]) =>
  ring.some(([lng = 0], index) => {
    const step = Math.abs(lng - (ring[index - 1]?.[0] ?? lng));
    return Math.abs(lng) > 180 || (step > 180 && step < TURN);
  });

function worldAt(middle: number): Polygon {
  const [west, east] = [middle - 180, middle + 180];
  return [
    [
      [west, -90],
      [east, -90],
      [east, 90],
      [west, 90],
    ],
  ];
}

/** A polygon that crosses the date line, as pieces on either side. Any other stays as it is. */
export function cutAtDateLine(rings: Part): Part[] {
  const [outline = []] = rings;
  if (!goesTheLongWay(outline)) return [rings];
  const whole = rings.map((ring) => unwrapped(ring, outline[0]![0]!));
  const goesRoundPole = Math.abs(whole[0]!.at(-1)![0]! - whole[0]![0]![0]!) > 180;
  if (goesRoundPole) return [rings];
  return [-TURN, 0, TURN].flatMap((middle) =>
    clipping
      .intersection(whole as Polygon, worldAt(middle))
      .map((piece) => piece.map((ring) => ring.map(([lng, lat]) => [lng - middle, lat]))),
  );
}
