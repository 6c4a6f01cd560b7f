import { CELL_DEGREES, cellAt, densityCell, type Cell } from '../geometry/grid';
import type { Box, Point } from '../geometry/types';
import type { Area, Species } from '../schemas/content';
import type { ServiceSettings } from '../schemas/guide';
import type { AgreedLine, Sighting } from '../schemas/records';
import type { Byline } from '../schemas/review';
import { localDate, monthOfDate } from '../time';
import type { Group } from '../vocabulary';
import { isBreedingSite, type Found } from './evidence';
import { firstNameOf } from './firstName';
import { pointOf } from './sightings';

/** One line of the student page. A sensitive report has a month, and no place or observer. */
export interface PublicLine {
  species: string;
  group: Group | null;
  count: number;
  /** `YYYY-MM-DD`, or `YYYY-MM`. */
  date: string;
  place: string | null;
  firstName: string | null;
  className: string | null;
}

export interface PublicSighting {
  /** Null without the student's consent. The area and the cell name nobody, so they need none. */
  line: PublicLine | null;
  /** The date, area and square of a shared file, which can be matched with the line. */
  date: string;
  areaId: string | null;
  cell: Cell;
}

export interface PublicSightingSources {
  sighting: Pick<
    Sighting,
    | 'state'
    | 'withdrawnAt'
    | 'publicConsent'
    | 'agreedLine'
    | 'count'
    | 'observedAt'
    | 'lat'
    | 'lng'
    | keyof Found
  > &
    Partial<Pick<Sighting, 'offPage' | 'taxonName'>>;
  species: Pick<Species, 'commonName' | 'group' | 'published' | 'sensitiveLocation'> | null;
  area: Pick<Area, 'id' | 'name' | 'published'> | null;
  byline: Byline;
  settings: Pick<ServiceSettings, 'serviceBox' | 'timeZone'>;
}

export function isSensitive(species: Pick<Species, 'published' | 'sensitiveLocation'>): boolean {
  return species.sensitiveLocation || !species.published;
}

type Protection = Pick<Species, 'published' | 'sensitiveLocation'> | null;

const hidesPlace = (species: Protection) => species !== null && isSensitive(species);

type Finding = Found & Partial<Pick<Sighting, 'taxonName'>>;

/** Nobody has yet said whether an unlisted animal's place is safe to show. */
const findingHidesPlace = (sighting: Finding) =>
  isBreedingSite(sighting) || Boolean(sighting.taxonName);

/** Whether its line withholds the place. Such reports are reviewed apart from their trips. */
export function isSensitiveReport({
  sighting,
  species,
}: Pick<PublicSightingSources, 'sighting' | 'species'>) {
  const agreedToMonthOnly = sighting.publicConsent && !sighting.agreedLine?.day;
  return hidesPlace(species) || findingHidesPlace(sighting) || agreedToMonthOnly;
}

export const isPublic = ({ state, withdrawnAt }: Pick<Sighting, 'state' | 'withdrawnAt'>) =>
  state === 'approved' && !withdrawnAt;

/** The line rounds a point to this many degrees. */
export const ROUNDING_DEGREES = 0.01;

/** Squares are chosen by this too: one that cut through a rounded place would narrow it. */
function roundedPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** The square in which a sighting is counted, whatever its species. */
export const finestCellOf = (point: Point) => cellAt(roundedPoint(point), CELL_DEGREES.fine);

/** The square in which a map may show this species at this point. */
export function publicCellOf(point: Point, species: Protection, serviceBox: Box): Cell {
  return densityCell(roundedPoint(point), hidesPlace(species), serviceBox);
}

/** The area, if it may be said that this species was seen there. */
export function publicAreaOf<Place extends Pick<Area, 'published'>>(
  area: Place | null,
  species: Protection,
): Place | null {
  return area?.published && !hidesPlace(species) ? area : null;
}

function roundedPlace({ lat, lng }: Point): string {
  const spell = (degrees: number, side: string) => `${Math.abs(degrees).toFixed(2)}° ${side}`;
  return `${spell(lat, lat < 0 ? 'S' : 'N')}, ${spell(lng, lng < 0 ? 'W' : 'E')}`;
}

const MONTH_ONLY: AgreedLine = {
  day: false,
  point: false,
  areaId: null,
  firstName: null,
  className: null,
};

type LineSources = Pick<PublicSightingSources, 'species' | 'area' | 'byline'> & {
  sighting: Finding;
};

/** All that a line may show as things stand, which is what a student is asked to agree to. */
export function lineToAgree({ sighting, species, area, byline }: LineSources): AgreedLine {
  if (hidesPlace(species) || findingHidesPlace(sighting)) return MONTH_ONLY;
  const areaId = publicAreaOf(area, species)?.id ?? null;
  const firstName = byline.nameWithheld ? null : firstNameOf(byline.firstName) || null;
  return { day: true, point: !areaId, areaId, firstName, className: byline.className };
}

/** What may be shown now and was also agreed to. Nothing stands in for a part that has changed. */
function stillAgreed(allowed: AgreedLine, agreed: AgreedLine | null): AgreedLine {
  if (!agreed || !allowed.day) return MONTH_ONLY;
  const ifSame = (part: 'areaId' | 'firstName' | 'className') =>
    allowed[part] === agreed[part] ? allowed[part] : null;
  return {
    day: agreed.day,
    point: agreed.point,
    areaId: ifSame('areaId'),
    firstName: ifSame('firstName'),
    className: ifSame('className'),
  };
}

/** All that anyone outside the class and the department may learn of a sighting. */
export function toPublicSighting(sources: PublicSightingSources): PublicSighting | null {
  const { sighting, species, settings } = sources;
  const point = pointOf(sighting);
  if (!isPublic(sighting) || !point) return null;

  const allowed = lineToAgree(sources);
  const shown = sighting.publicConsent ? stillAgreed(allowed, sighting.agreedLine) : allowed;
  const day = localDate(sighting.observedAt, settings.timeZone);
  const date = shown.day ? day : monthOfDate(day);
  const area = shown.areaId ? sources.area : null;
  const place = area?.name ?? (shown.point ? roundedPlace(point) : null);
  const line = {
    species: species?.commonName ?? sighting.taxonName ?? 'Unknown',
    group: species?.group ?? null,
    count: sighting.count,
    date,
    place,
    firstName: shown.firstName,
    className: shown.className,
  };
  return {
    line: sighting.publicConsent && !sighting.offPage ? line : null,
    date,
    areaId: area?.id ?? null,
    cell: densityCell(roundedPoint(point), place === null, settings.serviceBox),
  };
}

/** The line that approving would publish. */
export function previewPublicLine(sources: PublicSightingSources): PublicLine | null {
  const sighting = { ...sources.sighting, state: 'approved' as const, withdrawnAt: null };
  return toPublicSighting({ ...sources, sighting })?.line ?? null;
}

/** A name beside a place outside every area may tell strangers where a child lives. */
export function mayRevealHome(sources: PublicSightingSources): boolean {
  const line = previewPublicLine(sources);
  return Boolean(line?.firstName && line.place) && !sources.area?.published;
}

export function spellObserver(line: Pick<PublicLine, 'firstName' | 'className'>): string {
  return [line.firstName, line.className].filter(Boolean).join(', ');
}
