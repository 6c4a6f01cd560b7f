import type { GuideMedia, GuideSpecies } from '../schemas/guide';
import type { ConservationStatus, Group, MediaKind } from '../vocabulary';

const THREATENED: ConservationStatus[] = ['VU', 'EN', 'CR'];

export function startsSensitive(status: ConservationStatus): boolean {
  return THREATENED.includes(status);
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
    nameSalish: !species.nameSalish,
    nameKootenai: !species.nameKootenai,
    recordingSalish: !has('nameSalish'),
    recordingKootenai: !has('nameKootenai'),
  };
  return SPECIES_GAPS.filter((gap) => lacks[gap]);
}

/** The name of both a nation's field on a species and the kind of its recording. */
export const NAME_CLIP_KINDS = { salish: 'nameSalish', kootenai: 'nameKootenai' } as const;
