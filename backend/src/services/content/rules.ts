import {
  isImageKind,
  mediaKindsFor,
  Refusal,
  startsSensitive,
  type ContentFields,
  type ContentKind,
  type Group,
  type MediaAsset,
  type MediaKind,
} from '@field-guide/core';

import type { Db } from '../../models/database';
import { findMedia, mediaMissing, usersOf } from '../media/uses';
import { invalid } from '../refusals';
import { childrenOf, findArea, findContentRow, findSpeciesFacts } from '../sources/content';

export interface ContentWrite<Kind extends ContentKind> {
  id: string;
  fields: ContentFields<Kind>;
  /** Left out, the write builds on whatever is stored, as an import does. */
  edits?: string[];
  /** The reviewer who is writing, if one is. */
  authorId?: string;
}

const NAMES_OF_KINDS: Record<MediaKind, string> = {
  photo: 'A photo',
  track: 'A track',
  sound: 'A sound',
  song: 'A song',
  call: 'A call',
  nameSalish: 'A Salish name',
  nameKootenai: 'A Kootenai name',
  placeName: 'A place name',
};

const withArticle = (subject: string) => `${/^[aeiou]/.test(subject) ? 'an' : 'a'} ${subject}`;

const unsuited = (kind: MediaKind, subject: Group | 'area') =>
  `${NAMES_OF_KINDS[kind]} does not suit ${withArticle(subject)}.`;

function requireSpecies(db: Db, id: string) {
  const species = findSpeciesFacts(db, id);
  if (!species) throw new Refusal(400, 'species_missing', 'That species is not in the guide.');
  return species;
}

function subjectOf(db: Db, { speciesId, areaId }: ContentFields<'media-assets'>): Group | 'area' {
  if (speciesId && !areaId) return requireSpecies(db, speciesId).group;
  if (speciesId || !areaId) throw invalid('A file belongs to one species or to one area.');
  if (!findArea(db, areaId))
    throw new Refusal(400, 'area_missing', 'That area is not in the guide.');
  return 'area';
}

/** A reviewer can read students' photos, and must not be able to publish one by its URL. */
function requireGuideFile(db: Db, url: string, authorId: string | undefined) {
  const file = findMedia(db, url);
  const isTheirs = file?.ownerId === null || file?.ownerId === authorId;
  if (!file || !(isTheirs || usersOf(db, url).some((id) => findContentRow(db, id)))) {
    throw mediaMissing();
  }
  if (file.durationSec === null && !file.thumbnail) throw mediaMissing();
  return file;
}

type Rule<Kind extends ContentKind> = (db: Db, write: ContentWrite<Kind>) => ContentFields<Kind>;

const RULES: { [Kind in ContentKind]?: Rule<Kind> } = {
  species: (db, { id, fields }) => {
    const suited = mediaKindsFor(fields.group);
    for (const child of childrenOf(db, id)) {
      const { kind } = child.body as MediaAsset;
      if (child.kind === 'media-assets' && !suited.includes(kind)) {
        throw invalid(`${unsuited(kind, fields.group)} Remove it before changing the group.`);
      }
    }
    const sensitiveLocation =
      fields.sensitiveLocation ?? startsSensitive(fields.conservationStatus);
    return { ...fields, sensitiveLocation };
  },
  'media-assets': (db, { fields, authorId }) => {
    const subject = subjectOf(db, fields);
    if (!mediaKindsFor(subject).includes(fields.kind))
      throw invalid(unsuited(fields.kind, subject));
    const { durationSec } = requireGuideFile(db, fields.url, authorId);
    if (isImageKind(fields.kind) !== (durationSec === null)) {
      const needed = isImageKind(fields.kind) ? 'an image' : 'a recording';
      throw invalid(`${NAMES_OF_KINDS[fields.kind]} needs ${needed}, and this file is not one.`);
    }
    return { ...fields, durationSec };
  },
  'cultural-notes': (db, { fields }) => {
    requireSpecies(db, fields.speciesId);
    return fields;
  },
};

/** The fields as they are stored, checked against the rest of the guide. Throws a Refusal. */
export function settleContent<Kind extends ContentKind>(
  db: Db,
  kind: Kind,
  write: ContentWrite<Kind>,
): ContentFields<Kind> {
  const rule: Rule<Kind> | undefined = RULES[kind];
  return rule ? rule(db, write) : write.fields;
}
