import type { Position } from '@field-guide/core';
import simplify from 'simplify-js';

import { unreadable } from '../files/refusals';
import type { Part } from './layers';

/** About a metre, which is finer than a phone's GPS. */
const FINEST_DEGREES = 0.00001;
const COARSEST_DEGREES = 1;
const STEP = 1.5;

type Vertex = { x: number; y: number };

export const countPoints = (parts: Part[] | Vertex[][][]) =>
  parts.flat().reduce((sum, path) => sum + path.length, 0);

/** Cuts a path at its westmost, southmost, eastmost and northmost points, so that they stay. */
function cutAtExtremes(path: Position[]): Vertex[][] {
  const vertices = path.map(([x, y]) => ({ x: x!, y: y! }));
  const cuts = new Set([0, path.length - 1]);
  for (const axis of ['x', 'y'] as const) {
    for (const sign of [1, -1]) {
      const beats = (a: number, b: number) => sign * vertices[a]![axis] > sign * vertices[b]![axis];
      cuts.add(vertices.reduce((best, _, index) => (beats(index, best) ? index : best), 0));
    }
  }
  const sorted = [...cuts].sort((a, b) => a - b);
  return sorted.slice(1).map((end, index) => vertices.slice(sorted[index], end + 1));
}

const round = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

function thinPath(runs: Vertex[][], tolerance: number, fewest: number): Position[] {
  const join = (pieces: Vertex[][]) => pieces.flatMap((run, index) => run.slice(index ? 1 : 0));
  let thinned = join(runs.map((run) => simplify(run, tolerance)));
  // A thin ring collapses to a line. One more point from each side keeps it a ring.
  if (thinned.length < fewest) {
    thinned = join(runs.map((run) => [...new Set([run[0]!, run[run.length >> 1]!, run.at(-1)!])]));
  }
  return thinned.map(({ x, y }) => [round(x), round(y)]);
}

/**
 * Thins lines or polygons towards `aim` points. Every part, every hole and the extent of each are
 * kept, so a shape of many islands may stay above the aim, though never above the limit.
 */
export function simplifyParts(
  parts: Part[],
  { aim, limit, fewest }: { aim: number; limit: number; fewest: number },
): Part[] {
  const cut = parts.map((part) => part.map(cutAtExtremes));
  const thin = (tolerance: number) =>
    cut.map((part) => part.map((runs) => thinPath(runs, tolerance, fewest)));

  const least = countPoints(thin(COARSEST_DEGREES));
  if (least > limit) {
    const pieces = parts.flat().length;
    throw unreadable(
      `This shape has ${pieces} separate pieces and holes, too many to fit in ${limit} points. ` +
        'Choose fewer features, or dissolve them in a GIS first.',
    );
  }
  const budget = Math.min(limit, Math.max(aim, least * 2));
  let [tooFine, enough] = [FINEST_DEGREES / STEP, COARSEST_DEGREES];
  while (enough / tooFine > STEP) {
    const middle = Math.sqrt(enough * tooFine);
    if (countPoints(thin(middle)) <= budget) enough = middle;
    else tooFine = middle;
  }
  return thin(enough);
}
