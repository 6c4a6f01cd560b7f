import { placeNameClips, type GuideMedia } from '@field-guide/core';

import type { Guide } from '~/db/guide/contents';
import type { ListedName } from '~/db/names/nameList';
import {
  isSameName,
  SLOTS,
  type NameSlot,
  type NameTake,
  type NameToRecord,
  type Speaker,
} from '~/db/names/take';

export const TARGETS = ['salish', 'kootenai', 'places'] as const;
export type Target = (typeof TARGETS)[number];

export const TARGET_OF: Record<NameSlot, Target> = {
  nameSalish: 'salish',
  nameKootenai: 'kootenai',
  salish: 'places',
  english: 'places',
};

/** An afternoon with a speaker. Its steps are fixed at the start, so that "3 of 40" holds still. */
export interface Sitting {
  target: Target;
  speaker: Speaker;
  /** Each is a `keyOf`. */
  steps: string[];
  /** Null past the last step. */
  at: string | null;
  /** The id of each step's last kept take. */
  kept: Record<string, string>;
}

export const keyOf = ({ subjectId, slot }: Pick<NameToRecord, 'subjectId' | 'slot'>) =>
  `${subjectId}/${slot}`;

/** A larger picture of an unpublished species is copied as its thumbnail. */
const MOST_COPIED_BYTES = 200_000;

function pictureOf(media: GuideMedia[], isPublished: boolean) {
  const photo = media.find(({ kind }) => kind === 'photo');
  if (!photo) return null;
  return isPublished || photo.file.bytes <= MOST_COPIED_BYTES ? photo.file : photo.thumbnail;
}

export function listNames(guide: Guide): ListedName[] {
  const ofSpecies = guide.species.flatMap((species) => {
    const media = guide.mediaBySpecies.get(species.id) ?? [];
    return (['nameSalish', 'nameKootenai'] as const).map((slot) => ({
      subjectId: species.id,
      slot,
      title: species.commonName,
      scientificName: species.scientificName,
      isPublished: species.published,
      spelling: species[SLOTS[slot].field],
      isRecorded: media.some(({ kind }) => kind === slot),
      picture: pictureOf(media, species.published),
    }));
  });
  const ofPlaces = guide.areas.flatMap((area) => {
    const clips = placeNameClips(guide.mediaByArea.get(area.id) ?? []);
    return (['salish', 'english'] as const).map((slot) => ({
      subjectId: area.id,
      slot,
      title: area.name,
      scientificName: '',
      isPublished: area.published,
      spelling: area[SLOTS[slot].field],
      isRecorded: clips.some(({ language }) => language === slot),
      picture: null,
    }));
  });
  return [...ofSpecies, ...ofPlaces];
}

/** A name whose take is on its way is done, and one whose take awaits Keep is not. */
export function namesLacking(names: ListedName[], target: Target, takes: NameTake[]) {
  return names.filter((name) => {
    if (TARGET_OF[name.slot] !== target) return false;
    const own = takes.filter((take) => isSameName(take, name));
    if (own.some(({ isKept }) => !isKept)) return true;
    return !name.isRecorded && own.every(({ failed, isUploaded }) => failed && !isUploaded);
  });
}

export type Progress = 'open' | 'unkept' | 'kept' | 'refused';

/** How far a step has come, and its take while that is on the device. */
export function progressOf(name: NameToRecord, { kept }: Sitting, takes: NameTake[]) {
  const keptId = kept[keyOf(name)];
  const take =
    takes.find((each) => !each.isKept && isSameName(each, name)) ??
    takes.find(({ id }) => id === keptId);
  let progress: Progress = keptId ? 'kept' : 'open';
  if (take && !take.isKept) progress = 'unkept';
  else if (take?.failed && !take.isUploaded) progress = 'refused';
  return { progress, take, keptId };
}
