import { polygonsOf } from '../geometry/shapes';
import { Refusal } from '../refusal';
import {
  speciesFields,
  type ContentFields,
  type Species,
  type SpeciesField,
} from '../schemas/content';
import type { LookAlike } from '../schemas/identification';
import { aliasesWith, allNamesOf, isSameName } from './speciesNames';

/** Where the kept species lacks the first field of a set, it takes the whole set from the other. */
const FILLED_TOGETHER: [SpeciesField, ...SpeciesField[]][] = [
  ['nameSalish'],
  ['nameKootenai'],
  ['description'],
  ['danger'],
  ['lengthCm'],
  ['voice'],
  ['traits'],
  ['months'],
  ['abundance'],
  ['origin'],
  ['localStatus'],
  ['localStatusNote'],
  ['climateHelp'],
  ['waterLimitC', 'waterLimitMeasure', 'waterLimitSource'],
  ['rangePolygon', 'rangeNote'],
  ['gbifTaxonKey'],
];

const NATIVE_NAMES = { nameSalish: 'Salish', nameKootenai: 'Kootenai' } as const;

const cannotMerge = (why: string) =>
  new Refusal(400, 'invalid', `These cannot be merged yet. ${why}`);

export const isBlank = (value: unknown) =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0);

type Protection = Pick<Species, 'published' | 'sensitiveLocation'>;

export const stricterProtection = (a: Protection, b: Protection): Protection => ({
  published: a.published && b.published,
  sensitiveLocation: a.sensitiveLocation || b.sensitiveLocation,
});

function requireMergeable(survivor: Species, gone: Species): void {
  if (survivor.id === gone.id) throw new Refusal(400, 'invalid', 'Choose another species to keep.');
  if (survivor.group !== gone.group) throw cannotMerge('They are in different groups.');
  for (const field of ['nameSalish', 'nameKootenai'] as const) {
    if (!survivor[field] || !gone[field] || isSameName(survivor[field], gone[field])) continue;
    throw cannotMerge(`Their ${NATIVE_NAMES[field]} names differ. Give both the one to keep.`);
  }
}

function joinedRanges(survivor: Species, gone: Species): Partial<Species> {
  if (!survivor.rangePolygon || !gone.rangePolygon) return {};
  const polygons = [...polygonsOf(survivor.rangePolygon), ...polygonsOf(gone.rangePolygon)];
  const distinct = new Map(polygons.map((polygon) => [JSON.stringify(polygon), polygon]));
  if (distinct.size === polygonsOf(survivor.rangePolygon).length) return {};
  return {
    rangePolygon: { type: 'MultiPolygon', coordinates: [...distinct.values()] },
    rangeNote: [...new Set([survivor.rangeNote, gone.rangeNote])].filter(Boolean).join('; '),
  };
}

/** Each once, the first standing, and none that is one of `ownNames`. */
export function distinctLookAlikes(lookAlikes: LookAlike[], ownNames: string[]): LookAlike[] {
  return lookAlikes.filter(
    ({ name }, at) =>
      !ownNames.some((own) => isSameName(own, name)) &&
      lookAlikes.findIndex((other) => isSameName(other.name, name)) === at,
  );
}

/** The kept species with what the other adds. A field that was withdrawn from it stays empty. */
export function mergedSpecies(
  survivor: Species,
  gone: Species,
  wasWithdrawn: (field: SpeciesField) => boolean,
): ContentFields<'species'> {
  requireMergeable(survivor, gone);
  const taken = FILLED_TOGETHER.filter(
    ([first]) => isBlank(survivor[first]) && !isBlank(gone[first]) && !wasWithdrawn(first),
  ).flat();
  const names = [...allNamesOf(survivor), ...allNamesOf(gone)];
  const merged = speciesFields.safeParse({
    ...survivor,
    ...Object.fromEntries(taken.map((field) => [field, gone[field]])),
    ...joinedRanges(survivor, gone),
    ...stricterProtection(survivor, gone),
    aliases: aliasesWith(survivor, allNamesOf(gone)),
    lookAlikes: distinctLookAlikes([...survivor.lookAlikes, ...gone.lookAlikes], names),
    alert: survivor.alert || gone.alert,
    unchecked: survivor.unchecked || (gone.unchecked && taken.length > 0),
  });
  if (!merged.success) throw cannotMerge(merged.error.issues[0]!.message);
  return merged.data;
}
