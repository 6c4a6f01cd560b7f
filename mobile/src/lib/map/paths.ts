import { pathsOf, type Geometry, type Position } from '@field-guide/core';

import { yOfLat, type Camera, type Size } from './camera';

/** A ring or line, projected once: x and y by turns, with its extent. */
export interface Outline {
  xy: Float64Array;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A vertex closer than this to the last one drawn cannot be seen. */
const LEAST_STEP = 1.5;

export function toOutline(positions: Position[]): Outline {
  const xy = new Float64Array(positions.length * 2);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < positions.length; index++) {
    const x = positions[index]![0]!;
    const y = yOfLat(positions[index]![1]!);
    xy[index * 2] = x;
    xy[index * 2 + 1] = y;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { xy, left, top, right, bottom };
}

const projected = new WeakMap<Geometry, Outline[]>();

export function outlinesOf(geometry: Geometry): Outline[] {
  if (!projected.has(geometry)) projected.set(geometry, pathsOf(geometry).map(toOutline));
  return projected.get(geometry)!;
}

export const tenth = (value: number) => Math.round(value * 10) / 10;

/**
 * SVG path data in screen points. Phones keep coordinates as 32-bit floats, too coarse for degrees
 * at a close zoom, so shapes are redrawn for each view and not scaled by the SVG.
 */
export function pathData(outlines: Outline[], camera: Camera, size: Size, closed: boolean): string {
  const { scale } = camera;
  const { width, height } = size;
  const shiftX = width / 2 - camera.x * scale;
  const shiftY = height / 2 - camera.y * scale;
  const sidesBeyond = (x: number, y: number) =>
    (x < 0 ? 1 : x > width ? 2 : 0) | (y < 0 ? 4 : y > height ? 8 : 0);

  let data = '';
  for (const { xy, left, top, right, bottom } of outlines) {
    const isOffScreen =
      sidesBeyond(left * scale + shiftX, top * scale + shiftY) &
      sidesBeyond(right * scale + shiftX, bottom * scale + shiftY);
    if (isOffScreen) continue;

    let lastX = xy[0]! * scale + shiftX;
    let lastY = xy[1]! * scale + shiftY;
    let lastSides = sidesBeyond(lastX, lastY);
    data += `M${tenth(lastX)} ${tenth(lastY)}`;
    for (let at = 2; at < xy.length; at += 2) {
      const x = xy[at]! * scale + shiftX;
      const y = xy[at + 1]! * scale + shiftY;
      const sides = sidesBeyond(x, y);
      if (at < xy.length - 2) {
        if (Math.abs(x - lastX) < LEAST_STEP && Math.abs(y - lastY) < LEAST_STEP) continue;
        // A run of vertices beyond one edge of the view is as good as a straight line there.
        const shared = sides & lastSides;
        if (
          shared &&
          shared & sidesBeyond(xy[at + 2]! * scale + shiftX, xy[at + 3]! * scale + shiftY)
        )
          continue;
      }
      data += ` ${tenth(x)} ${tenth(y)}`;
      lastX = x;
      lastY = y;
      lastSides = sides;
    }
    if (closed) data += 'Z';
  }
  return data;
}
