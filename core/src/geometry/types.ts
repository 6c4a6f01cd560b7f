/** Longitude, then latitude, as in GeoJSON. */
export type Position = number[];

export type Polygonal =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

export type Geometry =
  | Polygonal
  | { type: 'Point'; coordinates: Position }
  | { type: 'MultiPoint'; coordinates: Position[] }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString'; coordinates: Position[][] };

export type Box = [west: number, south: number, east: number, north: number];

export interface Point {
  lat: number;
  lng: number;
}
