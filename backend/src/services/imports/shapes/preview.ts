import type { ShapeChoice, ShapePurpose } from '@field-guide/core/imports';

import { diskFile, type DiskFile } from '../files/sourceFile';
import { chooseShape } from './choose';
import { readLayers } from './layers';

type Upload = Pick<DiskFile, 'path' | 'name'>;

const layersOf = async ({ path, name }: Upload, purpose: ShapePurpose) =>
  readLayers(await diskFile(path, name), purpose);

export async function listLayers(upload: Upload, purpose: ShapePurpose) {
  const layers = await layersOf(upload, purpose);
  return layers.map((layer) => ({ ...layer, features: layer.features.map(({ name }) => name) }));
}

export async function previewShape(upload: Upload, choice: ShapeChoice, purpose: ShapePurpose) {
  return chooseShape(await layersOf(upload, purpose), choice, purpose);
}
