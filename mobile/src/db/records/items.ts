import {
  deletionSchema,
  isDeletion,
  readKnown,
  RECORD_KINDS,
  RECORDS,
  withDefaults,
  type AnyRecord,
  type RecordKind,
  type SyncItem,
} from '@field-guide/core';
import * as z from 'zod';

/** What every release sends alike, of a record or a deletion of any kind. */
export const sentRecordSchema = z.looseObject({ id: z.string(), edits: z.array(z.string()) });

export interface SentItem {
  kind: string;
  record: { id: string; edits: string[] };
}

/** Of a kind, or with a value, that this release does not know. It is stored but never shown. */
export interface UnreadableItem extends SentItem {
  unreadable: true;
}

export type StoredItem = SyncItem | UnreadableItem;

export const isUnreadable = (item: StoredItem | undefined): item is UnreadableItem =>
  item !== undefined && 'unreadable' in item;

export const isRecordKind = (kind: string): kind is RecordKind =>
  RECORD_KINDS.some((one) => one === kind);

/** Every record from the server passes through here. */
export function readItem({ kind, record }: SentItem): StoredItem {
  if (isRecordKind(kind)) {
    const schema = isDeletion(record) ? deletionSchema : RECORDS[kind].record;
    const known = readKnown<SyncItem['record']>(schema, record);
    if (known) return { kind, record: known };
  }
  return { kind, record, unreadable: true };
}

export const recordWithDefaults = (kind: RecordKind, record: AnyRecord) =>
  withDefaults(RECORDS[kind].record, record);

/** An item that another release stored. What that one showed is not judged again. */
export function adoptItem(item: StoredItem): StoredItem {
  if (isUnreadable(item) || !isRecordKind(item.kind)) return readItem(item);
  const { kind, record } = item;
  return isDeletion(record) ? item : { kind, record: recordWithDefaults(kind, record) };
}
