import { boundsOf, boxesMeet, polygonsOf } from '../geometry/shapes';
import type { Box } from '../geometry/types';
import { questionsFor, type QuestionName, type Trait } from '../key/traits';
import { mediaMissing, Refusal } from '../refusal';
import type { ContentFields, ContentKind, ContentOf, MediaAsset } from '../schemas/content';
import type { Group, MediaKind } from '../vocabulary';
import { isNameRecording, isRestricted, sharingAfterSave } from './audience';
import { isImageKind, isSensitiveAfterSave, mediaKindsFor } from './content';
import { languageAfterSave } from './placeNames';
import { faultOfRange } from './ranges';
import { aliasesAfterSave } from './speciesNames';
import { questionsForMedia, unsuitedTraits } from './suitedTraits';

export interface UploadedFile {
  /** Null for a file that an import brought. */
  ownerId: string | null;
  /** Null for an image. */
  durationSec: number | null;
  hasThumbnail: boolean;
  /** Whether some guide content already names it. */
  isInGuide: boolean;
}

/** What the rules need to know of the rest of the guide. The server and its stand-in supply it. */
export interface ContentContext {
  now: Date;
  serviceBox: Box;
  /** Undefined when there is no such species. */
  groupOf: (speciesId: string) => Group | undefined;
  mediaOf: (speciesId: string) => Pick<MediaAsset, 'kind' | 'form' | 'traits'>[];
  hasSightings: (speciesId: string) => boolean;
  hasArea: (areaId: string) => boolean;
  findFile: (url: string) => UploadedFile | undefined;
}

export interface ContentWrite<Kind extends ContentKind> {
  id: string;
  edits: string[];
  fields: ContentFields<Kind>;
  /** The reviewer who is writing, if one is. */
  authorId?: string;
}

type Rule<Kind extends ContentKind> = (
  write: ContentWrite<Kind>,
  stored: ContentOf<Kind> | undefined,
  context: ContentContext,
) => ContentFields<Kind>;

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

const invalid = (message: string) => new Refusal(400, 'invalid', message);

const withArticle = (subject: string) => `${/^[aeiou]/.test(subject) ? 'an' : 'a'} ${subject}`;

const unsuited = (kind: MediaKind, subject: Group | 'area') =>
  `${NAMES_OF_KINDS[kind]} does not suit ${withArticle(subject)}.`;

function requireSuited(traits: Trait[], questions: QuestionName[], subject: string, holder = '') {
  const misfits = unsuitedTraits(traits, questions);
  if (misfits.length === 0) return;
  throw invalid(`Remove the traits${holder} that do not suit ${subject}: ${misfits.join(', ')}.`);
}

function requireGroup(speciesId: string, context: ContentContext): Group {
  const group = context.groupOf(speciesId);
  if (!group) throw new Refusal(400, 'species_missing', 'That species is not in the guide.');
  return group;
}

function subjectOf(
  { speciesId, areaId }: ContentFields<'media-assets'>,
  context: ContentContext,
): Group | 'area' {
  if (speciesId && !areaId) return requireGroup(speciesId, context);
  if (speciesId || !areaId) throw invalid('A file belongs to one species or to one area.');
  if (!context.hasArea(areaId)) {
    throw new Refusal(400, 'area_missing', 'That area is not in the guide.');
  }
  return 'area';
}

/** A reviewer can read students' photos, and must not be able to publish one by its URL. */
function mayEnterGuide(file: UploadedFile, authorId: string | undefined): boolean {
  const isOpenToAuthor = file.ownerId === null || file.ownerId === authorId || file.isInGuide;
  return isOpenToAuthor && (file.durationSec !== null || file.hasThumbnail);
}

