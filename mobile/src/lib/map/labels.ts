import type { Place } from './basemap';
import { toScreen, type Camera, type Size, type Spot } from './camera';

export const LABEL_SIZE = 11;
/** How far above its place a name is set. */
export const LABEL_RISE = 5;
const LETTER_WIDTH = 0.62 * LABEL_SIZE;
const ROOM = 8;
/** Where an area's name may stand, in half its length from the middle. A town's stays at its dot. */
const AREA_SHIFTS = [0, -0.5, 0.5, -1, 1];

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
  const isFree = (patch: Patch) =>
    patch.left >= 0 &&
    patch.top >= 0 &&
    patch.right <= size.width &&
    patch.bottom <= size.height &&
    !covered.some((other) => touch(patch, other, 0)) &&
    !placed.some((other) => touch(patch, other, ROOM));

  for (const place of places) {
    if (camera.scale < place.from || camera.scale > (place.until ?? Infinity)) continue;
    const { x: middle, y } = toScreen(place, camera, size);
    const reach = (place.name.length * LETTER_WIDTH) / 2;
    const top = y - LABEL_RISE - LABEL_SIZE;
    const label = (place.kind === 'area' ? AREA_SHIFTS : [0])
      .map((shift) => middle + shift * reach)
      .map((x) => ({ place, x, y, top, bottom: y, left: x - reach, right: x + reach }))
      .find(isFree);
    if (label) placed.push(label);
  }
  return placed;
}
