import { METRES_PER_DEGREE, type Box, type Point } from '@field-guide/core';

// The map is Mercator, in degrees of longitude, with y growing downwards like the screen's.

export interface Spot {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The spot at the middle of the view, and how many screen points a degree takes. */
export interface Camera extends Spot {
  scale: number;
}

/** What a gesture did to the view: a zoom about its middle, then a shift. */
export interface Move {
  dx: number;
  dy: number;
  zoom: number;
}

export const NO_MOVE: Move = { dx: 0, dy: 0, zoom: 1 };

const RADIANS = Math.PI / 180;
const POLE = 85;
const SCALES = { least: 1.5, most: 120_000, mostWhenFitting: 30_000 };
/** The room left at each edge, in points: for the buttons at the side, and a label above. */
const FIT_MARGIN = { x: 52, y: 22 };

export const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** Runs for every vertex, so it calls as little as it can. */
export function yOfLat(lat: number): number {
  const clamped = lat > POLE ? POLE : lat < -POLE ? -POLE : lat;
  return -Math.log(Math.tan(Math.PI / 4 + (clamped * RADIANS) / 2)) / RADIANS;
}

/** How many times the map magnifies a degree of latitude there. */
export const magnifyingAt = (lat: number) => 1 / Math.cos(Math.min(lat, POLE) * RADIANS);

export const latOfY = (y: number) =>
  (2 * Math.atan(Math.exp(-y * RADIANS)) - Math.PI / 2) / RADIANS;

export function toScreen(point: Point, camera: Camera, { width, height }: Size): Spot {
  return {
    x: (point.lng - camera.x) * camera.scale + width / 2,
    y: (yOfLat(point.lat) - camera.y) * camera.scale + height / 2,
  };
}

export function toPoint({ x, y }: Spot, camera: Camera, { width, height }: Size): Point {
  return {
    lng: clamp(camera.x + (x - width / 2) / camera.scale, -180, 180),
    lat: latOfY(camera.y + (y - height / 2) / camera.scale),
  };
}

export const centredOn = ({ lat, lng }: Point, scale: number): Camera => ({
  x: lng,
  y: yOfLat(lat),
  scale,
});

export function fitting([west, south, east, north]: Box, { width, height }: Size): Camera {
  const [top, bottom] = [yOfLat(north), yOfLat(south)];
  const scale = Math.min(
    (width - 2 * FIT_MARGIN.x) / (east - west),
    (height - 2 * FIT_MARGIN.y) / (bottom - top),
  );
  return {
    x: (west + east) / 2,
    y: (top + bottom) / 2,
    scale: clamp(scale, SCALES.least, SCALES.mostWhenFitting),
  };
}

export function moved(camera: Camera, { dx, dy, zoom }: Move): Camera {
  const scale = clamp(camera.scale * zoom, SCALES.least, SCALES.most);
  const asked = camera.scale * zoom;
  return {
    x: clamp(camera.x - dx / asked, -180, 180),
    y: clamp(camera.y - dy / asked, yOfLat(POLE), yOfLat(-POLE)),
    scale,
  };
}

/** Keeps `about`, measured from the middle of the view, where it is, also at the zoom's limits. */
export function zoomedAt(camera: Camera, factor: number, about: Spot): Camera {
  const zoom = clamp(camera.scale * factor, SCALES.least, SCALES.most) / camera.scale;
  return moved(camera, { zoom, dx: about.x * (1 - zoom), dy: about.y * (1 - zoom) });
}

export const isSameView = (a: Camera, b: Camera) =>
  a.x === b.x && a.y === b.y && a.scale === b.scale;

/** Adds a zoom that keeps `about`, measured from the middle of the view, where it is. */
export function zoomedAbout(move: Move, factor: number, about: Spot): Move {
  'worklet';
  return {
    dx: about.x + (move.dx - about.x) * factor,
    dy: about.y + (move.dy - about.y) * factor,
    zoom: move.zoom * factor,
  };
}

export const metresAPoint = ({ y, scale }: Camera) =>
  (METRES_PER_DEGREE * Math.cos(latOfY(y) * RADIANS)) / scale;

/** A box around all the points, with `reach` degrees of room. */
export function boxAround(points: Point[], reach: number): Box {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [
    Math.min(...lngs) - reach,
    Math.min(...lats) - reach,
    Math.max(...lngs) + reach,
    Math.max(...lats) + reach,
  ];
}

/** A quarter more is drawn beyond each edge, so that a pan uncovers map and not blank. */
export function overdrawn({ width, height }: Size): { margin: Spot; drawn: Size } {
  const margin = { x: Math.round(width / 4), y: Math.round(height / 4) };
  return { margin, drawn: { width: width + 2 * margin.x, height: height + 2 * margin.y } };
}
