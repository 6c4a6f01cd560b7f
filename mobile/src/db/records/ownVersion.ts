import type { AnyRecord, RecordKind } from '@field-guide/core';

import type { Confirmed } from './accountData';
import { fieldsOf, isOverruled, type Change } from './change';
import { withLocalAttachments } from './attachmentFiles';

// What a change remembers of the version that it was made on, and how that resolves a conflict.

type Fields = Record<string, unknown>;

/** These mean something only together. */
const PLACE_FIELDS = ['lat', 'lng', 'accuracyM', 'pinUncertaintyM', 'placeFromPhoto'];

function differingFields(before: Fields, after: Fields): string[] {
  const names = Object.keys(after).filter(
    (name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
  );
  return names.some((name) => PLACE_FIELDS.includes(name)) ? [...names, ...PLACE_FIELDS] : names;
}

/** For the change that saves `record` over `shown`, in place of any `earlier` one. */
export function originOf(
  kind: RecordKind,
  record: AnyRecord,
  { shown, earlier, confirmed }: { shown?: AnyRecord; earlier?: Change; confirmed: Confirmed },
): Pick<Change, 'changedFields' | 'seenRejection'> {
  const rejection = shown && 'rejectReason' in shown ? shown.rejectReason : null;
  const fresh = { changedFields: [], seenRejection: kind === 'sightings' ? rejection : undefined };
  const { changedFields, seenRejection } = earlier && !isOverruled(earlier) ? earlier : fresh;
  if (!shown || !changedFields) return { seenRejection };
  const before = fieldsOf(kind, withLocalAttachments(confirmed, shown));
  const changed = [...changedFields, ...differingFields(before, fieldsOf(kind, record))];
  return { seenRejection, changedFields: [...new Set(changed)] };
}

/** The server's version, with only what this device changed put over it. */
export function mineOverTheirs({ kind, record, changedFields }: Change, theirs: AnyRecord) {
  const mine = fieldsOf(kind, record!);
  if (!changedFields) return mine;
  const changed = Object.entries(mine).filter(([name]) => changedFields.includes(name));
  return { ...fieldsOf(kind, theirs), ...Object.fromEntries(changed) };
}

/** A submitted sighting cannot become a draft again, so a draft put over it would be submitted. */
export function wouldSubmitDraft(mine: AnyRecord | null, theirs: AnyRecord | undefined): boolean {
  if (!mine || !theirs || !('state' in mine) || !('state' in theirs)) return false;
  return mine.state === 'draft' && theirs.state !== 'draft';
}
