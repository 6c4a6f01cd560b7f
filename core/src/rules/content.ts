import type { GuideMedia, GuideSpecies } from '../schemas/guide';
import type { ConservationStatus, Group, MediaKind } from '../vocabulary';

const THREATENED: ConservationStatus[] = ['VU', 'EN', 'CR'];

export function startsSensitive(status: ConservationStatus): boolean {
  return THREATENED.includes(status);
}

/** The save that changes a status to a threatened one always turns the protection on. */
export function becomesThreatened(
  before: ConservationStatus | undefined,
  after: ConservationStatus,
) {
  return before !== undefined && before !== after && startsSensitive(after);
}

const KINDS_OF_GROUP: Record<Group, MediaKind[]> = {
  fish: ['sound'],
  reptile: ['sound'],
  amphibian: ['sound'],
  mammal: ['track', 'sound'],
  bird: ['song', 'call', 'sound'],
};

/** The kinds of media that suit a species of this group, or an area. */
export function mediaKindsFor(subject: Group | 'area'): MediaKind[] {
  if (subject === 'area') return ['placeName'];
  return ['photo', ...KINDS_OF_GROUP[subject], 'nameSalish', 'nameKootenai'];
}

export function isImageKind(kind: MediaKind): boolean {
  return kind === 'photo' || kind === 'track';
}

export const SPECIES_GAPS = [
  'photo',
  'range',
  'track',
  'song',
  'traits',
  'months',
  'nameSalish',
  'nameKootenai',
  'recordingSalish',
  'recordingKootenai',
] as const;
export type SpeciesGap = (typeof SPECIES_GAPS)[number];

/** What a species still lacks, given its own media. */
export function gapsOf(species: GuideSpecies, media: Pick<GuideMedia, 'kind'>[]): SpeciesGap[] {
  const has = (kind: MediaKind) => media.some((asset) => asset.kind === kind);
  const lacks: Record<SpeciesGap, boolean> = {
    photo: !has('photo'),
    range: !species.rangeFile,
    track: species.group === 'mammal' && !has('track'),
    song: species.group === 'bird' && !has('song') && !has('call'),
    traits: species.traits.length === 0,
    months: species.months.length === 0,
    nameSalish: !species.nameSalish,
    nameKootenai: !species.nameKootenai,
    recordingSalish: !has('nameSalish'),
    recordingKootenai: !has('nameKootenai'),
  };
  return SPECIES_GAPS.filter((gap) => lacks[gap]);
}

/** The name of both a nation's field on a species and the kind of its recording. */
export const NAME_CLIP_KINDS = { salish: 'nameSalish', kootenai: 'nameKootenai' } as const;

/** Whether a species' places are withheld after a save. Leaving the mark out exposes nothing. */
export function isSensitiveAfterSave(
  fields: { conservationStatus: ConservationStatus; sensitiveLocation?: boolean },
  stored: { conservationStatus?: ConservationStatus; sensitiveLocation?: boolean } | undefined,
): boolean {
  if (becomesThreatened(stored?.conservationStatus, fields.conservationStatus)) return true;
  const byDefault = stored?.sensitiveLocation || startsSensitive(fields.conservationStatus);
  return fields.sensitiveLocation ?? byDefault;
}

/** Emptying one of these, or turning it off, takes something back from readers. */
export const WITHDRAWABLE_FIELDS = [
  'published',
  'nameSalish',
  'nameKootenai',
  'translation',
  'rangePolygon',
] as const;
