import { LIMITS, type Position } from '@field-guide/core';
import type { ShapePurpose } from '@field-guide/core/imports';
import type { GeoJsonProperties, Geometry } from 'geojson';

import { parseAs, unreadable } from '../files/refusals';
import type { SourceFile } from '../files/sourceFile';
import { refuseUnclearText } from '../files/text';
import { cutAtDateLine } from './dateLine';
import { readRawLayers, type RawLayer } from './formats';
import { asRanges, isRangePurpose, type RangeFacts } from './rangeLayers';

export type Form = 'polygons' | 'lines' | 'points';

/** A polygon's rings, or one line, or one point: always a list of paths. */
export type Part = Position[][];

/** Features of one form. A file's layer that mixes forms becomes several. */
export interface Layer extends RangeFacts {
  name: string;
  form: Form;
  features: { name: string; parts: Part[] }[];
}

function partsOf(geometry: Geometry | null): [Form, Part][] {
  switch (geometry?.type) {
    case 'Point':
      return [['points', [[geometry.coordinates]]]];
    case 'MultiPoint':
      return geometry.coordinates.map((point) => ['points', [[point]]]);
    case 'LineString':
      return [['lines', [geometry.coordinates]]];
    case 'MultiLineString':
      return geometry.coordinates.map((line) => ['lines', [line]]);
    case 'Polygon':
      return [['polygons', geometry.coordinates]];
    case 'MultiPolygon':
      return geometry.coordinates.map((rings) => ['polygons', rings]);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf);
    default:
      return [];
  }
}

const NAME_COLUMNS = [/^name$/i, /name|^title$|^label$/i];

function nameOf(properties: GeoJsonProperties): string {
  const texts = Object.entries(properties ?? {}).filter(
    ([, value]) => typeof value === 'string' && value.trim(),
  );
  const named = NAME_COLUMNS.map((column) => texts.find(([key]) => column.test(key))).find(Boolean);
  const name = String(named?.[1] ?? '');
  refuseUnclearText(name, 'Export the shape again as UTF-8.');
  return name.replace(/\s+/g, ' ').trim().slice(0, LIMITS.nameLength);
}

function checkedPosition([lng, lat]: Position, fileName: string, mayWrap: boolean): Position {
  if (typeof lng !== 'number' || typeof lat !== 'number') {
    throw unreadable(`${fileName} has a position that is not a pair of numbers.`);
  }
  // Projecting can leave a point on the date line a hair beyond it.
  if (Math.abs(lng) <= 180.001 && Math.abs(lat) <= 90) {
    return [Math.max(-180, Math.min(180, lng)), lat];
  }
  if (mayWrap && Math.abs(lng) <= 360 && Math.abs(lat) <= 90) return [lng, lat];
  const advice =
    Math.abs(lng) <= 90 && Math.abs(lat) <= 180
      ? 'Longitude must come before latitude.'
      : 'Save it in WGS 84, or as a zipped shapefile with its .prj file.';
  throw unreadable(
    `${fileName} has the position ${lng}, ${lat}, which is not in degrees. ${advice}`,
  );
}

function closed(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring.at(-1)];
  return first && String(first) !== String(last) ? [...ring, first] : ring;
}

const FEWEST_POINTS: Record<Form, number> = { points: 1, lines: 2, polygons: 4 };

function splitByForm(raw: RawLayer & RangeFacts, fileName: string, isRange: boolean): Layer[] {
  const { name, season, leftOut } = raw;
  const layers = new Map<Form, Layer>();
  for (const feature of raw.features) {
    const byForm = new Map<Form, Part[]>();
    for (const [form, part] of partsOf(feature.geometry)) {
      const mayWrap = isRange && form === 'polygons';
      const inDegrees = (position: Position) =>
        checkedPosition(raw.toDegrees?.(position.slice(0, 2)) ?? position, fileName, mayWrap);
      const paths = part
        .filter((path) => path.every((position) => position.length > 0))
        .map((path) => (form === 'polygons' ? closed(path.map(inDegrees)) : path.map(inDegrees)));
      const isDrawable = (path: Position[] = []) => path.length >= FEWEST_POINTS[form];
      if (!isDrawable(paths[0])) continue;
      if (!byForm.has(form)) byForm.set(form, []);
      const drawable = paths.filter((path) => isDrawable(path));
      byForm.get(form)!.push(...(mayWrap ? cutAtDateLine(drawable) : [drawable]));
    }
    for (const [form, parts] of byForm) {
      if (!layers.has(form)) layers.set(form, { name, form, season, leftOut, features: [] });
      layers.get(form)!.features.push({ name: nameOf(feature.properties), parts });
    }
  }
  return [...layers.values()];
}

const SUITED_FORMS: Record<ShapePurpose, Form[]> = {
  range: ['polygons'],
  rangePart: ['polygons', 'lines'],
  area: ['polygons'],
  layer: ['polygons', 'lines', 'points'],
};

/** The layers of a shape file that suit the purpose, in degrees. */
export async function readLayers(file: SourceFile, purpose: ShapePurpose): Promise<Layer[]> {
  const layers = await parseAs(file.name, 'a shape file', async () => {
    const raws = await readRawLayers(file);
    const isRange = isRangePurpose(purpose);
    const read = isRange ? asRanges(raws, purpose, file.name) : raws;
    return read.flatMap((raw) => splitByForm(raw, file.name, isRange));
  });
  if (layers.length === 0) throw unreadable(`${file.name} holds no shapes.`);
  const suitable = layers.filter(({ form }) => SUITED_FORMS[purpose].includes(form));
  if (suitable.length === 0) {
    const needed = SUITED_FORMS[purpose].join(' or ');
    throw unreadable(`${file.name} holds only ${layers[0]!.form}. This needs ${needed}.`);
  }
  return suitable;
}
