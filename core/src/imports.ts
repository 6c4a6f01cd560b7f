import * as z from 'zod';

import { LIMITS } from './limits';
import { WITHDRAWABLE_FIELDS } from './rules/content';
import { storedSharing } from './schemas/audience';
import { CONTENT_KINDS } from './schemas/content';
import { id } from './schemas/fields';
import { geometrySchema } from './schemas/geometry';
import { SEASON_KINDS } from './schemas/ranges';
import { MEDIA_KINDS } from './vocabulary';

const MEGABYTE = 1_000_000;

/** Each size holds both for a file as sent and for what a zip unpacks to. */
export const IMPORT_LIMITS = {
  shapeBytes: 50 * MEGABYTE,
  sheetBytes: 20 * MEGABYTE,
  sheetRows: 20_000,
  guideBytes: 2000 * MEGABYTE,
  guideFiles: 20_000,
  occurrenceBytes: 4000 * MEGABYTE,
  /** One table's records in an exported guide. */
  recordsBytes: 500 * MEGABYTE,
  /** How many faults or unknown names a report spells out. */
  listed: 100,
} as const;

/** `range` is a species' overall range, and `rangePart` one of its `ranges`, which may be lines. */
export const SHAPE_PURPOSES = ['range', 'rangePart', 'area', 'layer'] as const;
export type ShapePurpose = (typeof SHAPE_PURPOSES)[number];

/** `POST /imports/uploads/{id}` adds a file to an upload, whose id the sender makes. */
export const importUploadSchema = z.object({ files: z.number(), bytes: z.number() });

export const LEFT_OUT_REASONS = ['extinct', 'vagrant', 'uncertain'] as const;
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** How many features of a range file are not read, because of what its codes say of them. */
const leftOutSchema = z.array(z.object({ reason: z.enum(LEFT_OUT_REASONS), count: z.number() }));
export type LeftOut = z.infer<typeof leftOutSchema>;

/** `GET /imports/uploads/{id}/layers?purpose=`: what a shape file holds that suits the purpose. */
export const shapeFileSchema = z.object({
  layers: z.array(
    z.object({
      name: z.string(),
      form: z.enum(['polygons', 'lines', 'points']),
      /** Each feature's name, or '' where it has none. */
      features: z.array(z.string()),
      /** For a `rangePart`, each season that a file has codes for is a layer. */
      season: z.enum(SEASON_KINDS).optional(),
      leftOut: leftOutSchema.optional(),
    }),
  ),
});
export type ShapeFile = z.infer<typeof shapeFileSchema>;

/** `POST /imports/uploads/{id}/shape?purpose=`: a layer and its features, by their places. */
export const shapeChoiceSchema = z.object({
  layer: z.int().min(0).default(0),
  /** Left out, it means all of them. */
  features: z.array(z.int().min(0)).min(1, 'Choose at least one feature.').optional(),
});
export type ShapeChoice = z.input<typeof shapeChoiceSchema>;

export const importedShapeSchema = z.object({
  geometry: geometrySchema('The shape', LIMITS.layerVertices),
  labels: z.array(z.string()),
  /** How many points the shape had before it was simplified. */
  sourceVertices: z.number(),
});
export type ImportedShape = z.infer<typeof importedShapeSchema>;

export const faultSchema = z.object({
  file: z.string(),
  /** As a spreadsheet numbers it. Null when the fault is the whole file's. */
  row: z.number().nullable(),
  column: z.string().nullable(),
  message: z.string(),
});
export type Fault = z.infer<typeof faultSchema>;

