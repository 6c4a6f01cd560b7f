import { Refusal } from './refusal';

const GIGABYTE = 1_000_000_000;

export interface Usage {
  /** Of files and of records as stored, with their edit lists. */
  bytes: number;
  /** Records, deletions and files. */
  records: number;
  classes: number;
}

/** What may be stored by people whom no reviewer has confirmed, since anyone can be a teacher. */
export const QUOTAS = {
  /** One teacher with their students. */
  teacher: { bytes: 5 * GIGABYTE, records: 50_000, classes: 50 },
  /** All such teachers and students together. */
  server: { bytes: 20 * GIGABYTE, records: 500_000, classes: 1000 },
} as const satisfies Record<string, Usage>;
export type QuotaScope = keyof typeof QUOTAS;

export const MEASURES = ['bytes', 'records', 'classes'] as const;

/** A 507, so that a device of any release keeps the work and tries again. */
export function quotaReached(scope: QuotaScope, measure: keyof Usage): Refusal {
  const quota = QUOTAS[scope];
  const amount = {
    bytes: `${quota.bytes / GIGABYTE} GB`,
    records: `${quota.records.toLocaleString('en-US')} records and photos`,
    classes: `${quota.classes.toLocaleString('en-US')} classes`,
  }[measure];
  const who =
    scope === 'teacher' ? 'A new teacher and their students' : 'All new teachers together';
  const message = `There is no room for this yet. ${who} can store ${amount}. The teacher can ask a reviewer to confirm them. Your work stays on this device, and is sent when there is room.`;
  return new Refusal(507, 'quota', message);
}
