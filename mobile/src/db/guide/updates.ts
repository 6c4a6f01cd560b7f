import {
  CONTENT_KINDS,
  DEFAULT_SETTINGS,
  guideUpdateSchema,
  readKnown,
  serviceSettingsSchema,
  type ContentKind,
  type GuideContent,
  type GuideUpdate,
} from '@field-guide/core';
import * as z from 'zod';

import { expectShape } from '~/lib/api/answers';

/** Stands among the skipped ids for the settings, which have none. */
export const SETTINGS_ID = 'settings';

/** The part of `GET /guide` that every release sends alike. */
const envelopeSchema = guideUpdateSchema.extend({
  settings: z.unknown(),
  changed: z.record(z.string(), z.array(z.looseObject({ id: z.string() }))),
  removed: z.array(z.string()),
});

export interface ReadUpdate extends GuideUpdate {
  /** What was sent, and is of a kind or holds a value that this release does not know. */
  skippedIds: string[];
}

const isKnownKind = (kind: string): kind is ContentKind =>
  CONTENT_KINDS.some((one) => one === kind);

/** Reads each item by itself, so that an unknown one holds up neither the rest nor the removals. */
export function readGuideUpdate(answer: unknown, oldSettings = DEFAULT_SETTINGS): ReadUpdate {
  const envelope = expectShape(envelopeSchema, answer);
  const settings = readKnown(serviceSettingsSchema, envelope.settings);
  const skippedIds = settings ? [] : [SETTINGS_ID];
  const changed: Record<string, unknown[]> = {};
  for (const kind of CONTENT_KINDS) changed[kind] = [];

  for (const [kind, items] of Object.entries(envelope.changed)) {
    const schema = isKnownKind(kind) && guideUpdateSchema.shape.changed.shape[kind].element;
    for (const item of items) {
      const known = schema && readKnown<unknown>(schema, item);
      if (known) changed[kind]!.push(known);
      else skippedIds.push(item.id);
    }
  }
  return {
    ...envelope,
    settings: settings ?? oldSettings,
    changed: changed as GuideContent,
    skippedIds,
  };
}
