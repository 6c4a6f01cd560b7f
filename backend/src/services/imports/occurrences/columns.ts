import {
  CHOOSABLE_COLUMNS,
  type ChoosableColumn,
  type OccurrenceChoices,
} from '@field-guide/core/occurrenceChoices';

import { keyOf } from '../../keyOf';

/**
 * The only columns that are read unasked, by the names that GBIF, Darwin Core, iNaturalist, eBird
 * and people use, best first. None of them holds an observer's name. A record's key is made from
 * its id and date, so a new heading for either would count stored records again.
 */
const HEADINGS = {
  scientificName: [
    'scientificName',
    'taxonName',
    'latinName',
    'sciName',
    'sSciName',
    'acceptedScientificName',
    'verbatimScientificName',
    'species',
    'speciesName',
    'taxon',
  ],
  commonName: ['commonName', 'vernacularName', 'comName', 'sComName', 'animal', 'name'],
  lat: ['decimalLatitude', 'latitude', 'lat', 'y'],
  lng: ['decimalLongitude', 'longitude', 'lng', 'lon', 'long', 'x'],
  northing: ['northing', 'utmNorthing', 'utmN', 'utmY'],
  easting: ['easting', 'utmEasting', 'utmE', 'utmX'],
  zone: ['utmZone', 'zone'],
  datum: ['geodeticDatum', 'datum'],
  uncertainty: [
    'coordinateUncertainty',
    'publicPositionalAccuracy',
    'positionalAccuracy',
    'locationalUncertainty',
    'gpsAccuracy',
    'accuracy',
    'uncertainty',
  ],
  precision: ['coordinatePrecision'],
  travelledKm: ['effortDistanceKm', 'distanceTraveledKm'],
  obscured: ['coordinatesObscured'],
  geoprivacy: ['geoprivacy', 'taxonGeoprivacy'],
  status: ['occurrenceStatus'],
  count: ['individualCount', 'observationCount', 'count'],
  basis: ['basisOfRecord'],
  captive: ['captiveCultivated'],
  establishment: ['degreeOfEstablishment'],
  exotic: ['exoticCode'],
  approved: ['approved'],
  quality: ['qualityGrade'],
  recordId: ['occurrenceID', 'globalUniqueIdentifier', 'submissionID'],
  sharedChecklist: ['groupIdentifier'],
  gbifId: ['gbifID'],
  url: ['url'],
  date: ['eventDate', 'observedOn', 'observationDate', 'observedAt', 'date', 'year'],
  month: ['month'],
  year: ['year'],
} as const;

type Named = keyof typeof HEADINGS;
export type Column = Named | `${'lat' | 'lng'}${'Minutes' | 'Seconds'}`;
/** Where each column's candidates are in a row, best first. */
export type Columns = Record<Column, number[]>;

const KNOWN = new Set(Object.values(HEADINGS).flat().map(keyOf));

const DATUM = 'wgs84|nad83|nad27';
const DEGREES = `decimal|degrees|deg|dd|d|${DATUM}`;
export const DISTANCE_UNIT = 'kilometers|kilometres|meters|metres|miles|feet|km|mi|ft|m';
const WITH_UNITS = [
  new RegExp(`^((?:decimal)?latitude|lat)(?:${DEGREES}|north|n)+$`),
  new RegExp(`^((?:decimal)?longitude|long|lon|lng)(?:${DEGREES}|west|east|w|e)+$`),
  new RegExp(`^((?:utm)?(?:northing|easting))(?:${DATUM}|meters|metres|m)+$`),
  new RegExp(`^(.*(?:accuracy|uncertainty))(?:in)?(?:${DISTANCE_UNIT})$`),
  new RegExp(`^(.+)(?:${DATUM}|degrees|deg)$`),
];

/** Units, as in "Latitude (WGS84)" or "Long (W)", are not part of the name. */
const withoutUnits = (key: string) =>
  WITH_UNITS.map((pattern) => pattern.exec(key)?.[1]).find(Boolean) ?? key;

export const isOccurrenceColumn = (key: string) => KNOWN.has(withoutUnits(key));

const AXES = { lat: 'latitude|lat', lng: 'longitude|long|lon|lng' };
const MINUTES = 'minutes?|mins?';
const SECONDS = 'seconds?|secs?';

/** Minutes or seconds name their axis, or else come straight after the larger unit. */
function locatePart(keys: string[], axis: keyof typeof AXES, unit: string, [larger]: number[]) {
  if (larger === undefined) return [];
  const named = new RegExp(`^(${AXES[axis]})(decimal|dec)?(${unit}|${unit[0]})[nwe]?$`);
  const index = keys.findIndex((key) => named.test(key));
  if (index >= 0) return [index];
  return new RegExp(`^.?(${unit})\\d?$`).test(keys[larger + 1] ?? '') ? [larger + 1] : [];
}

export const indexOfHeading = (header: string[], heading: string) =>
  header.includes(heading) ? header.indexOf(heading) : header.map(keyOf).indexOf(keyOf(heading));

export const CHOSEN: Record<ChoosableColumn, Named> = {
  name: 'scientificName',
  lat: 'lat',
  lng: 'lng',
  uncertainty: 'uncertainty',
  date: 'date',
};

export function locateColumns(header: string[], choices: OccurrenceChoices = {}): Columns {
  const keys = header.map(keyOf);
  const names = keys.map(withoutUnits);
  const placesOf = (heading: string) =>
    names.flatMap((name, index) => (name === keyOf(heading) ? [index] : []));
  const found = Object.fromEntries(
    Object.entries(HEADINGS).map(([column, headings]) => [column, headings.flatMap(placesOf)]),
  ) as Record<Named, number[]>;

  const lacksDegrees = found.lat.length === 0 && found.lng.length === 0;
  const wantsGrid = (choices.projection ?? 'degrees') !== 'degrees' && found.easting.length > 0;
  if (lacksDegrees || wantsGrid) [found.lat, found.lng] = [found.northing, found.easting];

  for (const column of CHOOSABLE_COLUMNS) {
    const heading = choices[column];
    if (heading === undefined) continue;
    const index = heading === null ? -1 : indexOfHeading(header, heading);
    found[CHOSEN[column]] = index < 0 ? [] : [index];
    if (column === 'name') found.commonName = [];
  }
  const latMinutes = locatePart(keys, 'lat', MINUTES, found.lat);
  const lngMinutes = locatePart(keys, 'lng', MINUTES, found.lng);
  return {
    ...found,
    latMinutes,
    lngMinutes,
    latSeconds: locatePart(keys, 'lat', SECONDS, latMinutes),
    lngSeconds: locatePart(keys, 'lng', SECONDS, lngMinutes),
  };
}

export function missingColumns({ scientificName, commonName, lat, lng }: Columns): string[] {
  const needed = {
    'species name': [...scientificName, ...commonName],
    latitude: lat,
    longitude: lng,
  };
  return Object.entries(needed).flatMap(([name, found]) => (found.length > 0 ? [] : [name]));
}

/** Finds the header by the headings that we know, or failing that as the row with most words. */
export function findOccurrenceHeader<Found extends { header: string[] }>(
  find: (isColumn: (key: string) => boolean) => Found,
): Found {
  const known = find(isOccurrenceColumn);
  if (missingColumns(locateColumns(known.header)).length === 0) return known;
  return find((key) => /^\p{L}/u.test(key));
}
