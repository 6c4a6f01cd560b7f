import { Readable } from 'node:stream';

import {
  areaFields,
  mapLayerFields,
  rangeFields,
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
    const rest = wanted.map(keyOf).filter((key) => key !== keyOf(layer.name) && key !== layer.form);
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
  const names = matches.map(({ layer }) => `${layers[layer]!.name} (${layers[layer]!.form})`);
  throw unreadable(
    `${fileName} has several layers: ${names.join(', ')}. ` +
      `Name one in the sheet, as in ${fileName}#${layers[matches[0]!.layer]!.name}.`,
  );
}

/** A cell that names a shape file, such as `ranges/elk.zip#Summer`, or holds GeoJSON itself. */
export async function readShapeCell(
  cell: string,
  purpose: ShapePurpose,
  folder: GuideFolder,
  serviceBox: Box,
): Promise<LabelledShape> {
  const isInline = cell.startsWith('{');
  const [reference = '', ...wanted] = isInline ? [] : cell.split('#');
  const file = isInline
    ? { name: 'The cell', bytes: cell.length, open: async () => Readable.from([Buffer.from(cell)]) }
    : await folder.find(reference.trim());
  const exported = await readExported(file, purpose);
  if (exported) return exported;
  const layers = await readLayers(file, purpose);
  return chooseShape(layers, choiceNamed(layers, wanted, file.name), purpose, serviceBox);
}
