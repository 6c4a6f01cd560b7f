import { isUtf8 } from 'node:buffer';

import { IMPORT_LIMITS } from '@field-guide/core/imports';
import { kmlWithFolders, type Folder, type Root } from '@tmcw/togeojson';
import type { Feature, FeatureCollection, GeoJSON, Geometry } from 'geojson';
import proj4 from 'proj4';

import { parseAs, unreadable } from '../files/refusals';
import { extensionOf, readWhole, stemOf, type SourceFile } from '../files/sourceFile';
import { decodeText } from '../files/text';
import { parseXml } from '../files/xml';
import { isZip, withZip } from '../files/zip';
import { definitionOfCode, withDatumShift } from '../projections';
import { readGeoPackage } from './geoPackage';

export interface RawLayer {
  name: string;
  features: Feature<Geometry | null>[];
  /** Turns a position into degrees, when the file names another projection. */
  toDegrees?: (position: number[]) => number[];
}

const { shapeBytes } = IMPORT_LIMITS;
const FORMATS = 'GeoJSON, KML, KMZ, a GeoPackage or a zipped shapefile';
const HEADER_LENGTH_AT = 8;
const LANGUAGE_DRIVER_AT = 29;
const WINDOWS_LANGUAGE_DRIVERS = [0x03, 0x57];

/** GIS programs still write GeoJSON's former `crs` member for data that is not in degrees. */
function projectionOf(json: { crs?: { properties?: { name?: string } } }, fileName: string) {
  const code = json.crs?.properties?.name?.match(/EPSG\D.*?(\d+)$/i)?.[1];
  const definition = code && definitionOfCode(Number(code));
  if (!definition) return undefined;
  return parseAs(fileName, 'a projection', () => proj4(definition, 'WGS84').forward);
}

async function readGeoJson(file: SourceFile, text: string): Promise<RawLayer[]> {
  const json = await parseAs(file.name, 'GeoJSON', () => JSON.parse(text));
  const root = json as GeoJSON;
  const layer = { name: stemOf(file.name), toDegrees: await projectionOf(json, file.name) };
  if (root.type === 'FeatureCollection') return [{ ...layer, features: root.features }];
  if (root.type === 'Feature') return [{ ...layer, features: [root] }];
  if (!('coordinates' in root || 'geometries' in root)) {
    throw unreadable(`${file.name} is JSON, but not GeoJSON. Export it as ${FORMATS}.`);
  }
  return [{ ...layer, features: [{ type: 'Feature', properties: {}, geometry: root }] }];
}

function layersOfFolder(folder: Root | Folder, name: string): RawLayer[] {
  const features = folder.children.filter((child) => child.type === 'Feature');
  const inner = folder.children
    .filter((child) => child.type === 'folder')
    .flatMap((child) => layersOfFolder(child, String(child.meta.name ?? name)));
  // A picture laid over the ground comes with a rectangle that is no shape of the author's.
  const drawn = features.filter(({ properties }) => !properties?.['@geometry-type']);
  return [{ name, features: drawn }, ...inner];
}

/** With no .cpg file, a table can name Windows' code page in its header. */
function codePageOf(dbf: Buffer | undefined): string | undefined {
  if (!dbf || !WINDOWS_LANGUAGE_DRIVERS.includes(dbf[LANGUAGE_DRIVER_AT] ?? 0)) return undefined;
  // GIS programs write this mark over UTF-8 text too.
  return isUtf8(dbf.subarray(dbf.readUInt16LE(HEADER_LENGTH_AT))) ? undefined : 'windows-1252';
}

async function readShapefileParts(shp: SourceFile, siblings: SourceFile[]): Promise<RawLayer[]> {
  const read = async (extension: string) => {
    const name = shp.name.toLowerCase().replace(/shp$/, extension);
    const part = siblings.find((sibling) => sibling.name.toLowerCase() === name);
    return part && readWhole(part, shapeBytes);
  };
  const [shapes, dbf, cpg, prj] = await Promise.all(['shp', 'dbf', 'cpg', 'prj'].map(read));
  const parts = {
    shp: shapes,
    dbf,
    cpg: cpg ?? codePageOf(dbf),
    prj: prj && withDatumShift(prj.toString()),
  } as unknown as ArrayBuffer;
  const { default: readShapefile } = await import('shpjs');
  const collection = await parseAs(shp.name, 'a shapefile', () => readShapefile(parts));
  return [{ name: stemOf(shp.name), features: (collection as FeatureCollection).features }];
}

async function readPackage(file: SourceFile): Promise<RawLayer[]> {
  const bytes = await readWhole(file, shapeBytes);
  return parseAs(file.name, 'a GeoPackage', () => readGeoPackage(bytes));
}

async function readZipped(zip: SourceFile, files: SourceFile[]): Promise<RawLayer[]> {
  const layers: RawLayer[] = [];
  for (const file of files) {
    const extension = extensionOf(file.name);
    if (extension === 'shp') layers.push(...(await readShapefileParts(file, files)));
    if (extension === 'gpkg') layers.push(...(await readPackage(file)));
    if (['kml', 'geojson'].includes(extension)) layers.push(...(await readText(file)));
  }
  if (layers.length === 0)
    throw unreadable(`${zip.name} holds no .shp, .gpkg, .kml or .geojson file.`);
  return layers;
}

async function readText(file: SourceFile): Promise<RawLayer[]> {
  const text = decodeText(await readWhole(file, shapeBytes)).trim();
  if (text.startsWith('{')) return readGeoJson(file, text);
  if (!text.startsWith('<')) throw unreadable(`${file.name} is not ${FORMATS}.`);
  const root = await parseAs(file.name, 'KML', () => kmlWithFolders(parseXml(text)));
  return layersOfFolder(root, stemOf(file.name));
}

export async function readRawLayers(file: SourceFile): Promise<RawLayer[]> {
  if (extensionOf(file.name) === 'shp') {
    throw unreadable(`Zip ${file.name} together with its .dbf and .prj files, and use the zip.`);
  }
  if (extensionOf(file.name) === 'gpkg') return readPackage(file);
  if (await isZip(file)) return withZip(file, shapeBytes, (files) => readZipped(file, files));
  return readText(file);
}
