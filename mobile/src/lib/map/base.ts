import type { Geometry, LayerKind } from '@field-guide/core';

import { basemap, once } from './basemap';
import { clamp, metresAPoint, type Camera } from './camera';
import { outlinesOf, type Outline } from './paths';
import { isRiverBank, isSameLake, withoutReplaced } from './replacing';

export interface StaffLayer {
  kind: LayerKind;
  geometry: Geometry;
  /** The name of each point, line or polygon, in their order. */
  labels: string[];
}

/** The lines under every map. The rough ones come with the app, and the rest are the staff's. */
export interface Base {
  streams: Outline[];
  lakes: Outline[];
  roads: Outline[];
  boundaries: Outline[];
  places: Outline[];
  roughRivers: Outline[];
  roughLakes: Outline[];
  roughRoads: Outline[];
}

/** The bundled river is about 1.2 km out: 4 points at the first scale, and 12 at the second. */
const FADE_METRES_A_POINT = { whole: 300, gone: 100 };

export const isPolygons = ({ type }: Geometry) => type.endsWith('Polygon');
export const isLines = ({ type }: Geometry) => type.endsWith('LineString');
export const isPoints = ({ type }: Geometry) => type.endsWith('Point');

export const hasStreams = (layers: StaffLayer[]) =>
  layers.some(({ kind, geometry }) => kind === 'water' && isLines(geometry));

/** From 1, where the bundled river's error is too small to see, to 0, where it would mislead. */
export function roughStrength(camera: Camera): number {
  const { whole, gone } = FADE_METRES_A_POINT;
  return clamp((metresAPoint(camera) - gone) / (whole - gone), 0, 1);
}

/** Works something out once for each set of layers, which all maps share. */
export function oncePerLayers<Value>(make: (layers: StaffLayer[]) => Value) {
  const made = new WeakMap<StaffLayer[], Value>();
  return (layers: StaffLayer[]): Value => {
    if (!made.has(layers)) made.set(layers, make(layers));
    return made.get(layers)!;
  };
}

export const baseOf = oncePerLayers((layers): Base => {
  const outlines = (wanted: LayerKind, hasForm = (shape: Geometry) => !isPoints(shape)) =>
    layers
      .filter(({ kind, geometry }) => kind === wanted && hasForm(geometry))
      .flatMap(({ geometry }) => outlinesOf(geometry));
  const streams = outlines('water', isLines);
  const lakes = outlines('water', isPolygons);
  const roads = outlines('road');
  // Only a close view needs these, and they are slow to cut.
  const roughRivers = once(() =>
    withoutReplaced(basemap.rivers(), [...streams, ...lakes.filter(isRiverBank)]),
  );
  const roughRoads = once(() => withoutReplaced(basemap.roads(), roads));
  return {
    streams,
    lakes,
    roads,
    boundaries: outlines('boundary'),
    places: outlines('place'),
    get roughRivers() {
      return roughRivers();
    },
    roughLakes: basemap.lakes().filter((rough) => !lakes.some((lake) => isSameLake(rough, lake))),
    get roughRoads() {
      return roughRoads();
    },
  };
});
