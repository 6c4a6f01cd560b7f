import type { Box } from '@field-guide/core';

import { yOfLat } from '../camera';
import { touch, type Extent } from '../extent';
import { xyNear, type Outline } from '../paths';

const ROWS = 24;

export const extentOfBox = ([west, south, east, north]: Box): Extent => ({
  left: west,
  top: yOfLat(north),
  right: east,
  bottom: yOfLat(south),
});

/** Where the rings cross each of the evenly spaced rows, and which way. */
function crossingsOf(rings: Outline[], extent: Extent) {
  const gap = (extent.bottom - extent.top) / ROWS;
  const firstY = extent.top + gap / 2;
  const rows = Array.from({ length: ROWS }, (): { x: number; turn: number }[] => []);
  for (const ring of rings) {
    if (!touch(ring, extent)) continue;
    const xy = xyNear(ring, extent);
    let lastRow = Math.ceil((xy[1]! - firstY) / gap);
    for (let at = 2; at < xy.length; at += 2) {
      const nextRow = Math.ceil((xy[at + 1]! - firstY) / gap);
      if (nextRow === lastRow) continue;
      const slope = (xy[at]! - xy[at - 2]!) / (xy[at + 1]! - xy[at - 1]!);
      const end = Math.min(Math.max(lastRow, nextRow), ROWS);
      for (let row = Math.max(Math.min(lastRow, nextRow), 0); row < end; row++) {
        const x = xy[at]! + (firstY + row * gap - xy[at + 1]!) * slope;
        rows[row]!.push({ x, turn: Math.sign(nextRow - lastRow) });
      }
      lastRow = nextRow;
    }
  }
  return rows;
}

/** How much of the extent lies inside wound rings, from 0 to 1, measured along a few rows. */
export function shareInside(rings: Outline[], extent: Extent): number {
  let inside = 0;
  for (const row of crossingsOf(rings, extent)) {
    let winding = 0;
    let from = extent.left;
    for (const { x, turn } of row.sort((a, b) => a.x - b.x)) {
      const to = Math.min(Math.max(x, extent.left), extent.right);
      if (winding !== 0) inside += to - from;
      winding += turn;
      from = to;
    }
  }
  return inside / ROWS / (extent.right - extent.left);
}

export function fills(rings: Outline[], extent: Extent): boolean {
  const near = rings.filter((ring) => touch(ring, extent));
  const spans =
    near.some(({ left }) => left <= extent.left) && near.some(({ right }) => right >= extent.right);
  return spans && shareInside(near, extent) > 0.999;
}

/** Whether a line, or a ring's edge, has a vertex in the extent. */
export function enters(outlines: Outline[], extent: Extent): boolean {
  const { left, top, right, bottom } = extent;
  return outlines.some((outline) => {
    if (!touch(outline, extent)) return false;
    const xy = xyNear(outline, extent);
    for (let at = 0; at < xy.length; at += 2)
      if (xy[at]! >= left && xy[at]! <= right && xy[at + 1]! >= top && xy[at + 1]! <= bottom)
        return true;
    return false;
  });
}
