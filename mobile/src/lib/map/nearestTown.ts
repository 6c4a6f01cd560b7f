import type { Place } from './basemap';
import { metresAPoint, yOfLat, type Camera } from './camera';

const DIRECTIONS = ['e', 'se', 's', 'sw', 'w', 'nw', 'n', 'ne'] as const;
const METRES_A_MILE = 1609.344;

/** Something to go by in a view that holds no name: the way from its middle to the nearest town. */
export function nearestTown(places: Place[], camera: Camera) {
  let nearest = { name: '', dx: Infinity, dy: Infinity };
  for (const { name, lng, lat, kind } of places) {
    const [dx, dy] = [lng - camera.x, yOfLat(lat) - camera.y];
    if (kind === 'town' && Math.hypot(dx, dy) < Math.hypot(nearest.dx, nearest.dy)) {
      nearest = { name, dx, dy };
    }
  }
  const { name, dx, dy } = nearest;
  const miles = (Math.hypot(dx, dy) * camera.scale * metresAPoint(camera)) / METRES_A_MILE;
  const eighths = Math.round((Math.atan2(dy, dx) * 4) / Math.PI);
  return {
    name,
    miles: Number(miles.toPrecision(miles < 10 ? 1 : 2)),
    direction: DIRECTIONS[(eighths + 8) % 8]!,
  };
}
