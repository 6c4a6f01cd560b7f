import {
  RECORDS,
  withUnknownFields,
  type AnyRecord,
  type RecordInput,
  type RecordKind,
} from '@field-guide/core';

export interface Problem {
  code: string;
  message: string;
}

/** What this device has done to one record, and the server has not yet confirmed. */
export interface Change {
  kind: RecordKind;
  /** The version to send, or the last one before a deletion. Photos are named as they are here. */
  record: AnyRecord | null;
  /** For a sheet or a list, the server's version that this began from. */
  builtOn?: AnyRecord;
  id: string;
  deleting: boolean;
  edits: string[];
  /** How many of the edits may have reached the server. The one after them can still be rewritten. */
  sentEdits: number;
  /** New at each save, which tells a sync that what it is sending has been replaced. */
  stamp: string;
  /** The fields that this device has changed. Left out, it may be any of them. */
  changedFields?: string[];
  /** The rejection that its author had read, or null for none. */
  seenRejection?: string | null;
  /** Refused by the server, so it waits for its author. */
  failed: boolean;
  problem: Problem | null;
  tries: number;
  nextTryAt: number | null;
}

export const UNTRIED = { failed: false, problem: null, tries: 0, nextTryAt: null } as const;

export const recordKey = (kind: string, id: string) => `${kind}/${id}`;

/** The change as it is stored now, unless its author has replaced or dropped it since. */
export function stillQueued({ kind, id, stamp }: Change, queue: ReadonlyMap<string, Change>) {
  const queued = queue.get(recordKey(kind, id));
  return queued?.stamp === stamp ? queued : undefined;
}

/** Whether the server holds another version, which this change was not built on. */
export function isOverruled({ failed, problem }: Change): boolean {
  return failed && (problem?.code === 'conflict' || problem?.code === 'approved');
}

/** The part of a record that its author writes, which may include any field unknown here. */
export function fieldsOf(kind: RecordKind, record: AnyRecord): RecordInput<RecordKind> {
  const all: Record<string, unknown> = record;
  const names = Object.keys(RECORDS[kind].fields.shape);
  const fields = Object.fromEntries(names.map((name) => [name, all[name]]));
  // A review is not the author's to send, even to a server that has lost it.
  if (fields.state === 'approved' || fields.state === 'rejected') fields.state = 'submitted';
  return withUnknownFields(RECORDS[kind].record, fields, record) as RecordInput<RecordKind>;
}
