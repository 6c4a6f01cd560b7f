import * as z from 'zod';

import {
  CONTENT,
  type ContentFields,
  type ContentInput,
  type ContentKind,
  type ContentOf,
} from '../schemas/content';
import { deletionSchema, pageOf, type Deletion } from '../schemas/envelopes';
import { calendarDate, deletionEditsSchema, editsSchema, id } from '../schemas/fields';
import {
  RECORDS,
  type RecordFields,
  type RecordInput,
  type RecordKind,
  type RecordOf,
} from '../schemas/records';
import { declareRoutes, idParams, pageQuery, type Route } from './route';

const countQuery = pageQuery.extend({
  classId: id('The class').optional(),
  tripDate: calendarDate('The trip date').optional(),
});

const deleteQuery = z.object({
  edits: z
    .string('edits is needed once, as UUIDs with commas between them.')
    .transform((list) => list.split(','))
    .pipe(deletionEditsSchema),
});

type WithEdits<Fields> = Fields & { edits: string[] };

/** The compiler cannot follow a kind to its schemas, so the caller names the three shapes. */
function declareResource<Input, Fields, Stored>(
  kind: RecordKind | ContentKind,
  schemas: { fields: z.ZodObject; record: z.ZodType },
  writers: Route['access'],
) {
  const record = schemas.record as z.ZodType<Stored>;
  const body: z.ZodType = schemas.fields.extend({ edits: editsSchema });
  const recordOrDeletion: z.ZodType<Stored | Deletion> = z.union([deletionSchema, record]);
  const listQuery: z.ZodType<z.output<typeof countQuery>, z.input<typeof countQuery>> = kind ===
  'counts'
    ? countQuery
    : pageQuery;
  const one = { path: `/${kind}/:id`, params: idParams } as const;

  return declareRoutes(kind, {
    list: {
      method: 'GET',
      path: `/${kind}`,
      summary: 'List those that you may read',
      access: 'signedIn',
      query: listQuery,
      answer: pageOf(record),
    },
    read: { ...one, method: 'GET', summary: 'Read one', access: 'signedIn', answer: record },
    save: {
      ...one,
      method: 'PUT',
      summary: 'Create or replace one',
      access: writers,
      body: body as z.ZodType<WithEdits<Fields>, WithEdits<Input>>,
      answer: record,
      conflict: record,
    },
    remove: {
      ...one,
      method: 'DELETE',
      summary: 'Delete one',
      access: writers,
      query: deleteQuery,
      answer: recordOrDeletion,
      conflict: record,
    },
  });
}

const resources = new Map<RecordKind | ContentKind, unknown>();

/** Schemas are slow to build, and a device asks for a kind's routes with every record it sends. */
function declareOnce<Declared>(kind: RecordKind | ContentKind, declare: () => Declared) {
  if (!resources.has(kind)) resources.set(kind, declare());
  return resources.get(kind) as Declared;
}

/** The routes of one kind of record. Sightings are listed by `sightingsApi.list` instead. */
export const recordApi = <Kind extends RecordKind>(kind: Kind) =>
  declareOnce(kind, () =>
    declareResource<RecordInput<Kind>, RecordFields<Kind>, RecordOf<Kind>>(
      kind,
      RECORDS[kind],
      'signedIn',
    ),
  );

/** The routes of one kind of guide content. */
export const contentApi = <Kind extends ContentKind>(kind: Kind) =>
  declareOnce(kind, () =>
    declareResource<ContentInput<Kind>, ContentFields<Kind>, ContentOf<Kind>>(
      kind,
      CONTENT[kind],
      'reviewer',
    ),
  );
