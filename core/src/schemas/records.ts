import * as z from 'zod';

import { cluesOfQuestion } from '../key/questions';
import { TRAITS } from '../key/traits';
import { LIMITS } from '../limits';
import { EVIDENCE, GROUPS, QUIZ_KINDS, SIGHTING_STATES } from '../vocabulary';
import {
  calendarDate,
  choice,
  decimal,
  editsSchema,
  flag,
  id,
  instant,
  mediaUrl,
  optionalId,
  requiredText,
  storedFields,
  text,
  wholeNumber,
} from './fields';

// What students and teachers write, all through the device's queue.
// A `…Fields` schema is what a form holds; a PUT adds `edits`.

const stored = { ...storedFields, edits: editsSchema };
const owned = { ...stored, userId: id() };
/** Left out, it means the author's present class. */
const stampedClass = id('The class').nullable().optional();
/** When the device first saved it, which may be days before the server hears of it. */
const madeAt = instant('createdAt').optional();

/** What the student's preview showed besides the species, the count and the month. */
export const agreedLineSchema = z.object(
  {
    day: flag('agreedLine.day'),
    /** The rounded point, or else the area that was named, or neither. */
    point: flag('agreedLine.point'),
    areaId: id('agreedLine.areaId').nullable(),
    firstName: text('agreedLine.firstName', LIMITS.displayNameLength).nullable(),
    className: text('agreedLine.className', LIMITS.classNameLength).nullable(),
  },
  'agreedLine must be an object.',
);
export type AgreedLine = z.infer<typeof agreedLineSchema>;

const KEY_ANSWERS = [...TRAITS, ...cluesOfQuestion('trackLength')];

export const sightingFields = z.object({
  classId: stampedClass,
  createdAt: madeAt,
  speciesId: optionalId('The species'),
  /** With `keyAnswers`, what its author told the key about an animal that they could not name. */
  group: choice('The group', GROUPS).nullable().default(null),
  keyAnswers: z
    .array(
      z.enum(KEY_ANSWERS, 'Each of keyAnswers must be an answer of the key, such as colour:brown.'),
      'keyAnswers must be a list.',
    )
    .max(KEY_ANSWERS.length, 'That is more answers than the key has.')
    .default([]),
  /** Its author's own idea of what an Unknown was. */
  guess: text('The guess', LIMITS.guessLength).default(''),
  evidence: z
    .array(choice('Each of evidence', EVIDENCE), 'evidence must be a list.')
    .refine((kinds) => new Set(kinds).size === kinds.length, 'evidence must not repeat a value.')
    .default([]),
  waterTempC: decimal('The water temperature in °C', LIMITS.waterMinC, LIMITS.waterMaxC)
    .nullable()
    .default(null),
  soundUrl: mediaUrl('The sound').nullable().default(null),
  count: wholeNumber('Count', LIMITS.countMin, LIMITS.countMax),
  observedAt: instant('The time'),
  lat: decimal('Latitude', -90, 90).nullable().default(null),
  lng: decimal('Longitude', -180, 180).nullable().default(null),
  /** Null for a pin placed by hand. */
  accuracyM: decimal('Accuracy', 0, 40_000_000).nullable().default(null),
  /** For a pin, how far out it may be, given the map's zoom and base. Null for a GPS fix. */
  pinUncertaintyM: decimal("The pin's uncertainty", 0, 40_000_000).nullable().default(null),
  /** The place is a library photo's own, and `accuracyM` is null unless the photo gave one. */
  placeFromPhoto: flag('placeFromPhoto').default(false),
  note: text('The habitat note', LIMITS.noteLength).default(''),
  photoUrls: z
    .array(mediaUrl('Each photo'), 'photoUrls must be a list.')
    .max(
      LIMITS.photosPerSighting,
      `A sighting can have at most ${LIMITS.photosPerSighting} photos.`,
    )
    .default([]),
  publicConsent: flag('Show on student page').default(false),
  /** Left out, it is what the server would show when the sighting is submitted. */
  agreedLine: agreedLineSchema.nullable().default(null),
  state: choice('State', SIGHTING_STATES).default('submitted'),
  /** The `rejectReason` that its author had read, or null for none. Left out, it is not checked. */
  seenRejection: z.string('seenRejection must be text.').nullable().optional(),
});
export const sightingSchema = sightingFields.omit({ seenRejection: true }).extend({
  ...owned,
  classId: id().nullable(),
  areaId: id().nullable(),
  rejectReason: z.string().nullable(),
  reviewedBy: id().nullable(),
  /** Set when a reviewer has taken an approved sighting out of public view. */
  withdrawnAt: z.string().nullable(),
  /** Set by a reviewer: it counts for the department and the maps, but has no public line. */
  offPage: z.boolean().default(false),
  /** A reviewer's name for an animal that is not in the guide. `speciesId` is then null. */
  taxonName: z.string().nullable().default(null),
  /** From the reviewer to the author. */
  reviewNote: z.string().nullable().default(null),
  /** When a reviewer last decided it, renamed it or changed the note. */
  reviewedAt: z.string().nullable().default(null),
  /** Once `reviewedAt` is set, the species that its author gave, or null for Unknown. */
  reportedSpeciesId: id().nullable().default(null),
});

