import { densityCell, type Cell } from '../geometry/grid';
import type { Box, Point } from '../geometry/types';
import type { Area, Species } from '../schemas/content';
import type { ServiceSettings } from '../schemas/guide';
import type { Sighting } from '../schemas/records';
import type { Byline } from '../schemas/review';
import { localDate } from '../time';
import type { Group } from '../vocabulary';
import { pointOf } from './sightings';

/** One line of the student page. A sensitive species has a month, and no place or observer. */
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
  /** The area that may list this species as seen there. */
  areaId: string | null;
  cell: Cell;
}

export interface PublicSightingSources {
  sighting: Pick<
    Sighting,
    'state' | 'withdrawnAt' | 'publicConsent' | 'count' | 'observedAt' | 'lat' | 'lng'
  >;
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

export const isPublic = ({ state, withdrawnAt }: Pick<Sighting, 'state' | 'withdrawnAt'>) =>
  state === 'approved' && !withdrawnAt;

/** The square in which a map may show this species at this point. */
export function publicCellOf(point: Point, species: Protection, serviceBox: Box): Cell {
  return densityCell(point, hidesPlace(species), serviceBox);
}

/** The area, if it may be said that this species was seen there. */
export function publicAreaOf<Place extends Pick<Area, 'published'>>(
  area: Place | null,
  species: Protection,
): Place | null {
  return area?.published && !hidesPlace(species) ? area : null;
}

/** Only the first word, in case a child typed a full name. */
export function firstNameOf(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? '';
}

function roundedPlace({ lat, lng }: Point): string {
  const spell = (degrees: number, side: string) => `${Math.abs(degrees).toFixed(2)}° ${side}`;
  return `${spell(lat, lat < 0 ? 'S' : 'N')}, ${spell(lng, lng < 0 ? 'W' : 'E')}`;
}

/** All that anyone outside the class and the department may learn of a sighting. */
export function toPublicSighting(sources: PublicSightingSources): PublicSighting | null {
  const { sighting, species, byline, settings } = sources;
  const point = pointOf(sighting);
  if (!isPublic(sighting) || !point) return null;

  const area = publicAreaOf(sources.area, species);
  const date = localDate(sighting.observedAt, settings.timeZone);
  const particulars = hidesPlace(species)
    ? { date: date.slice(0, 'YYYY-MM'.length), place: null, firstName: null, className: null }
    : {
        date,
        place: area?.name ?? roundedPlace(point),
        firstName: byline.firstName || null,
        className: byline.className,
      };
  const line = {
    species: species?.commonName ?? 'Unknown',
    group: species?.group ?? null,
    count: sighting.count,
    ...particulars,
  };
  return {
    line: sighting.publicConsent ? line : null,
    areaId: area?.id ?? null,
    cell: publicCellOf(point, species, settings.serviceBox),
  };
}

/** The line that approving would publish. */
export function previewPublicLine(sources: PublicSightingSources): PublicLine | null {
  const sighting = { ...sources.sighting, state: 'approved' as const, withdrawnAt: null };
  return toPublicSighting({ ...sources, sighting })?.line ?? null;
}

/** A name beside a place outside every area may tell strangers where a child lives. */
export function mayRevealHome(sources: PublicSightingSources): boolean {
  return Boolean(previewPublicLine(sources)?.firstName) && !sources.area?.published;
}

export function spellObserver(line: Pick<PublicLine, 'firstName' | 'className'>): string {
  return [line.firstName, line.className].filter(Boolean).join(', ');
}