const speciesRule: Rule<'species'> = ({ id, fields }, stored, context) => {
  const suited = mediaKindsFor(fields.group);
  const media = context.mediaOf(id);
  const misfit = media.find(({ kind }) => !suited.includes(kind));
  if (misfit) {
    throw invalid(`${unsuited(misfit.kind, fields.group)} Remove it before changing the group.`);
  }
  const animal = withArticle(fields.group);
  requireSuited(fields.traits, questionsFor(fields.group), animal);
  for (const { kind, form, traits } of media.filter((each) => each.traits.length > 0)) {
    const holder = form ? ` of its photo "${form}"` : ' of its photo';
    requireSuited(traits, questionsForMedia(kind, fields.group), animal, holder);
  }
  return {
    ...fields,
    aliases: aliasesAfterSave(fields, stored),
    sensitiveLocation: isSensitiveAfterSave(fields, stored),
  };
};

const mediaRule: Rule<'media-assets'> = ({ fields, authorId }, stored, context) => {
  const subject = subjectOf(fields, context);
  if (!mediaKindsFor(subject).includes(fields.kind)) throw invalid(unsuited(fields.kind, subject));
  const shown = fields.kind === 'photo' ? withArticle(subject) : 'this kind of file';
  requireSuited(fields.traits, questionsForMedia(fields.kind, subject), shown);
  const file = context.findFile(fields.url);
  if (!file || !mayEnterGuide(file, authorId)) throw mediaMissing();
  if (isImageKind(fields.kind) !== (file.durationSec === null)) {
    const needed = isImageKind(fields.kind) ? 'an image' : 'a recording';
    throw invalid(`${NAMES_OF_KINDS[fields.kind]} needs ${needed}, and this file is not one.`);
  }
  const sharing = sharingAfterSave(fields, stored);
  if (isRestricted(sharing) && !isNameRecording(fields.kind)) {
    const name = NAMES_OF_KINDS[fields.kind];
    throw invalid(`${name} is for everyone, all year. Only a name has an audience or months.`);
  }
  const language = languageAfterSave(fields, stored);
  return { ...fields, ...sharing, durationSec: file.durationSec, language };
};

const areaRule: Rule<'areas'> = ({ fields }, _stored, { serviceBox }) => {
  const isInRegion = polygonsOf(fields.polygon).every((coordinates) =>
    boxesMeet(boundsOf({ type: 'Polygon', coordinates }), serviceBox),
  );
  if (fields.published && !isInRegion) {
    throw invalid(
      'This shape, or a part of it, lies outside the region that the guide covers, so the area ' +
        'cannot be published. Choose another shape, or save it unpublished.',
    );
  }
  return fields;
};

const rangeRule: Rule<'ranges'> = ({ fields }, _stored, context) => {
  requireGroup(fields.speciesId, context);
  const fault = faultOfRange(fields);
  if (fault) throw invalid(fault);
  return fields;
};

const RULES: { [Kind in ContentKind]?: Rule<Kind> } = {
  species: speciesRule,
  areas: areaRule,
  ranges: rangeRule,
  'media-assets': mediaRule,
  'cultural-notes': ({ fields }, stored, context) => {
    requireGroup(fields.speciesId, context);
    return { ...fields, ...sharingAfterSave(fields, stored) };
  },
};

/** The content that a save produces, checked against the rest of the guide. Throws a Refusal. */
export function contentAfterSave<Kind extends ContentKind>(
  kind: Kind,
  write: ContentWrite<Kind>,
  stored: ContentOf<Kind> | undefined,
  context: ContentContext,
): ContentOf<Kind> {
  const rule: Rule<Kind> | undefined = RULES[kind];
  const fields = rule ? rule(write, stored, context) : write.fields;
  const updatedAt = context.now.toISOString();
  const createdAt = stored?.createdAt ?? updatedAt;
  return { ...fields, id: write.id, edits: write.edits, createdAt, updatedAt } as ContentOf<Kind>;
}

/** Throws a Refusal when records depend on the content. */
export function requireDeletable(kind: ContentKind, id: string, context: ContentContext): void {
  if (kind === 'species' && context.hasSightings(id)) {
    const message = 'This species has sightings, so it cannot be deleted. Unpublish it instead.';
    throw new Refusal(409, 'species_in_use', message);
  }
}
