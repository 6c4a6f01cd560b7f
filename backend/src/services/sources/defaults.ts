import { CONTENT, CONTENT_KINDS, RECORD_KINDS, RECORDS } from '@field-guide/core';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import type { Db } from '../../models/database';
import { rewriteBodies } from '../../models/migrations/step';
import { writeState } from './serverState';
import { splitShape } from './shapes';

function defaultsOf(schema: z.ZodObject): object {
  const defaults = Object.entries(schema.shape).map(([field, rule]) => [
    field,
    z.safeParse(rule, undefined).data,
  ]);
  return Object.fromEntries(defaults.filter(([, value]) => value !== undefined));
}

/** For each kind of stored body, the value of each field that has a default. */
export const BODY_DEFAULTS = [
  ...CONTENT_KINDS.map((kind) => ({
    table: 'content' as const,
    kind,
    defaults: splitShape(kind, defaultsOf(CONTENT[kind].record)).body,
  })),
  ...RECORD_KINDS.map((kind) => ({
    table: 'records' as const,
    kind,
    defaults: defaultsOf(RECORDS[kind].record),
  })),
];

/** Gives every stored body the fields that it lacks, so a new field with a default needs no step. */
export function fillInDefaults(db: Db): void {
  for (const { table, kind, defaults } of BODY_DEFAULTS) {
    rewriteBodies(db.$client, table, kind, (body) => {
      const lacking = Object.entries(defaults).filter(([field]) => !(field in body));
      return lacking.length > 0 ? { ...body, ...Object.fromEntries(lacking) } : body;
    });
  }
  writeState(db, 'speciesStamp', randomUUID());
  writeState(db, 'areasStamp', randomUUID());
}
