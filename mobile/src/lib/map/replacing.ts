import type { Spot } from './camera';
import { extentOf, lengthOf, outlineAround, touch, type Extent } from './extent';
import type { Outline } from './paths';

// Where the staff's layers take the place of the bundled lines. Lengths are in map degrees, of
// which a hundredth is about 750 m on the reservation.

/** A bundled line is up to 3.9 km from the true one, so within a cell of this side. */
const CELL = 0.055;
const STEP = 0.01;
const RIVER_BANK = { widest: 0.006, shortest: 0.05 };

const ROWS = 100_000;
const NEIGHBOURS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => column * ROWS + row));

const cellAt = (x: number, y: number) => Math.floor(x / CELL) * ROWS + Math.floor(y / CELL);

/** Adds the cell of every vertex, and of spots between those that are over half a cell apart. */
function addCells({ xy }: Outline, cells: Set<number>) {
  // The cell of the last vertex, where most of the next ones are too.
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let at = 0, end = xy.length; at < end; at += 2) {
    const x = xy[at]!;
    const y = xy[at + 1]!;
    if (x >= left && x < right && y >= top && y < bottom) continue;
    const dx = at === 0 ? 0 : xy[at - 2]! - x;
    const dy = at === 0 ? 0 : xy[at - 1]! - y;
    const steps = Math.ceil(Math.sqrt(dx * dx + dy * dy) / (CELL / 2)) || 1;
    for (let step = 0; step < steps; step++)
      cells.add(cellAt(x + (dx * step) / steps, y + (dy * step) / steps));
    left = Math.floor(x / CELL) * CELL;
    top = Math.floor(y / CELL) * CELL;
    right = left + CELL;
    bottom = top + CELL;
  }
}

/** Visits every vertex, and inside `reach` the spots between those that are over a step apart. */
function walk({ xy }: Outline, reach: Extent, visit: (x: number, y: number) => void) {
  visit(xy[0]!, xy[1]!);
  for (let at = 2; at < xy.length; at += 2) {
    const x = xy[at]!;
    const y = xy[at + 1]!;
    const dx = x - xy[at - 2]!;
    const dy = y - xy[at - 1]!;
    const length = Math.sqrt(dx * dx + dy * dy);
    const isNear = touch({ left: x, top: y, right: x, bottom: y }, reach, length + 2 * CELL);
    const steps = isNear ? Math.ceil(length / STEP) : 1;
    for (let left = steps - 1; left >= 0; left--)
      visit(x - (dx * left) / steps, y - (dy * left) / steps);
  }
}

/** What is left of the rough lines, once the stretches that lie by surveyed ones are cut out. */
export function withoutReplaced(rough: Outline[], surveyed: Outline[]): Outline[] {
  if (surveyed.length === 0) return rough;
  const cells = new Set<number>();
  surveyed.forEach((line) => addCells(line, cells));
  const reach = extentOf(surveyed);

  return rough.flatMap((line) => {
    if (!touch(line, reach, 2 * CELL)) return [line];
    const runs: Spot[][] = [[]];
    let lastCell = NaN;
    let isReplaced = false;
    walk(line, reach, (x, y) => {
      const cell = cellAt(x, y);
      if (cell !== lastCell) isReplaced = NEIGHBOURS.some((offset) => cells.has(cell + offset));
      lastCell = cell;
      const run = runs[runs.length - 1]!;
      if (!isReplaced) run.push({ x, y });
      else if (run.length > 0) runs.push([]);
    });
    return runs.filter((run) => run.length > 1).map(outlineAround);
  });
}

/** A wide river is surveyed as a long, thin polygon. */
export function isRiverBank(ring: Outline): boolean {
  const { xy, left, top, right, bottom } = ring;
  if (Math.hypot(right - left, bottom - top) < RIVER_BANK.shortest) return false;
  let doubleArea = 0;
  for (let at = 2; at < xy.length; at += 2) {
    doubleArea += xy[at - 2]! * xy[at + 1]! - xy[at]! * xy[at - 1]!;
  }
  return Math.abs(doubleArea) / lengthOf(ring) < RIVER_BANK.widest;
}

const areaOf = ({ left, top, right, bottom }: Extent) => (right - left) * (bottom - top);

/** Two drawings of one lake take up much the same extent. A pond on its shore does not. */
export const isSameLake = (rough: Outline, surveyed: Outline) =>
  Math.min(areaOf(rough), areaOf(surveyed)) > areaOf(extentOf([rough, surveyed])) / 3;
