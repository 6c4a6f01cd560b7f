/** A point on the lower river, inside `square(RIVER)`. */
export const RIVER = { lat: 47.35, lng: -114.3 };

export function square({ lat, lng }, reach = 0.01) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([east, north]) => [lng + east * reach, lat + north * reach]);
  return { type: 'Polygon', coordinates: [ring] };
}
