import type { Box, Geometry, RangeKind } from '@field-guide/core';

import type { Camera, Size } from '../camera';
import { extentOfView } from '../extent';
import type { Outline } from '../paths';
import { enters, extentOfBox, fills, shareInside } from './cover';
import { isPolygonal, rangeOutlines } from './outlines';
import { splitReaches } from './reaches';

/** In the order that they are painted, so that the longer stay shows where two overlap. */
const SEASONS = ['migration', 'winter', 'summer', 'yearRound'] as const;

export type Season = (typeof SEASONS)[number];
export type Change = 'kept' | 'lost' | 'gained';
/** `overall` has no season, `basin` is the land around a fish's waters, `edge` its outline. */
export type Paint = Season | Change | 'overall' | 'basin' | 'edge' | 'local' | 'future';

export interface RangePart {
  kind: RangeKind | 'overall';
  label: string;
  credit: string;
  geometry: Geometry;
}

export interface Painted {
  paint: Paint;
  outlines: Outline[];
  /** Painted only where it also lies inside these. */
  within?: Outline[];
}

export interface RangePicture {
  /** Areas under the map's lines, lowest first. */
  ground: Painted[];
  /** Close up, the ground keeps only its edge, and a basin's water is shaded. */
  closeUp: 'ground' | 'edge' | 'water';
  /** Small areas and lines, over the map's water. */
  patches: Painted[];
  lines: Painted[];
}

/** From this scale on, the map shows water to shade. */
export const CLOSE_SCALE = 60;

const isDrawn = ({ outlines, within }: Painted) => outlines.length > 0 && within?.length !== 0;

function outlinesBy(parts: RangePart[], form: 'area' | 'line', ...kinds: RangePart['kind'][]) {
  return parts
    .filter(({ kind }) => kinds.includes(kind))
    .filter(({ geometry }) => isPolygonal(geometry) === (form === 'area'))
    .flatMap(({ geometry }) => rangeOutlines(geometry));
}

function seasonsOf(parts: RangePart[]): Painted[] {
  const of = (kind: RangePart['kind']) => outlinesBy(parts, 'area', kind);
  const [summer, winter] = [of('summer'), of('winter')];
  const tellsWholeYear = of('yearRound').length > 0 || (summer.length > 0 && winter.length > 0);
  const layers: Painted[] = [
    { paint: 'overall', outlines: tellsWholeYear ? [] : of('overall') },
    ...SEASONS.map((paint) => ({ paint, outlines: of(paint) })),
    { paint: 'yearRound', outlines: winter, within: summer },
  ];
  return layers.filter(isDrawn);
}

const wholeRangeOf = (parts: RangePart[]) =>
  seasonsOf(parts).flatMap(({ outlines, within }) => (within ? [] : outlines));

export function pictureOfToday(parts: RangePart[], isFish: boolean): RangePicture {
  const patches = outlinesBy(parts, 'area', 'local');
  const lines = outlinesBy(parts, 'line', 'local', ...SEASONS);
  const withoutLocal = isFish ? 'water' : 'ground';
  const ground: Painted[] = isFish
    ? [{ paint: 'basin', outlines: wholeRangeOf(parts) }]
    : seasonsOf(parts);
  return {
    ground: ground.filter(isDrawn),
    closeUp: patches.length + lines.length > 0 ? 'edge' : withoutLocal,
    patches: patches.length > 0 ? [{ paint: 'local', outlines: patches }] : [],
    lines: lines.length > 0 ? [{ paint: 'local', outlines: lines }] : [],
  };
}

function changeOfAreas(today: Outline[], future: Outline[]): Painted[] {
  if (today.length === 0) return [{ paint: 'future', outlines: future }];
  return [
    { paint: 'lost', outlines: today },
    { paint: 'gained', outlines: future },
    { paint: 'kept', outlines: future, within: today },
  ];
}

function changeOfLines(today: Outline[], future: Outline[]): Painted[] {
  if (today.length === 0) return [{ paint: 'future', outlines: future }];
  const { along, apart } = splitReaches(future, today);
  return [
    { paint: 'lost', outlines: splitReaches(today, future).apart },
    { paint: 'gained', outlines: apart },
    { paint: 'kept', outlines: along },
  ];
}

/** Compares like with like: streams with today's streams, and areas with today's areas. */
export function pictureOfFuture(parts: RangePart[], label: string, serviceBox: Box): RangePicture {
  const chosen = parts.filter((part) => part.label === label);
  const areas = outlinesBy(chosen, 'area', 'future');
  const lines = outlinesBy(chosen, 'line', 'future');
  const [west, , east] = serviceBox;
  const isLocal = areas.every(({ left, right }) => left > west - 1 && right < east + 1);
  const localAreas = outlinesBy(parts, 'area', 'local');
  const areasToday = isLocal && localAreas.length > 0 ? localAreas : wholeRangeOf(parts);
  const linesToday = outlinesBy(parts, 'line', 'local', ...SEASONS);
  return {
    ground: areas.length > 0 ? changeOfAreas(areasToday, areas) : [],
    closeUp: 'ground',
    patches: [],
    lines: lines.length > 0 ? changeOfLines(linesToday, lines).filter(isDrawn) : [],
  };
}

export const layersOf = ({ ground, patches, lines }: RangePicture) => [
  ...ground,
  ...patches,
  ...lines,
];

/** The paints that show somewhere in the box. */
export function paintsIn(picture: RangePicture, box: Box): Paint[] {
  const extent = extentOfBox(box);
  const reaches = (rings: Outline[]) => enters(rings, extent) || shareInside(rings, extent) > 0;
  const areas = [...picture.ground, ...picture.patches].filter(
    ({ outlines, within }) => reaches(outlines) && (!within || reaches(within)),
  );
  const lines = picture.lines.filter(({ outlines }) => enters(outlines, extent));
  return [...areas, ...lines].map(({ paint }) => paint);
}

/**
 * The ground to paint in a view, and the paint that fills all of it. That one is said in words,
 * since a wash from edge to edge would tell nothing.
 */
export function groundInView({ ground }: RangePicture, camera: Camera, size: Size) {
  const view = extentOfView(camera, size);
  for (let index = ground.length - 1; index >= 0; index--) {
    const { paint, outlines, within } = ground[index]!;
    if (fills(outlines, view) && (!within || fills(within, view)))
      return { filling: paint, painted: ground.slice(index + 1) };
  }
  return { filling: null, painted: ground };
}
