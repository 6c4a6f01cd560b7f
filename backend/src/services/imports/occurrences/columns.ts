import { keyOf } from '../../keyOf';

/**
 * The only columns that are ever read, by the names that GBIF, Darwin Core, iNaturalist, eBird
 * and people use, best first. None of them holds an observer's name.
 */
const HEADINGS = {
  scientificName: [
    'scientificName',
    'taxonName',
    'latinName',
    'sciName',
    'acceptedScientificName',
    'verbatimScientificName',
    'species',
    'speciesName',
    'taxon',
  ],
  commonName: ['commonName', 'vernacularName', 'animal', 'name'],
  lat: ['decimalLatitude', 'latitude', 'lat', 'latDD', 'y'],
  lng: ['decimalLongitude', 'longitude', 'lng', 'lon', 'long', 'lonDD', 'longDD', 'x'],
  uncertainty: [
    'coordinateUncertaintyInMeters',
    'publicPositionalAccuracy',
    'positionalAccuracy',
    'accuracyM',
    'accuracy',
  ],
  obscured: ['coordinatesObscured'],
  status: ['occurrenceStatus'],
  count: ['individualCount', 'observationCount', 'count'],
  basis: ['basisOfRecord'],
  captive: ['captiveCultivated'],
  recordId: ['occurrenceID', 'globalUniqueIdentifier', 'submissionID'],
  gbifId: ['gbifID'],
  url: ['url'],
  date: ['eventDate', 'observedOn', 'observationDate', 'observedAt', 'date', 'year'],
} as const;

export type Column = keyof typeof HEADINGS;
/** Where each column's candidates are in a row, best first. */
export type Columns = Record<Column, number[]>;

const KNOWN = new Set(Object.values(HEADINGS).flat().map(keyOf));

/** Units in brackets, as in "Latitude (WGS84)", are not part of the name. */
const withoutUnits = (key: string) => key.replace(/(wgs84|nad83|degrees|deg)$/, '');

export const isOccurrenceColumn = (key: string) => KNOWN.has(withoutUnits(key));

export function locateColumns(header: string[]): Columns {
  const keys = header.map((heading) => withoutUnits(keyOf(heading)));
  const located = Object.entries(HEADINGS).map(([column, headings]) => [
    column,
    headings.map((heading) => keys.indexOf(keyOf(heading))).filter((index) => index >= 0),
  ]);
  return Object.fromEntries(located);
}

export function missingColumns({ scientificName, commonName, lat, lng }: Columns): string[] {
  const needed = {
    'species name': [...scientificName, ...commonName],
    latitude: lat,
    longitude: lng,
  };
  return Object.entries(needed).flatMap(([name, found]) => (found.length > 0 ? [] : [name]));
}
