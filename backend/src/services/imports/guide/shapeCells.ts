import { Readable } from 'node:stream';

import {
  areaFields,
  mapLayerFields,
  rangeFields,
  SEASON_KINDS,
  speciesFields,
  type Box,
  type Geometry,
} from '@field-guide/core';
import { IMPORT_LIMITS, type ShapeChoice, type ShapePurpose } from '@field-guide/core/imports';
import * as z from 'zod';

import { keyOf } from '../../keyOf';
import { parseAs, unreadable } from '../files/refusals';
import { extensionOf, readWhole, type SourceFile } from '../files/sourceFile';
import { decodeText } from '../files/text';
import { chooseShape } from '../shapes/choose';
import { readLayers, type Layer } from '../shapes/layers';
import { spellLeftOut } from '../shapes/rangeLayers';
import type { GuideFolder } from './folder';

interface LabelledShape {
  geometry: Geometry;
  labels: string[];
}

const GEOMETRY_SCHEMAS = {
  range: speciesFields.shape.rangePolygon.unwrap().unwrap(),
  rangePart: rangeFields.shape.geometry,
  area: areaFields.shape.polygon,
  layer: mapLayerFields.shape.geometry,
};

/** How an export writes a shape. */
export function shapeAsFeature({ geometry, labels }: LabelledShape) {
  return { type: 'Feature', properties: { labels }, geometry };
}

/** An exported shape comes back point for point, even one that an import would simplify. */
async function readExported(file: SourceFile, purpose: ShapePurpose) {
  if (extensionOf(file.name) !== 'geojson') return null;
  const text = decodeText(await readWhole(file, IMPORT_LIMITS.shapeBytes));
  const exported = z.object({
    properties: z.object({ labels: mapLayerFields.shape.labels.unwrap() }),
    geometry: GEOMETRY_SCHEMAS[purpose],
  });
  const { data } = exported.safeParse(await parseAs(file.name, 'GeoJSON', () => JSON.parse(text)));
  return data && { geometry: data.geometry, labels: data.properties.labels };
}

/** `wanted` is what follows each # in the cell: a layer's name, a feature's, or both. */
function choiceNamed(layers: Layer[], wanted: string[], fileName: string): ShapeChoice {
  const matches = layers.flatMap((layer, index) => {
    const ownKeys = [layer.name, layer.form, layer.season ?? layer.form].map(keyOf);
    const rest = wanted.map(keyOf).filter((key) => !ownKeys.includes(key));
    if (rest.length === 0) return [{ layer: index }];
    const features = layer.features.flatMap(({ name }, at) =>
      rest.every((key) => key === keyOf(name)) ? [at] : [],
    );
    return features.length > 0 ? [{ layer: index, features }] : [];
  });
  if (matches.length === 1) return matches[0]!;
  if (matches.length === 0) {
    throw unreadable(`${fileName} has no layer or feature named ${wanted.join(', ')}.`);
  }
  const nameOf = (index: number) => layers[index]!.season ?? layers[index]!.name;
  const names = matches.map(({ layer }) => `${nameOf(layer)} (${layers[layer]!.form})`);
  throw unreadable(
    `${fileName} has several layers: ${names.join(', ')}. ` +
      `Name one in the sheet, as in ${fileName}#${nameOf(matches[0]!.layer)}.`,
  );
}

/** Of a file with codes for seasons, the layers of the range's kind. */
function layersOfKind(layers: Layer[], kind: unknown, fileName: string): Layer[] {
  const seasons = seasonsOf(layers);
  if (seasons.length === 0 || !SEASON_KINDS.some((season) => season === kind)) return layers;
  const matching = layers.filter(({ season }) => season === kind);
  if (matching.length > 0) return matching;
  throw unreadable(`${fileName} has no ${String(kind)} part. It has: ${seasons.join(', ')}.`);
}

const seasonsOf = (layers: Layer[]) => [...new Set(layers.flatMap(({ season }) => season ?? []))];

async function openCell(cell: string, folder: GuideFolder) {
  const isInline = cell.startsWith('{');
  const [reference = '', ...wanted] = isInline ? [] : cell.split('#');
  const file: SourceFile = isInline
    ? { name: 'The cell', bytes: cell.length, open: async () => Readable.from([Buffer.from(cell)]) }
    : await folder.find(reference.trim());
  return { file, wanted };
}

export async function seasonsInCell(cell: string, folder: GuideFolder) {
  const { file } = await openCell(cell, folder);
  return seasonsOf(await readLayers(file, 'rangePart'));
}

/** A cell that names a shape file, such as `ranges/elk.zip#Summer`, or holds GeoJSON itself. */
export async function readShapeCell(
  cell: string,
  purpose: ShapePurpose,
  folder: GuideFolder,
  serviceBox: Box,
  rangeKind?: unknown,
): Promise<LabelledShape & { unread?: string }> {
  const { file, wanted } = await openCell(cell, folder);
  const exported = await readExported(file, purpose);
  if (exported) return exported;
  const layers = layersOfKind(await readLayers(file, purpose), rangeKind, file.name);
  const choice = choiceNamed(layers, wanted, file.name);
  const { leftOut } = layers[choice.layer ?? 0]!;
  const unread = leftOut && `${file.name}: parts of the range (${spellLeftOut(leftOut)})`;
  return { unread, ...chooseShape(layers, choice, purpose, serviceBox) };
}
