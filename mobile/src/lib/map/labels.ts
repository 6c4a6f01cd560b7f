import type { Place } from './basemap';
import { toScreen, type Camera, type Size, type Spot } from './camera';

export const LABEL_SIZE = 11;
/** How far above its place a name is set. */
export const LABEL_RISE = 5;
const LETTER_WIDTH = 0.62 * LABEL_SIZE;
const ROOM = 8;

export type Label = Spot & { place: Place };

/** A part of the view, in screen points. */
export interface Patch {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const touch = (a: Patch, b: Patch, room: number) =>
  a.left < b.right + room &&
  b.left < a.right + room &&
  a.top < b.bottom + room &&
  b.top < a.bottom + room;

/** The names that fit whole in the view, clear of each other and of `covered`. Earlier places win. */
export function placeLabels(
  places: Place[],
  camera: Camera,
  size: Size,
  covered: Patch[],
): Label[] {
  const placed: (Label & Patch)[] = [];
  for (const place of places) {
    if (camera.scale < place.from || camera.scale > (place.until ?? Infinity)) continue;
    const { x, y } = toScreen(place, camera, size);
    const reach = (place.name.length * LETTER_WIDTH) / 2;
    const patch = {
      left: x - reach,
      top: y - LABEL_RISE - LABEL_SIZE,
      right: x + reach,
      bottom: y,
    };
    if (patch.left < 0 || patch.top < 0 || patch.right > size.width || y > size.height) continue;
    if (covered.some((other) => touch(patch, other, 0))) continue;
    if (!placed.some((other) => touch(patch, other, ROOM))) placed.push({ x, y, place, ...patch });
  }
  return placed;
}
