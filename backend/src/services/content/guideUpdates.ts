import {
  CONTENT_KINDS,
  isRestricted,
  type ContentKind,
  type GuideUpdate,
  type ServiceSettings,
  type User,
} from '@field-guide/core';
import { eq, gt, isNotNull, max, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { guideEntries } from '../../models/derived';
import { densities, refreshGuide } from '../derived/guideEntries';
import { sha256 } from '../hash';
import { notFound } from '../refusals';
import { currentEpoch, isGuidePaused } from '../sources/serverState';
import { shapes } from '../sources/shapes';
import { waitsOutPause, isPausedFor, withoutMaps } from './paused';
import { canReadContent } from './read';

function serviceSettingsOf({ settings, demo }: Context): ServiceSettings {
  const { serviceBox, timeZone } = settings;
  return { serviceBox, timeZone, demoPosition: demo?.position ?? null };
}

/** `lineage.seq`. Versions of one lineage can be compared; a restore or new settings start another. */
export function guideVersion(context: Context): string {
  const { db } = context;
  refreshGuide(context);
  const epoch = currentEpoch(db) + (isGuidePaused(db) ? ' held' : '');
  const lineage = sha256(JSON.stringify([epoch, serviceSettingsOf(context)]));
  const newest = db
    .select({ seq: max(guideEntries.seq) })
    .from(guideEntries)
    .get();
  return `${lineage.slice(0, 16)}.${newest?.seq ?? 0}`;
}

/** How far a device with the version `after` has read, or null if it has to start again. */
function seqOf(after: string, version: string): number | null {
  const [itsLineage, itsSeq] = after.split('.');
  const [lineage, seq] = version.split('.');
  return itsLineage === lineage && Number(itsSeq) <= Number(seq) ? Number(itsSeq) : null;
}

export function updateOf(
  context: Context,
  entries: { kind: ContentKind; body: object }[],
  rest: Pick<GuideUpdate, 'version' | 'full' | 'removed'>,
): GuideUpdate {
  const changed = Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, [] as unknown[]]));
  for (const { kind, body } of entries) changed[kind]!.push(body);
  const settings = serviceSettingsOf(context);
  return { ...rest, settings, changed: changed as GuideUpdate['changed'] };
}

export function readGuide(
  context: Context,
  version: string,
  { after = '', drafts = false }: { after?: string; drafts?: boolean },
): GuideUpdate {
  const since = drafts ? null : seqOf(after, version);
  let wanted: SQL = drafts ? isNotNull(guideEntries.json) : eq(guideEntries.visible, true);
  if (since !== null) wanted = gt(guideEntries.seq, since);

  const changed: { kind: ContentKind; body: object }[] = [];
  const removed: string[] = [];
  const isPaused = !drafts && isGuidePaused(context.db);
  const entries = context.db.select().from(guideEntries).where(wanted).all();
  for (const { id, kind, visible, json } of entries) {
    const body = visible || drafts ? (JSON.parse(json!) as object) : null;
    if (!body || (!drafts && isRestricted(body))) {
      if (since !== null) removed.push(id);
    } else if (!isPaused) changed.push({ kind, body });
    else if (!waitsOutPause(kind, body)) changed.push({ kind, body: withoutMaps(body) });
  }
  return updateOf(context, changed, { version, full: since === null, removed });
}

/** Only the present files are served: an earlier grid may be finer than the rules now allow. */
export function readGuideFile(context: Context, id: string, hash: string, user: User): string {
  const { db } = context;
  refreshGuide(context);
  const files = [shapes, densities].find((each) => each.refOf(db, id)?.sha256 === hash);
  if (!files || isPausedFor(db, user) || !canReadContent(context, id, user))
    throw notFound('That file');
  return files.read(db, id)!;
}
