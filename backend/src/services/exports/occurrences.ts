import { localDate, localTime, ROUNDING_DEGREES, type Sighting } from '@field-guide/core';
import type { ExportRequest } from '@field-guide/core/schemas/exports';

import type { Context } from '../../context';
import { publicFormOf } from '../derived/sightings';
import { sha256 } from '../hash';
import { findArea, findSpeciesFacts } from '../sources/content';
import { findingTerms, listOf, taxonTerms } from './facts';

/** Darwin Core terms, in the order of the columns. `habitat` is empty, and keeps its place. */
export const TERMS = [
  'occurrenceID',
  'basisOfRecord',
  'occurrenceStatus',
  'scientificName',
  'vernacularName',
  'individualCount',
  'eventDate',
  'eventTime',
  'decimalLatitude',
  'decimalLongitude',
  'geodeticDatum',
  'coordinateUncertaintyInMeters',
  'locality',
  'habitat',
  'dataGeneralizations',
  'recordNumber',
  'occurrenceRemarks',
  'georeferenceRemarks',
  'kingdom',
  'class',
  'taxonRank',
  'verbatimIdentification',
  'identificationRemarks',
  'lifeStage',
  'vitality',
  'dynamicProperties',
  'informationWithheld',
] as const;

export type Occurrence = Partial<Record<(typeof TERMS)[number], string | number | null>>;
type Particulars = Occurrence & { eventDate: string; areaId: string | null };

/** From a square's centre to its corner, for each degree of its side, at the equator. */
const HALF_DIAGONAL_M = 78_700;

const TAKEN_DOWN = 'Taken down by a reviewer. Do not publish.';

/** The same on every row, as a reason would point to the nests. */
const WITHHELD = 'The observer, exact place, time of day, notes and kind of evidence';

/** The same in both kinds of file, so that publishing both cannot double a record. */
export const occurrenceIdOf = (sightingId: string) =>
  `field-guide:${sha256(sightingId).slice(0, 32)}`;

const HOW_PLACED = {
  gps: "The device's GPS, with the uncertainty that it reported",
  photo: "A photo's own GPS position, with the uncertainty that it recorded, if any",
  pin: "A pin placed by hand, with an uncertainty estimated from the map's zoom and base",
  unmeasuredPin: 'A pin placed by hand, with an unknown uncertainty',
};

function howPlaced({ accuracyM, pinUncertaintyM, placeFromPhoto }: Sighting): string {
  if (placeFromPhoto) return HOW_PLACED.photo;
  if (accuracyM !== null) return HOW_PLACED.gps;
  return pinUncertaintyM ? HOW_PLACED.pin : HOW_PLACED.unmeasuredPin;
}

/** Darwin Core has no uncertainty of zero: an unknown one is left empty. */
const uncertaintyOf = ({ accuracyM, pinUncertaintyM }: Sighting) =>
  Math.ceil(accuracyM ?? pinUncertaintyM ?? 0) || null;

function exact({ settings }: Context, sighting: Sighting): Particulars {
  return {
    recordNumber: sighting.id,
    occurrenceRemarks: listOf([
      sighting.withdrawnAt && TAKEN_DOWN,
      sighting.note && `Note: ${sighting.note}`,
    ]),
    eventDate: localDate(sighting.observedAt, settings.timeZone),
    eventTime: localTime(sighting.observedAt, settings.timeZone),
    decimalLatitude: sighting.lat,
    decimalLongitude: sighting.lng,
    coordinateUncertaintyInMeters: uncertaintyOf(sighting),
    georeferenceRemarks: howPlaced(sighting),
    ...findingTerms(sighting),
    areaId: sighting.areaId,
  };
}

/** No finer than the range maps show it, and it withholds what its line does. Null for a sighting that was taken down. */
function generalised(context: Context, sighting: Sighting): Particulars | null {
  const shown = publicFormOf(context, sighting);
  if (!shown) return null;
  const { west, south, size } = shown.cell;
  // The square is that of the rounded point, so the true one may lie just outside it.
  const squareM = Math.round((size + ROUNDING_DEGREES) * HALF_DIAGONAL_M);
  const ownM = uncertaintyOf(sighting) ?? 0;
  const centre = (edge: number) => Number((edge + size / 2).toFixed(2));
  return {
    eventDate: shown.date,
    decimalLatitude: centre(south),
    decimalLongitude: centre(west),
    // Only a doubt wider than the square is told, as a finer one could hint at the place.
    coordinateUncertaintyInMeters: ownM > squareM ? squareM + ownM : squareM,
    dataGeneralizations: `Centre of a ${size} degree square`,
    informationWithheld: WITHHELD,
    areaId: shown.areaId,
  };
}

/** Null when the filters leave it out. They see only what is exported, so they reveal no more. */
export function toOccurrence(
  context: Context,
  sighting: Sighting,
  request: ExportRequest,
): Occurrence | null {
  const found = (request.precision === 'exact' ? exact : generalised)(context, sighting);
  if (!found) return null;
  const { areaId, ...particulars } = found;
  const { eventDate } = particulars;
  const [from, to] = [request.from, request.to].map((date) => date?.slice(0, eventDate.length));
  if ((from && eventDate < from) || (to && eventDate > to)) return null;
  if (request.areaId && areaId !== request.areaId) return null;

  const species = findSpeciesFacts(context.db, sighting.speciesId);
  return {
    occurrenceID: occurrenceIdOf(sighting.id),
    basisOfRecord: 'HumanObservation',
    occurrenceStatus: 'present',
    ...taxonTerms(species, sighting),
    individualCount: sighting.count,
    geodeticDatum: 'WGS84',
    locality: findArea(context.db, areaId)?.name,
    ...particulars,
  };
}
