import { clamp, type Size } from './camera';
import type { Patch } from './labels';

const PAST_THE_EDGE = 4;

/** Cut just past the drawing's edge, as a phone would dash every point of a far longer line. */
export function cutTo({ width, height }: Size, { left, top, right, bottom }: Patch): Patch {
  const across = (x: number) => Math.round(clamp(x, -PAST_THE_EDGE, width + PAST_THE_EDGE));
  const down = (y: number) => Math.round(clamp(y, -PAST_THE_EDGE, height + PAST_THE_EDGE));
  return { left: across(left), top: down(top), right: across(right), bottom: down(bottom) };
}

export const squaresData = (squares: Patch[]) =>
  squares
    .map(({ left, top, right, bottom }) => `M${left} ${top}H${right}V${bottom}H${left}Z`)
    .join('');

/** A side along the row or column at `level`. */
interface Side {
  level: number;
  from: number;
  to: number;
}

function joinedSides(sides: Side[]): Side[] {
  const joined: Side[] = [];
  sides.sort((a, b) => a.level - b.level || a.from - b.from);
  sides.forEach((side) => {
    const last = joined[joined.length - 1];
    if (last?.level === side.level && side.from <= last.to) last.to = Math.max(last.to, side.to);
    else joined.push(side);
  });
  return joined;
}

/** Neighbours share a side. Dashed twice, it is slow to draw and the dashes fill each other's gaps. */
export function sidesData(squares: Patch[]): string {
  const rows: Side[] = [];
  const columns: Side[] = [];
  squares.forEach(({ left, top, right, bottom }) => {
    rows.push({ level: top, from: left, to: right }, { level: bottom, from: left, to: right });
    columns.push({ level: left, from: top, to: bottom }, { level: right, from: top, to: bottom });
  });
  const across = joinedSides(rows).map(({ level, from, to }) => `M${from} ${level}H${to}`);
  const down = joinedSides(columns).map(({ level, from, to }) => `M${level} ${from}V${to}`);
  return across.join('') + down.join('');
}
