import { randomUUID } from 'node:crypto';

import type { ContentKind, ContentOf, Deletion, MediaAsset } from '@field-guide/core';

import { content } from '../../models/content';
import type { Db } from '../../models/database';
import { rowWriter } from '../../models/statements';
import type { ContentRow } from './content';
import { writeState } from './serverState';
import { shapes, splitShape } from './shapes';

// The only code that writes `content`. It checks nothing, and runs inside a transaction. Each write
// gives the row, for `indexContent`.

const writeContentRow = rowWriter(content, [content.id]);

function write(db: Db, row: ContentRow, shape: object | null): ContentRow {
  writeContentRow(db, row);
  shapes.write(db, row.id, shape);
  if (row.kind === 'species') writeState(db, 'speciesStamp', randomUUID());
  if (row.kind === 'areas') writeState(db, 'areasStamp', randomUUID());
  return row;
}

export function storeContent(db: Db, kind: ContentKind, record: ContentOf<ContentKind>) {
  const { speciesId, areaId } = record as Partial<MediaAsset>;
  const parentId = speciesId ?? areaId ?? null;
  const { body, shape } = splitShape(kind, record);
  return write(db, { id: record.id, kind, parentId, deleted: false, body }, shape);
}

export function storeContentDeletion(db: Db, kind: ContentKind, body: Deletion) {
  return write(db, { id: body.id, kind, parentId: null, deleted: true, body }, null);
}
