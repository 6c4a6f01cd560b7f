import type { Spot } from './camera';
import type { Outline } from './paths';

export type Extent = Omit<Outline, 'xy'>;

export function extentOf(parts: Extent[]): Extent {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { left, top, right, bottom } of parts) {
    all.left = Math.min(all.left, left);
    all.top = Math.min(all.top, top);
    all.right = Math.max(all.right, right);
    all.bottom = Math.max(all.bottom, bottom);
  }
  return all;
}

export const touch = (a: Extent, b: Extent, room = 0) =>
  a.left < b.right + room &&
  b.left < a.right + room &&
  a.top < b.bottom + room &&
  b.top < a.bottom + room;

/** The line through spots that are already projected. */
export function outlineAround(spots: Spot[]): Outline {
  const xy = new Float64Array(spots.length * 2);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  spots.forEach(({ x, y }, index) => {
    xy[index * 2] = x;
    xy[index * 2 + 1] = y;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  });
  return { xy, left, top, right, bottom };
}

export function lengthOf({ xy }: Outline): number {
  let length = 0;
  for (let at = 2; at < xy.length; at += 2) {
    const dx = xy[at]! - xy[at - 2]!;
    const dy = xy[at + 1]! - xy[at - 1]!;
    length += Math.sqrt(dx * dx + dy * dy);
  }
  return length;
}

/** From a spot to the nearest part of a line. */
export function distanceTo({ xy }: Outline, { x, y }: Spot): number {
  let least = Infinity;
  for (let at = 2; at < xy.length; at += 2) {
    const [fromX, fromY] = [x - xy[at - 2]!, y - xy[at - 1]!];
    const [dx, dy] = [xy[at]! - xy[at - 2]!, xy[at + 1]! - xy[at - 1]!];
    const along = (fromX * dx + fromY * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(Math.max(along, 0), 1);
    least = Math.min(least, Math.hypot(fromX - share * dx, fromY - share * dy));
  }
  return least;
}
