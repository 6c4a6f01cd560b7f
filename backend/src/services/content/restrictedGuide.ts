import {
  isRestricted,
  mayHave,
  type ContentKind,
  type GuideUpdate,
  type User,
} from '@field-guide/core';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { guideEntries } from '../../models/derived';
import { perDatabase } from '../../models/statements';
import { sha256 } from '../hash';
import { guideVersion, updateOf } from './guideUpdates';
import { isPausedFor } from './paused';
import { readerOf } from './readers';

// The published name recordings and notes that are not for everyone all year. They travel apart
// from the rest of the guide, which a device shows to whoever picks it up.

interface Entry {
  kind: ContentKind;
  body: object;
  hash: string;
}

const KINDS: ContentKind[] = ['media-assets', 'cultural-notes'];

/** Every sync asks, so they are read again only when the guide has changed. */
const cacheOf = perDatabase(() => ({ version: '', entries: [] as Entry[] }));

function restrictedEntries(context: Context): Entry[] {
  const version = guideVersion(context);
  const cache = cacheOf(context.db);
  if (cache.version === version) return cache.entries;
  const rows = context.db
    .select()
    .from(guideEntries)
    .where(and(eq(guideEntries.visible, true), inArray(guideEntries.kind, KINDS)))
    .orderBy(guideEntries.id)
    .all();
  const entries = rows.flatMap(({ kind, json }) => {
    const body = JSON.parse(json!) as object;
    return isRestricted(body) ? { kind, body, hash: sha256(json!) } : [];
  });
  Object.assign(cache, { version, entries });
  return entries;
}

function entriesFor(context: Context, user: User): Entry[] {
  const entries = restrictedEntries(context);
  if (entries.length === 0 || isPausedFor(context.db, user)) return [];
  const reader = readerOf(context, user);
  return entries.filter(({ body }) => mayHave(reader, body));
}

const versionOf = (entries: Entry[]) => sha256(entries.map(({ hash }) => hash).join()).slice(0, 32);

/** Undefined when the user may have none of it. */
export function restrictedVersion(context: Context, user: User): string | undefined {
  const entries = entriesFor(context, user);
  return entries.length > 0 ? versionOf(entries) : undefined;
}

/** Always whole. Its version is a hash of what it holds, so it follows the user and the month. */
export function readRestrictedGuide(context: Context, user: User): GuideUpdate {
  const entries = entriesFor(context, user);
  return updateOf(context, entries, { version: versionOf(entries), full: true, removed: [] });
}
