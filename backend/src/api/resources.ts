import {
  CONTENT,
  CONTENT_KINDS,
  deletionSchema,
  editsSchema,
  pageOf,
  RECORD_KINDS,
  RECORDS,
  type ContentFields,
  type ContentKind,
  type RecordFields,
  type RecordKind,
  type User,
} from '@field-guide/core';
import { calendarDate, id } from '@field-guide/core/schemas/fields';
import type { RouteShorthandOptions } from 'fastify';
import * as z from 'zod';

import { requireUser } from '../services/accounts/users';
import { findContentRow, isReadableBy, listContent, readContent } from '../services/content/read';
import { deleteContent, saveContent } from '../services/content/write';
import { listRecords, readRecord } from '../services/records/read';
import { deleteRecord, saveRecord } from '../services/records/write';
import { notFound } from '../services/refusals';
import { transactWithOthers } from '../services/transaction';
import {
  answers,
  deleteQuery,
  idParams,
  pageQuery,
  reviewersOnly,
  type App,
  type Routes,
} from './routing';

/** Room for a layer with the most points allowed, each written to full precision. */
const CONTENT_BODY_BYTES = 8_000_000;

const countQuery = pageQuery.extend({
  classId: id('The class').optional(),
  tripDate: calendarDate('The trip date').optional(),
});

interface Write {
  id: string;
  edits: string[];
}

interface Resource {
  kind: RecordKind | ContentKind;
  schemas: { fields: z.ZodObject; record: z.ZodType };
  writeOptions?: Pick<RouteShorthandOptions, 'onRequest' | 'bodyLimit'>;
  /** Left out where the kind has a list of its own. */
  list?: (
    user: User,
    query: z.infer<typeof countQuery>,
  ) => { items: unknown[]; next: string | null };
  read: (user: User, id: string) => unknown;
  save: (user: User, write: Write, fields: object) => unknown;
  remove: (user: User, write: Write) => unknown;
}

function addResource(app: App, { kind, schemas, writeOptions, list, ...resource }: Resource): void {
  const tags = [kind];
  const one = { tags, params: idParams, response: answers(schemas.record) };
  const url = `/${kind}/:id`;

  if (list) {
    const querystring = kind === 'counts' ? countQuery : pageQuery;
    const response = answers(pageOf(schemas.record));
    app.get(
      `/${kind}`,
      { schema: { tags, summary: 'List those that you may read', querystring, response } },
      ({ user, query }) => list(user, query),
    );
  }

  app.get(url, { schema: { ...one, summary: 'Read one' } }, ({ user, params }) =>
    resource.read(user, params.id),
  );

  const body = schemas.fields.extend({ edits: editsSchema });
  app.route({
    ...(writeOptions as object),
    method: 'PUT',
    url,
    schema: { ...one, summary: 'Create or replace one', body },
    handler: ({ user, params, body: { edits, ...fields } }) =>
      resource.save(user, { id: params.id, edits: edits as string[] }, fields),
  });

  const response = answers(z.union([deletionSchema, schemas.record]));
  app.route({
    ...(writeOptions as object),
    method: 'DELETE',
    url,
    schema: { ...one, summary: 'Delete one', querystring: deleteQuery, response },
    handler: ({ user, params, query }) => resource.remove(user, { ...params, ...query }),
  });
}

export const recordRoutes: Routes = (app, context) => {
  const { db } = context;
  for (const kind of RECORD_KINDS) {
    addResource(app, {
      kind,
      schemas: RECORDS[kind],
      list: kind === 'sightings' ? undefined : (user, query) => listRecords(db, kind, user, query),
      read: (user, id) => readRecord(db, kind, id, user),
      save: (user, write, fields) =>
        transactWithOthers(context, () =>
          saveRecord(context, kind, requireUser(db, user.id), {
            ...write,
            fields: fields as RecordFields<typeof kind>,
          }),
        ),
      remove: (user, write) => deleteRecord(context, kind, user, write),
    });
  }
};

export const contentRoutes: Routes = (app, context) => {
  const { db } = context;
  for (const kind of CONTENT_KINDS) {
    addResource(app, {
      kind,
      schemas: CONTENT[kind],
      writeOptions: { onRequest: reviewersOnly, bodyLimit: CONTENT_BODY_BYTES },
      list: (user, { after }) => listContent(db, kind, user, after),
      read: (user, id) => {
        const row = findContentRow(db, id);
        if (row?.kind !== kind || !isReadableBy(row, user))
          throw notFound('That part of the guide');
        return readContent(db, kind, id);
      },
      save: (user, write, fields) =>
        saveContent(context, kind, {
          ...write,
          fields: fields as ContentFields<typeof kind>,
          authorId: user.id,
        }),
      remove: (_user, { id, edits }) => deleteContent(context, kind, id, edits),
    });
  }
};