export function placeOfFault({ file, row, column }: Fault): string {
  return [file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ');
}

/** What a row can undo: a deletion or replacement, a protection, or a withdrawn field. */
export const UNDOABLE = [
  'removal',
  'sensitiveLocation',
  'audience',
  'months',
  ...WITHDRAWABLE_FIELDS,
] as const;
export type Undoable = (typeof UNDOABLE)[number];

/** A field before and after, as text: a shape's number of points, or a flag's `true`. '' is none. */
const changedValueSchema = z.object({
  field: z.string(),
  form: z.enum(['text', 'flag', 'shape', 'file']),
  before: z.string(),
  after: z.string(),
});
export type ChangedValue = z.infer<typeof changedValueSchema>;

export const UNUSED_REASONS = [
  'notNamed',
  'noSpecies',
  'severalSpecies',
  'unclearLanguage',
  'unclearRecording',
  'unsuitedKind',
  'repeat',
] as const;
export type UnusedReason = (typeof UNUSED_REASONS)[number];

/** What importing guide files would do, or did. With any fault, nothing is applied. */
export const guidePlanSchema = z.object({
  changes: z.array(
    z.object({
      kind: z.enum(CONTENT_KINDS),
      action: z.enum(['add', 'change']),
      name: z.string(),
      /** The fields that a change touches. */
      fields: z.array(z.string()),
      values: z.array(changedValueSchema).default([]),
      /** Whose photo or recording it is, and of what kind. */
      media: z
        .object({ owner: z.string(), kind: z.enum(MEDIA_KINDS) })
        .nullable()
        .default(null),
      /** Who gets a new name recording or note. `isAssumed` if the files name no audience. */
      sharing: z.object({ ...storedSharing, isAssumed: z.boolean() }).optional(),
    }),
  ),
  /** Rows that would undo a protection or a withdrawal. They do so only when allowed. */
  undoings: z
    .array(
      z.object({
        /** `species.csv:4`, for the request's `allow`. */
        row: z.string(),
        name: z.string(),
        undoes: z.array(z.enum(UNDOABLE)),
        allowed: z.boolean(),
      }),
    )
    .default([]),
  unchanged: z.number(),
  faults: z.array(faultSchema),
  faultCount: z.number(),
  /** Columns and sheets that were not read. */
  ignored: z.array(z.string()),
  unused: z.array(z.object({ file: z.string(), reason: z.enum(UNUSED_REASONS) })).default([]),
  /** How many files of an export did not come with its sheet. They change nothing. */
  absentFiles: z.number().default(0),
  /** The imported tables that an exported guide brings with it. */
  occurrences: z.array(z.object({ name: z.string(), records: z.number() })).default([]),
  /** The plan that was asked for has been carried out before, so nothing was left to do. */
  alreadyImported: z.boolean().default(false),
  /** Differs whenever the changes do. */
  fingerprint: z.string(),
});
export type GuidePlan = z.infer<typeof guidePlanSchema>;

/** How many new name recordings and notes go to everyone for want of an audience. */
export const countAssumedAudiences = ({ changes }: GuidePlan) =>
  changes.filter(({ sharing }) => sharing?.isAssumed).length;

export const hasWork = (plan: GuidePlan) => plan.changes.length + plan.occurrences.length > 0;

/** `POST /imports/uploads/{id}/apply`. With a plan's fingerprint, only that plan is applied. */
export const applyGuideSchema = z.object({
  publish: z.boolean().default(false),
  /** The rows of the plan's `undoings` that the reviewer allows. */
  allow: z.array(z.string()).default([]),
  fingerprint: z.string().optional(),
});

export const SKIP_REASONS = [
  'unknownSpecies',
  'absent',
  'fossil',
  'captive',
  'unconfirmed',
  'noCoordinates',
  'badCoordinates',
  'noMinus',
  'badUncertainty',
  'tooVague',
  'ownSighting',
  'alreadyImported',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** `used` and the skips add up to `rows`. */
export const occurrenceReportSchema = z.object({
  rows: z.number(),
  withCoordinates: z.number(),
  inServiceBox: z.number(),
  used: z.number(),
  /** Of those used, how many do not plainly say their month. */
  withoutMonth: z.number().default(0),
  /** Repeats that gave a month to a stored record. */
  monthsFilled: z.number().default(0),
  skipped: z.array(
    z.object({
      reason: z.enum(SKIP_REASONS),
      count: z.number(),
      /** Where to see an example. Null for repeats, which are found after reading. */
      firstRow: z.number().nullable(),
    }),
  ),
  species: z.array(z.object({ id: id(), name: z.string(), count: z.number() })),
  unknownNames: z.array(z.object({ name: z.string(), count: z.number() })),
});
export type OccurrenceReport = z.infer<typeof occurrenceReportSchema>;

/** `POST /imports/occurrences`. The id is null when nothing was new, so nothing was kept. */
export const occurrenceImportSchema = z.object({
  id: id().nullable(),
  fileName: z.string(),
  importedAt: z.string(),
  report: occurrenceReportSchema,
});
export type OccurrenceImport = z.infer<typeof occurrenceImportSchema>;
