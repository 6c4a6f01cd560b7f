import * as z from 'zod';

import { deletionEditsSchema, id } from './fields';
import { userSchema } from './people';
import { RECORD_KINDS, type AnyRecord, type RecordKind } from './records';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  current: z.unknown().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** The answer to a DELETE, and what stands for a deleted record in a sync. */
export const deletionSchema = z.object({
  id: id(),
  edits: deletionEditsSchema,
  deleted: z.literal(true),
});
export type Deletion = z.infer<typeof deletionSchema>;

/**
 * `GET /sync?after=CURSOR`: the user's own changed records and deletions, and a student's class
 * with its trips. A cursor from another epoch is read as none.
 */
export const syncPageSchema = z.object({
  /** Not sent to students. A class that is missing here has gone to another teacher. */
  taughtClassIds: z.array(z.string()).optional(),
  /** All of the user's sightings that are their species' first at their area this year. */
  firstIds: z.array(z.string()).optional(),
  /** The version of `GET /guide?restricted=true`. Left out when that holds nothing. */
  restrictedVersion: z.string().optional(),
  epoch: z.string(),
  user: userSchema,
  items: z.array(z.object({ kind: z.enum(RECORD_KINDS), record: z.looseObject({ id: id() }) })),
  /** Where the next sync starts. */
  cursor: z.string(),
  /** The cursor again while more pages wait, otherwise null. */
  next: z.string().nullable(),
});
export interface SyncItem {
  kind: RecordKind;
  record: AnyRecord | Deletion;
}
export type SyncPage = Omit<z.infer<typeof syncPageSchema>, 'items'> & { items: SyncItem[] };

/** `POST /media` */
export const uploadSchema = z.object({ url: z.string(), durationSec: z.number().optional() });
export type Upload = z.infer<typeof uploadSchema>;

/** `GET /health` */
export const healthSchema = z.object({
  ok: z.literal(true),
  version: z.string(),
  demo: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
