import { pathsOf, type Geometry } from '@field-guide/core';

import type { Camera, Size, Spot } from './camera';
import { extentOfView, touch, type Extent } from './extent';
import { StretchedOutline, stretchesOf } from './stretches';

/** A ring or line. Ask its extent first, as reading its vertices may have to project them. */
export interface Outline extends Extent {
  /** x and y by turns. */
  readonly xy: Float64Array;
  /** Fewer vertices, for the same line and area inside the extent, to within `grain` degrees. */
  xyNear?(extent: Extent, grain: number): Float64Array;
}

export const xyNear = (outline: Outline, extent: Extent, grain = 0) =>
  outline.xyNear?.(extent, grain) ?? outline.xy;

/** Paths are written in whole tenths of a point, as whole numbers turn into text far faster. */
export const UNITS_A_POINT = 10;

/** A vertex closer than this to the last one drawn cannot be seen. */
const LEAST_STEP = 1.8 * UNITS_A_POINT;
const LEAST_STEP_SQUARED = LEAST_STEP ** 2;
/** Further out, 32-bit floats would round a step, and so shift all that follows it. */
const FAR_SQUARED = (2 ** 22) ** 2;

const outlinesByShape = new WeakMap<Geometry, Outline[]>();

export function outlinesOf(geometry: Geometry): Outline[] {
  if (!outlinesByShape.has(geometry)) {
    const outlines = pathsOf(geometry).map((path) => new StretchedOutline(stretchesOf(path)));
    outlinesByShape.set(geometry, outlines);
  }
  return outlinesByShape.get(geometry)!;
}

/** How degrees become path units in a view: multiplied by `scale`, then shifted. */
function pathSpace(camera: Camera, size: Size) {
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

type PathSpace = ReturnType<typeof pathSpace>;

/** Runs for every vertex, so it makes no calls but to round: each is dear in Hermes. */
function lineData(xy: Float64Array, { scale, width, height, shiftX, shiftY }: PathSpace): string {
  const end = xy.length - 2;
  let lastX = xy[0]! * scale + shiftX;
  let lastY = xy[1]! * scale + shiftY;
  let penX = Math.round(lastX);
  let penY = Math.round(lastY);
  let wasFar = penX * penX + penY * penY > FAR_SQUARED;
  let data = 'M' + penX + ' ' + penY;
  for (let at = 2; at <= end; at += 2) {
    const x = xy[at]! * scale + shiftX;
    const y = xy[at + 1]! * scale + shiftY;
    const dx = x - lastX;
    const dy = y - lastY;
    if (at < end) {
      if (dx * dx + dy * dy < LEAST_STEP_SQUARED) continue;
      // A run of vertices beyond one edge of the view is as good as a straight line there.
      const nextX = xy[at + 2]! * scale + shiftX;
      const nextY = xy[at + 3]! * scale + shiftY;
      if (x < 0 && lastX < 0 && nextX < 0) continue;
      if (y < 0 && lastY < 0 && nextY < 0) continue;
      if (x > width && lastX > width && nextX > width) continue;
      if (y > height && lastY > height && nextY > height) continue;
    }
    const toX = Math.round(x);
    const toY = Math.round(y);
    const isFar = x * x + y * y > FAR_SQUARED;
    // A step from the last vertex is shorter to write and to read than a place.
    data += isFar || wasFar ? 'L' + toX + ' ' + toY : 'l' + (toX - penX) + ' ' + (toY - penY);
    wasFar = isFar;
    penX = toX;
    penY = toY;
    lastX = x;
    lastY = y;
  }
  return data;
}

/**
 * SVG path data for one view. Phones keep coordinates as 32-bit floats, too coarse for degrees
 * at a close zoom, so shapes are redrawn for each view and not scaled by the SVG.
 */
export function pathData(outlines: Outline[], camera: Camera, size: Size, closed: boolean): string {
  const space = pathSpace(camera, size);
  const view = extentOfView(camera, size);
  const grain = LEAST_STEP / space.scale;
  return outlines
    .filter((outline) => touch(outline, view))
    .map((outline) => lineData(xyNear(outline, view, grain), space) + (closed ? 'Z' : ''))
    .join('');
}