export const speciesCountFields = z.object({
  classId: stampedClass,
  createdAt: madeAt,
  areaId: optionalId('The area'),
  tripDate: calendarDate('The trip date'),
  tallies: z
    .record(id('Each tallied species'), wholeNumber('Each tally', 0, LIMITS.tallyMax), {
      error: 'tallies must give a number for each species id.',
    })
    .refine((tallies) => Object.keys(tallies).length <= 1000, 'Tally at most 1000 species.'),
});
export const speciesCountSchema = speciesCountFields.extend({
  ...owned,
  classId: id().nullable(),
  /** Set by the class's teacher: it is left out of the day's totals. */
  setAside: z.boolean().default(false),
});

export const journalEntryFields = z.object({
  title: requiredText('Title', LIMITS.journalTitleLength),
  body: text('The entry', LIMITS.journalBodyLength).default(''),
  photoUrl: mediaUrl('The photo').nullable().default(null),
  speciesIds: z
    .array(id('Each species'), 'speciesIds must be a list.')
    .max(50, 'An entry can link to at most 50 species.')
    .default([]),
  areaId: optionalId('The area'),
  createdAt: madeAt,
});
export const journalEntrySchema = journalEntryFields.extend(owned);

export const quizResultFields = z.object({
  kind: choice('Kind', QUIZ_KINDS),
  score: wholeNumber('Score', 0, 1000),
  total: wholeNumber('Total', 1, 1000),
  at: instant('The time'),
});
export const quizResultSchema = quizResultFields.extend(owned);

export const scavengerListFields = z.object({
  activityId: id('The activity'),
  found: z
    .array(requiredText('Each thing found', LIMITS.nameLength), 'found must be a list.')
    .max(100, 'A scavenger list can have at most 100 things.'),
});
export const scavengerListSchema = scavengerListFields.extend(owned);

export const classFields = z.object({
  name: requiredText('Class name', LIMITS.classNameLength),
  adoptedAreaId: optionalId('The adopted area'),
  /** Null turns every activity on. */
  activityIds: z
    .array(id('Each activity'), 'activityIds must be a list.')
    .max(100, 'A class can have at most 100 activities.')
    .nullable()
    .default(null),
});
export const classSchema = classFields.extend({
  ...stored,
  teacherId: id(),
  /** Null for all but the class's teacher. */
  joinCode: z.string().nullable(),
});

export const tripFields = z.object({
  classId: id('The class'),
  areaId: optionalId('The area'),
  date: calendarDate('The trip date'),
  endedAt: instant('The end').nullable().default(null),
});
export const tripSchema = tripFields.extend(owned);

export type Sighting = z.infer<typeof sightingSchema>;
export type SpeciesCount = z.infer<typeof speciesCountSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type QuizResult = z.infer<typeof quizResultSchema>;
export type ScavengerList = z.infer<typeof scavengerListSchema>;
export type SchoolClass = z.infer<typeof classSchema>;
export type Trip = z.infer<typeof tripSchema>;

/** Each kind of record, by the path of its REST resource. A kind follows those that it names. */
export const RECORDS = {
  classes: { fields: classFields, record: classSchema },
  trips: { fields: tripFields, record: tripSchema },
  sightings: { fields: sightingFields, record: sightingSchema },
  counts: { fields: speciesCountFields, record: speciesCountSchema },
  'journal-entries': { fields: journalEntryFields, record: journalEntrySchema },
  'quiz-results': { fields: quizResultFields, record: quizResultSchema },
  'scavenger-lists': { fields: scavengerListFields, record: scavengerListSchema },
} as const;

export type RecordKind = keyof typeof RECORDS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORDS)[Kind]['record']>;
export type RecordInput<Kind extends RecordKind> = z.input<(typeof RECORDS)[Kind]['fields']>;
export type RecordFields<Kind extends RecordKind> = z.infer<(typeof RECORDS)[Kind]['fields']>;
export type AnyRecord = RecordOf<RecordKind>;
export const RECORD_KINDS = Object.keys(RECORDS) as RecordKind[];
