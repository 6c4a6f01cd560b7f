import type { Camera, Size, Spot } from './camera';
import type { Outline } from './paths';

export interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function extentOf(parts: Extent[]): Extent {
  const all = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  parts.forEach(({ left, top, right, bottom }) => {
    if (left < all.left) all.left = left;
    if (top < all.top) all.top = top;
    if (right > all.right) all.right = right;
    if (bottom > all.bottom) all.bottom = bottom;
  });
  return all;
}

export function extentOfView({ x, y, scale }: Camera, { width, height }: Size): Extent {
  const across = width / 2 / scale;
  const down = height / 2 / scale;
  return { left: x - across, top: y - down, right: x + across, bottom: y + down };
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
