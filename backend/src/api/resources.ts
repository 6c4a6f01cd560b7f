import { CONTENT_KINDS, RECORD_KINDS } from '@field-guide/core';
import { contentApi, recordApi } from '@field-guide/core/api/resources';

import { listContent, showContent } from '../services/content/read';
import { deleteContent, saveContent } from '../services/content/write';
import { listRecords, readRecord } from '../services/records/read';
import { deleteRecord, saveRecord } from '../services/records/write';
import { requireUser } from '../services/sources/people';
import { transactWithOthers } from '../services/sources/transaction';
import type { Routes } from './serve';

/** Room for a layer with the most points allowed, each written to full precision. */
const CONTENT_BODY_BYTES = 8_000_000;

export const recordRoutes: Routes = ({ serve }, context) => {
  const { db } = context;
  for (const kind of RECORD_KINDS) {
    const api = recordApi(kind);
    if (kind !== 'sightings')
      serve(api.list, ({ user, query }) => listRecords(db, kind, user, query));
    serve(api.read, ({ user, params }) => readRecord(db, kind, params.id, user));
    serve(api.save, ({ user, params, body: { edits, ...fields } }) =>
      transactWithOthers(context, () =>
        saveRecord(context, kind, requireUser(db, user.id), { id: params.id, edits, fields }),
      ),
    );
    serve(api.remove, ({ user, params, query }) =>
      deleteRecord(context, kind, user, { ...params, ...query }),
    );
  }
};

export const contentRoutes: Routes = ({ serve }, context) => {
  for (const kind of CONTENT_KINDS) {
    const api = contentApi(kind);
    serve(api.list, ({ user, query }) => listContent(context, kind, user, query.after));
    serve(api.read, ({ user, params }) => showContent(context, kind, params.id, user));
    serve(
      api.save,
      ({ user, params, body: { edits, ...fields } }) =>
        saveContent(context, kind, { id: params.id, edits, fields, authorId: user.id }),
      { bodyLimit: CONTENT_BODY_BYTES },
    );
    serve(api.remove, ({ params, query }) => deleteContent(context, kind, params.id, query.edits));
  }
};
