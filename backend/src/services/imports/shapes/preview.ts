import type { Box } from '@field-guide/core';
import type { ShapeChoice, ShapePurpose } from '@field-guide/core/imports';

import { reportProgress } from '../../../workers/job';
import { diskFile, type FileAddress } from '../files/sourceFile';
import { chooseShape } from './choose';
import { readLayers } from './layers';

async function layersOf({ path, name }: FileAddress, purpose: ShapePurpose) {
  reportProgress({ step: 'reading', done: 0, total: 0 });
  return readLayers(await diskFile(path, name), purpose);
}

export async function listLayers(upload: FileAddress, purpose: ShapePurpose) {
  const layers = await layersOf(upload, purpose);
  return layers.map((layer) => ({ ...layer, features: layer.features.map(({ name }) => name) }));
}

export async function previewShape(
  upload: FileAddress,
  choice: ShapeChoice,
  purpose: ShapePurpose,
  serviceBox: Box,
) {
  return chooseShape(await layersOf(upload, purpose), choice, purpose, serviceBox);
}
