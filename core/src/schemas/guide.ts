import * as z from 'zod';

import {
  activitySchema,
  areaSchema,
  culturalNoteSchema,
  mapLayerSchema,
  mediaAssetSchema,
  speciesSchema,
  type ContentKind,
} from './content';
import { fileRefSchema, id } from './fields';
import { rangeSchema } from './ranges';

// The guide as a device holds it. Large shapes are files, read only when a map is drawn.

const bookkeeping = { edits: true, createdAt: true, updatedAt: true } as const;

export const guideSpeciesSchema = speciesSchema
  .omit({ ...bookkeeping, rangePolygon: true })
  .extend({
    /** JSON of a `Polygonal`. */
    rangeFile: fileRefSchema.nullable(),
    /** JSON of a `DensityGrid`; null when there are no records. */
    densityFile: fileRefSchema.nullable(),
    /** How many records that grid counts. */
    densityCount: z.number().nullable().default(null),
  });

export const guideMediaSchema = mediaAssetSchema
  .omit({ ...bookkeeping, url: true, consent: true })
  .extend({
    file: fileRefSchema,
    /** Null for audio. */
    thumbnail: fileRefSchema.nullable(),
  });

export const guideAreaSchema = areaSchema.omit(bookkeeping).extend({ speciesSeen: z.array(id()) });

export const guideLayerSchema = mapLayerSchema
  .omit({ ...bookkeeping, geometry: true, labels: true })
  .extend({
    /** JSON of `{geometry, labels}`. */
    shapeFile: fileRefSchema,
  });

export const guideRangeSchema = rangeSchema.omit({ ...bookkeeping, geometry: true }).extend({
  /** JSON of `{geometry}`. */
  shapeFile: fileRefSchema,
});

export const guideNoteSchema = culturalNoteSchema.omit(bookkeeping);
export const guideActivitySchema = activitySchema.omit(bookkeeping);

const guideContentSchema = z.object({
  species: z.array(guideSpeciesSchema),
  areas: z.array(guideAreaSchema),
  'media-assets': z.array(guideMediaSchema),
  'cultural-notes': z.array(guideNoteSchema),
  activities: z.array(guideActivitySchema),
  'map-layers': z.array(guideLayerSchema),
  ranges: z.array(guideRangeSchema),
} satisfies Record<ContentKind, z.ZodType>);

export const serviceSettingsSchema = z.object({
  serviceBox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  timeZone: z.string(),
  /** A pretend position, offered by the demo alone. */
  demoPosition: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

/**
 * `GET /guide?after=VERSION`: what is for everyone all year, whoever asks; 304 when nothing changed.
 * `GET /guide?restricted=true` gives the other name recordings and notes that the asker may have now.
 * `GET /guide?drafts=true` gives a reviewer all of it, for the editors.
 */
export const guideUpdateSchema = z.object({
  version: z.string(),
  /** True when `changed` is the whole guide and replaces the device's copy. */
  full: z.boolean(),
  settings: serviceSettingsSchema,
  changed: guideContentSchema,
  /** Ids, of any kind, that were deleted or unpublished. */
  removed: z.array(id()),
});

export type GuideSpecies = z.infer<typeof guideSpeciesSchema>;
export type GuideMedia = z.infer<typeof guideMediaSchema>;
export type GuideArea = z.infer<typeof guideAreaSchema>;
export type GuideLayer = z.infer<typeof guideLayerSchema>;
export type GuideRange = z.infer<typeof guideRangeSchema>;
export type GuideNote = z.infer<typeof guideNoteSchema>;
export type GuideActivity = z.infer<typeof guideActivitySchema>;
export type GuideContent = z.infer<typeof guideContentSchema>;
export type GuideUpdate = z.infer<typeof guideUpdateSchema>;
export type ServiceSettings = z.infer<typeof serviceSettingsSchema>;

export const DEFAULT_SETTINGS: ServiceSettings = {
  serviceBox: [-115.0, 46.9, -113.5, 48.1],
  timeZone: 'America/Denver',
  demoPosition: null,
};
