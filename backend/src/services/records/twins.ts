import { randomUUID } from 'node:crypto';

import { RECORDS, type AnyRecord, type RecordKind } from '@field-guide/core';
import { isMergeable, mergeTwin, twinKey, type Mergeable } from '@field-guide/core/rules/twins';
import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import { records } from '../../models/records';
import { indexRecord } from '../derived/follow';
import { invalid } from '../refusals';
import { deletionOf, storeDeletion } from '../sources/records';

/** Gives the record with the work of its author's other sheet or list, which it replaces. */
export function absorbTwins(context: Context, kind: RecordKind, record: AnyRecord): AnyRecord {
  if (!isMergeable(kind, record)) return record;
  const isAnother = and(
    eq(records.ownerId, record.userId),
    eq(records.kind, kind),
    eq(records.deleted, false),
    ne(records.id, record.id),
  );
  const others = context.db.select().from(records).where(isAnother).all();
  const twins = others.filter(({ body }) => twinKey(body as Mergeable) === twinKey(record));
  if (twins.length === 0) return record;

  // With an edit of the server's own, the sender's next change cannot overwrite the merge unseen.
  let merged = { ...record, edits: [...record.edits, randomUUID()] };
  for (const twin of twins) {
    merged = mergeTwin(merged, twin.body as Mergeable);
    indexRecord(context, storeDeletion(context.db, twin, deletionOf(twin.body)));
  }
  const problem = RECORDS[kind].record.safeParse(merged).error?.issues[0];
  if (problem) throw invalid(problem.message);
  return merged;
}
