import { boundsOf, pointsOf, polygonsOf, shapeContains, type GuideArea } from '@field-guide/core';

import { isLines, isPoints, oncePerLayers, type StaffLayer } from './base';
import { basemap, TOWN_SCALES, type Place } from './basemap';
import { extentOf, lengthOf, type Extent } from './extent';
import { HOME, LANDMARKS } from './landmarks';
import { outlinesOf, type Outline } from './paths';

/** All the lines of one name, with their extent and length in map degrees. */
export interface NamedLine extends Extent {
  name: string;
  isWater: boolean;
  outlines: Outline[];
  length: number;
}

/** A lake is named once it is this many points across. */
const LEAST_LAKE = 24;
/** Places of one name that are closer than this, in degrees, are one place. */
const SAME_PLACE = 0.2;

const isSame = (a: Place, b: Place) =>
  a.name === b.name && Math.hypot(a.lng - b.lng, a.lat - b.lat) < SAME_PLACE;

export const areaNames = (areas: GuideArea[]): Place[] =>
  areas.map(({ name, polygon }) => {
    const [west, , east, north] = boundsOf(polygon);
    return { name, lng: (west + east) / 2, lat: north, kind: 'area', from: 200 };
  });

function staffPlaces({ kind, geometry, labels }: StaffLayer): Place[] {
  if (isPoints(geometry)) {
    const from = TOWN_SCALES.at(-1)!;
    return pointsOf(geometry).map((point, at) => ({
      ...point,
      name: labels[at] ?? '',
      kind: 'town',
      from,
    }));
  }
  if (kind !== 'water' || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon'))
    return [];
  return polygonsOf(geometry).flatMap((coordinates, at): Place[] => {
    const shape = { type: 'Polygon' as const, coordinates };
    const [west, south, east, north] = boundsOf(shape);
    const middle = { lng: (west + east) / 2, lat: (south + north) / 2 };
    const name = labels[at];
    // The middle of a winding river's extent is on dry land, far from it.
    if (!name || !shapeContains(shape, middle)) return [];
    const from = Math.max(LEAST_LAKE / Math.max(east - west, north - south), TOWN_SCALES[1]!);
    return [{ name, ...middle, kind: 'water', from }];
  });
}

/** The best known come first. A place that staff have too takes their position and keeps its rank. */
export const placeNamesOf = oncePerLayers((layers): Place[] => {
  const bundled = [HOME, ...LANDMARKS, ...basemap.places()];
  const staff = layers.flatMap(staffPlaces).filter(({ name }) => name);
  const ranked = staff.map((place) => ({
    ...place,
    from: bundled.find((other) => isSame(place, other))?.from ?? place.from,
  }));
  const others = bundled.filter((place) => !staff.some((other) => isSame(place, other)));
  return [...ranked, ...others].sort((a, b) => a.from - b.from);
});

/** The named streams and roads, longest first. */
export const lineNamesOf = oncePerLayers((layers): NamedLine[] => {
  const byName = new Map<string, Pick<NamedLine, 'isWater' | 'outlines'>>();
  for (const { kind, geometry, labels } of layers) {
    if (kind === 'boundary' || !isLines(geometry)) continue;
    outlinesOf(geometry).forEach((outline, at) => {
      const name = labels[at];
      if (!name) return;
      if (!byName.has(name)) byName.set(name, { isWater: kind === 'water', outlines: [] });
      byName.get(name)!.outlines.push(outline);
    });
  }
  const lines: NamedLine[] = [];
  byName.forEach(({ isWater, outlines }, name) => {
    const { left, top, right, bottom } = extentOf(outlines);
    const length = outlines.reduce((sum, outline) => sum + lengthOf(outline), 0);
    lines.push({ name, isWater, outlines, length, left, top, right, bottom });
  });
  return lines.sort((a, b) => b.length - a.length);
});
