import { pathsOf, type Geometry, type Position } from '@field-guide/core';

import { yOfLat, type Camera, type Size, type Spot } from './camera';

/** A ring or line, projected once: x and y by turns, with its extent. */
export interface Outline {
  xy: Float64Array;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Paths are written in whole tenths of a point, as whole numbers turn into text far faster. */
export const UNITS_A_POINT = 10;

/** A vertex closer than this to the last one drawn cannot be seen. */
const LEAST_STEP_SQUARED = (1.8 * UNITS_A_POINT) ** 2;

/** Projects longitudes and latitudes, given by turns, in place. */
export function projected(xy: Float64Array): Outline {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let at = 0; at < xy.length; at += 2) {
    const x = xy[at]!;
    const y = (xy[at + 1] = yOfLat(xy[at + 1]!));
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { xy, left, top, right, bottom };
}

function outlineOf(positions: Position[]): Outline {
  const lngLat = new Float64Array(positions.length * 2);
  for (let index = 0; index < positions.length; index++) {
    lngLat[index * 2] = positions[index]![0]!;
    lngLat[index * 2 + 1] = positions[index]![1]!;
  }
  return projected(lngLat);
}

const outlinesByShape = new WeakMap<Geometry, Outline[]>();

export function outlinesOf(geometry: Geometry): Outline[] {
  if (!outlinesByShape.has(geometry))
    outlinesByShape.set(geometry, pathsOf(geometry).map(outlineOf));
  return outlinesByShape.get(geometry)!;
}

/** How degrees become path units in a view: multiplied by `scale`, then shifted. */
export function pathSpace(camera: Camera, size: Size) {
  const scale = camera.scale * UNITS_A_POINT;
  const width = size.width * UNITS_A_POINT;
  const height = size.height * UNITS_A_POINT;
  const shiftX = width / 2 - camera.x * scale;
  const shiftY = height / 2 - camera.y * scale;
  return { scale, width, height, shiftX, shiftY };
}

/** A circle around each spot. Spots and radius are in points. */
export function circlesData(spots: Spot[], radius: number): string {
  const units = (points: number) => Math.round(points * UNITS_A_POINT);
  const reach = units(radius);
  const half = `a${reach} ${reach} 0 1 0`;
  const circles = spots.map(
    ({ x, y }) => `M${units(x) - reach} ${units(y)}${half} ${2 * reach} 0${half} ${-2 * reach} 0`,
  );
  return circles.join('');
}

/**
 * SVG path data for one view. Phones keep coordinates as 32-bit floats, too coarse for degrees
 * at a close zoom, so shapes are redrawn for each view and not scaled by the SVG.
 */
export function pathData(outlines: Outline[], camera: Camera, size: Size, closed: boolean): string {
  const { scale, width, height, shiftX, shiftY } = pathSpace(camera, size);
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
    data += `M${Math.round(lastX)} ${Math.round(lastY)}`;
    for (let at = 2; at < xy.length; at += 2) {
      const x = xy[at]! * scale + shiftX;
      const y = xy[at + 1]! * scale + shiftY;
      const isLast = at === xy.length - 2;
      // In Hermes `**` is a function call, too slow for every vertex.
      const stepSquared = (x - lastX) * (x - lastX) + (y - lastY) * (y - lastY);
      if (!isLast && stepSquared < LEAST_STEP_SQUARED) continue;
      const sides = sidesBeyond(x, y);
      if (!isLast) {
        // A run of vertices beyond one edge of the view is as good as a straight line there.
        const shared = sides & lastSides;
        if (
          shared &&
          shared & sidesBeyond(xy[at + 2]! * scale + shiftX, xy[at + 3]! * scale + shiftY)
        )
          continue;
      }
      data += ` ${Math.round(x)} ${Math.round(y)}`;
      lastX = x;
      lastY = y;
      lastSides = sides;
    }
    if (closed) data += 'Z';
  }
  return data;
}
