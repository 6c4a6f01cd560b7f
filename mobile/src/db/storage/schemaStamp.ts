import {
  describeSchemas,
  guideUpdateSchema,
  RECORD_KINDS,
  RECORDS,
  userSchema,
} from '@field-guide/core';

import type { Ports } from '../ports';

let stamp: string | undefined;

/**
 * Names the schemas of this release. What was fetched under another stamp may lack fields and
 * items, so it gets its defaults as it is loaded, and is fetched whole at the next sync.
 */
export async function schemaStamp({ sha256 }: Pick<Ports, 'sha256'>): Promise<string> {
  const schemas = [
    guideUpdateSchema,
    userSchema,
    ...RECORD_KINDS.map((kind) => RECORDS[kind].record),
  ];
  stamp ??= await sha256(new TextEncoder().encode(describeSchemas(schemas)));
  return stamp;
}
