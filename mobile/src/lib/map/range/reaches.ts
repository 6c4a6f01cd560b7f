import { extentOf } from '../extent';
import type { Outline } from '../paths';

/** About 150 m here. Two surveys of one stream seldom lie further apart. */
const CELL = 0.002;
const CELLS_A_ROW = 2 ** 20;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((cell) => row * CELLS_A_ROW + cell));

const cellAt = (x: number, y: number) => Math.floor(y / CELL) * CELLS_A_ROW + Math.floor(x / CELL);

/** The line with vertices added, so that no step is longer than a cell. */
function inShortSteps({ xy }: Outline): number[] {
  const steps = [xy[0]!, xy[1]!];
  for (let at = 2; at < xy.length; at += 2) {
    const dx = xy[at]! - xy[at - 2]!;
    const dy = xy[at + 1]! - xy[at - 1]!;
    const count = Math.ceil(Math.hypot(dx, dy) / CELL);
    for (let step = 1; step <= count; step++)
      steps.push(xy[at - 2]! + (dx * step) / count, xy[at - 1]! + (dy * step) / count);
  }
  return steps;
}

function cellsOf(lines: Outline[]): Set<number> {
  const cells = new Set<number>();
  for (const steps of lines.map(inShortSteps))
    for (let at = 0; at < steps.length; at += 2) cells.add(cellAt(steps[at]!, steps[at + 1]!));
  return cells;
}

/** Cuts lines into the reaches that run along the other lines, and those that do not. */
export function splitReaches(lines: Outline[], others: Outline[]) {
  const cells = cellsOf(others);
  const along: Outline[] = [];
  const apart: Outline[] = [];
  for (const line of lines) {
    const steps = inShortSteps(line);
    const isAlong = (at: number) => {
      const cell = cellAt(steps[at]!, steps[at + 1]!);
      return NEIGHBOURS.some((offset) => cells.has(cell + offset));
    };
    let start = 0;
    let wasAlong = isAlong(0);
    for (let at = 2; at < steps.length; at += 2) {
      if (at < steps.length - 2 && isAlong(at) === wasAlong) continue;
      const xy = Float64Array.from(steps.slice(start, at + 2));
      (wasAlong ? along : apart).push({ ...extentOf([line]), xy });
      start = at;
      wasAlong = !wasAlong;
    }
  }
  return { along, apart };
}
