import type { Point } from '@field-guide/core';
import type { Datum, Projection } from '@field-guide/core/occurrenceChoices';
import proj4, { type Converter } from 'proj4';

/** The published shift for the western United States. proj4 has none without a grid file. */
const NAD27_SHIFT = '-8,159,175';

const ELLIPSOIDS: Record<Datum, string> = {
  wgs84: '+datum=WGS84',
  nad27: `+ellps=clrk66 +towgs84=${NAD27_SHIFT}`,
};
const MONTANA = '+proj=lcc +lat_0=44.25 +lon_0=-109.5 +lat_1=49 +lat_2=45 +x_0=600000 +y_0=0';

export interface Grid {
  projection: Projection;
  datum: Datum;
  zone?: number;
}

function definitionOf({ projection, datum, zone }: Grid): string {
  const projections: Record<Projection, string> = {
    degrees: '+proj=longlat',
    utm: `+proj=utm +zone=${zone} +units=m`,
    'montana-metres': `${MONTANA} +units=m`,
    'montana-feet': `${MONTANA} +units=ft`,
  };
  return `${projections[projection]} ${ELLIPSOIDS[datum]}`;
}

const converters = new Map<string, Converter>();

export function toWgs84(grid: Grid, x: number, y: number): Point {
  const definition = definitionOf(grid);
  if (!converters.has(definition)) converters.set(definition, proj4(definition, 'WGS84'));
  const [lng = NaN, lat = NaN] = converters.get(definition)!.forward([x, y]);
  return { lat, lng };
}

export const namesNad27 = (text: string) => /nad[\s_-]*(19)?27|american\D*1927|4267$/i.test(text);

/** A shapefile's .prj, with the shift that ArcGIS leaves out of one in NAD27. */
export function withDatumShift(prj: string): string {
  if (/TOWGS84/i.test(prj)) return prj;
  return prj.replace(/\bDATUM\["([^"]*)"/, (datum, name: string) =>
    namesNad27(name) ? `DATUM["shifted",TOWGS84[${NAD27_SHIFT}]` : datum,
  );
}

/** The definition of an EPSG code, among proj4's own and those of NAD27 in degrees and UTM. */
export function definitionOfCode(code: number): string | undefined {
  if (code === 4267) return definitionOf({ projection: 'degrees', datum: 'nad27' });
  const zone = code - 26_700;
  if (zone >= 1 && zone <= 22) return definitionOf({ projection: 'utm', datum: 'nad27', zone });
  return proj4.defs(`EPSG:${code}`) ? `EPSG:${code}` : undefined;
}
