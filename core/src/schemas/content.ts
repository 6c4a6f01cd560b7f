import * as z from 'zod';

import { LIMITS } from '../limits';
import { CLIMATE_CAUSES, CLIMATE_OUTLOOKS, WATER_LIMIT_MEASURES } from '../rules/climate';
import {
  ABUNDANCES,
  ACTIVITY_KINDS,
  CLIMATE_LEVELS,
  CONSERVATION_STATUSES,
  GROUPS,
  LAYER_KINDS,
  LOCAL_STATUSES,
  MEDIA_KINDS,
  NATIONS,
  ORIGINS,
  PLACE_NAME_LANGUAGES,
  TRACK_PARTS,
} from '../vocabulary';
import { sharingFields, storedSharing } from './audience';
import {
  choice,
  decimal,
  editsSchema,
  flag,
  id,
  mediaUrl,
  optionalId,
  optionalText,
  requiredText,
  storedFields,
  text,
  wholeNumber,
} from './fields';
import { geometrySchema, polygonalSchema } from './geometry';
import { lookAlikesSchema, marksSchema, monthsSchema, traitsSchema } from './identification';
import { rangeFields, rangeSchema } from './ranges';

// What reviewers write. A `…Fields` schema is what a form or a sheet holds; a PUT adds `edits`.

const { nameLength, shortTextLength, longTextLength } = LIMITS;
const stored = { ...storedFields, edits: editsSchema };

const GBIF_KEY_RULE = 'The GBIF key must be digits or letters, with no spaces.';

export const speciesFields = z.object({
  group: choice('Group', GROUPS),
  commonName: requiredText('Common name', nameLength),
  scientificName: requiredText('Scientific name', nameLength),
  nameSalish: optionalText('Salish name', nameLength),
  nameKootenai: optionalText('Kootenai name', nameLength),
  aliases: z
    .array(requiredText('Each other name', nameLength), 'Other names must be a list.')
    .max(LIMITS.aliases, `A species can have at most ${LIMITS.aliases} other names.`)
    .default([]),
  description: optionalText('Description', longTextLength),
  /** What to do on meeting it. Empty for an animal that is no danger. */
  danger: optionalText('Danger', shortTextLength),
  /** Of a usual adult, nose to tail. */
  lengthCm: decimal('Length in cm', 0.1, 1000).nullable().default(null),
  /** Its song or call, in words. */
  voice: optionalText('Voice', shortTextLength),
  /** Of the form in its first picture. */
  traits: traitsSchema,
  /** When it can be met here. Empty while nobody has said. */
  months: monthsSchema,
  abundance: choice('How common', ABUNDANCES).nullable().default(null),
  origin: choice('Origin', ORIGINS).nullable().default(null),
  lookAlikes: lookAlikesSchema,
  conservationStatus: choice('Conservation status', CONSERVATION_STATUSES),
  localStatus: choice('Status here', LOCAL_STATUSES).nullable().default(null),
  localStatusNote: text('Local status', shortTextLength).trim().nullable().default(null),
  climateSensitivity: choice('Climate sensitivity', CLIMATE_LEVELS),
  climateNote: optionalText('Climate reason', shortTextLength),
  climateSource: optionalText('Climate source', shortTextLength),
  climateCauses: z
    .array(choice('Each climate cause', CLIMATE_CAUSES), 'Climate causes must be a list.')
    .refine((causes) => new Set(causes).size === causes.length, 'Give each climate cause once.')
    .default([]),
  climateOutlook: choice('Climate outlook', CLIMATE_OUTLOOKS).nullable().default(null),
  /** What people here can do. */
  climateHelp: optionalText('What helps', shortTextLength),
  /** Shown only with its measure and its source: see `waterLimitOf`. */
  waterLimitC: decimal('Water limit in °C', 0, 45).nullable().default(null),
  waterLimitMeasure: choice('What the water limit measures', WATER_LIMIT_MEASURES)
    .nullable()
    .default(null),
  waterLimitSource: optionalText('Source of the water limit', shortTextLength),
  rangePolygon: polygonalSchema('The range', LIMITS.rangeVertices).nullable().default(null),
  rangeNote: optionalText('Range source', shortTextLength),
  gbifTaxonKey: z
    .union([z.int().min(0), z.string().regex(/^[A-Za-z0-9]{1,40}$/, GBIF_KEY_RULE)], {
      error: GBIF_KEY_RULE,
    })
    .nullable()
    .default(null),
  /** When left out, it stays on if it was on, and otherwise follows the conservation status. */
  sensitiveLocation: flag('Sensitive location').optional(),
  /** Staff want to hear at once when it is reported. */
  alert: flag('Alert').default(false),
  unchecked: flag('Unchecked').default(false),
  published: flag('Published').default(false),
});
export const speciesSchema = speciesFields.extend({ ...stored, sensitiveLocation: z.boolean() });

