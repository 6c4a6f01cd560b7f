import type { Place } from './basemap';
import { toScreen, type Camera, type Size, type Spot } from './camera';

export const LABEL_SIZE = 11;
const LETTER_WIDTH = 0.62 * LABEL_SIZE;
const ROOM = 8;

export type Label = Spot & { place: Place };

/** The names that fit in the view without touching. Earlier places win. */
export function placeLabels(places: Place[], camera: Camera, size: Size): Label[] {
  const placed: Label[] = [];
  const reachOf = ({ name }: Place) => (name.length * LETTER_WIDTH) / 2;
  for (const place of places) {
    if (camera.scale < place.from || camera.scale > (place.until ?? Infinity)) continue;
    const { x, y } = toScreen(place, camera, size);
    if (x < 0 || y < 0 || x > size.width || y > size.height) continue;
    const collides = placed.some(
      (other) =>
        Math.abs(other.y - y) < LABEL_SIZE + 2 * ROOM &&
        Math.abs(other.x - x) < reachOf(place) + reachOf(other.place) + ROOM,
    );
    if (!collides) placed.push({ x, y, place });
  }
  return placed;
}