export const mediaAssetFields = z.object({
  speciesId: optionalId('The species'),
  areaId: optionalId('The area'),
  kind: choice('Kind', MEDIA_KINDS),
  url: mediaUrl('The file'),
  caption: optionalText('Caption', shortTextLength),
  credit: optionalText('Credit', shortTextLength),
  position: wholeNumber('Position', 0, 9999).default(0),
  /** Of a place name. While it is null, the clip's position tells: see `placeNameClips`. */
  language: choice('Language', PLACE_NAME_LANGUAGES).nullable().default(null),
  durationSec: decimal('Duration', 0, 86_400).nullable().default(null),
  trackSizeMm: decimal('Track size in mm', 1, 1000).nullable().default(null),
  gaitNote: optionalText('Gait', shortTextLength),
  trackPart: choice('Part of the track', TRACK_PARTS).nullable().default(null),
  /** What the picture shows, such as "Hen" or "Tadpole". */
  form: optionalText('Form', 40),
  /** Of a print, or of a form that differs from its species: see `traitsOfForm`. */
  traits: traitsSchema,
  marks: marksSchema,
  /** What the speaker agreed to, and when. Only reviewers can read it. */
  consent: optionalText('Consent', shortTextLength),
  /** Of a name recording. */
  ...sharingFields,
});
export const mediaAssetSchema = mediaAssetFields.extend({ ...stored, ...storedSharing });

export const culturalNoteFields = z.object({
  speciesId: id('The species'),
  nation: choice('Nation', NATIONS),
  body: requiredText('The note', longTextLength),
  approvedBy: requiredText('Who approved the note', nameLength),
  ...sharingFields,
});
export const culturalNoteSchema = culturalNoteFields.extend({ ...stored, ...storedSharing });

export const areaFields = z.object({
  name: requiredText('Name', nameLength),
  nameSalish: optionalText('Salish place name', nameLength),
  translation: optionalText('Translation', shortTextLength),
  acres: decimal('Acres', 0, 10_000_000),
  polygon: polygonalSchema("The area's shape", LIMITS.areaVertices),
  description: optionalText('Description', longTextLength),
  published: flag('Published').default(false),
});
export const areaSchema = areaFields.extend(stored);

export const activityFields = z.object({
  kind: choice('Kind', ACTIVITY_KINDS),
  title: requiredText('Title', nameLength),
  instructions: optionalText('Instructions', longTextLength),
  gradeBand: optionalText('Grade band', 40),
  /** The things to find, for the scavenger list. */
  items: z
    .array(requiredText('Each thing to find', nameLength), 'Things to find must be a list.')
    .max(100, 'A scavenger list can have at most 100 things.')
    .default([]),
});
export const activitySchema = activityFields.extend(stored);

/** A line takes at least two of a layer's points. */
const MOST_LABELS = LIMITS.layerVertices / 2;

export const mapLayerFields = z.object({
  name: requiredText('Name', nameLength),
  kind: choice('Kind', LAYER_KINDS),
  geometry: geometrySchema("The layer's shape", LIMITS.layerVertices),
  /** The name of each point, line or polygon, in their order. An empty one has no name. */
  labels: z
    .array(text('Each label', nameLength), 'Labels must be a list.')
    .max(MOST_LABELS, `A layer can have at most ${MOST_LABELS} labels.`)
    .default([]),
  credit: optionalText('Credit', shortTextLength),
});
export const mapLayerSchema = mapLayerFields.extend(stored);

export type Species = z.infer<typeof speciesSchema>;
export type SpeciesField = keyof typeof speciesFields.shape;
export type MediaAsset = z.infer<typeof mediaAssetSchema>;
export type CulturalNote = z.infer<typeof culturalNoteSchema>;
export type Area = z.infer<typeof areaSchema>;
export type Activity = z.infer<typeof activitySchema>;
export type MapLayer = z.infer<typeof mapLayerSchema>;

/** Each kind of guide content, by the path of its REST resource. */
export const CONTENT = {
  species: { fields: speciesFields, record: speciesSchema },
  areas: { fields: areaFields, record: areaSchema },
  'media-assets': { fields: mediaAssetFields, record: mediaAssetSchema },
  'cultural-notes': { fields: culturalNoteFields, record: culturalNoteSchema },
  activities: { fields: activityFields, record: activitySchema },
  'map-layers': { fields: mapLayerFields, record: mapLayerSchema },
  ranges: { fields: rangeFields, record: rangeSchema },
} as const;

export type ContentKind = keyof typeof CONTENT;
export type ContentOf<Kind extends ContentKind> = z.infer<(typeof CONTENT)[Kind]['record']>;
export type ContentInput<Kind extends ContentKind> = z.input<(typeof CONTENT)[Kind]['fields']>;
export type ContentFields<Kind extends ContentKind> = z.infer<(typeof CONTENT)[Kind]['fields']>;
export const CONTENT_KINDS = Object.keys(CONTENT) as ContentKind[];
