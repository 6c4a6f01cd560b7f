import {
  canDeleteSighting,
  compareEdits,
  isDeletion,
  LIMITS,
  attachmentsOf,
  RECORDS,
  Refusal,
  recordAfterSave,
  shouldApply,
  withUnknownFields,
  type AnyRecord,
  type RecordFields,
  type RecordInput,
  type RecordKind,
  type RecordOf,
  type User,
} from '@field-guide/core';

import { logAs } from '~/lib/errors/errorLog';

import type { AccountList } from '../accounts/accountList';
import type { Context } from '../context';
import type { Guide } from '../guide/contents';
import { needsNewerApp } from '../needsNewerApp';
import { validate } from '../validate';
import { fieldsOf, isOverruled, recordKey, UNTRIED, type Change } from './change';
import type { AccountDataState, AccountDataWriter } from './accountData';
import type { DataByAccount } from './dataByAccount';
import { isUnreadable } from './items';
import { versionBuiltOn } from './mergeTwins';
import { mineOverTheirs, originOf, wouldSubmitDraft } from './ownVersion';
import { sweepAttachments, withLocalAttachments } from './attachmentFiles';
import { viewOf } from './views';

interface Parts {
  accountList: AccountList;
  dataByAccount: DataByAccount;
  guide: () => Guide;
  onWrite: (kind: RecordKind) => void;
}

interface RecordWrite {
  writer: AccountDataWriter;
  state: AccountDataState;
  author: User;
  key: string;
  change: Change | undefined;
  /** The version that the user sees. */
  shown: AnyRecord | undefined;
  /** For a new record that starts as a copy of another. */
  original?: AnyRecord;
}

/** Every write of a student or a teacher: decided by the rules at once, and queued. */
export function createRecords(
  context: Context,
  { accountList, dataByAccount, guide, onWrite }: Parts,
) {
  async function act<Result>(
    kind: RecordKind,
    id: string,
    task: (write: RecordWrite) => Promise<Result>,
  ) {
    const account = accountList.requireActive();
    const accountData = dataByAccount.of(account.key);
    const key = recordKey(kind, id);
    let released: string[] = [];
    const result = await accountData.write(async (writer, state) => {
      const change = state.changes.get(key);
      const shown = viewOf(state, key)?.record;
      const outcome = await task({ writer, state, author: account.user, key, change, shown });
      if (!accountData.store.getState().changes.has(key))
        released = attachmentsOf(change?.record ?? {});
      return outcome;
    });
    if (released.length > 0)
      await sweepAttachments(context, accountData, released).catch(logAs('photo.sweep'));
    onWrite(kind);
    return result;
  }

  /** The edits of the next change. An edit that never left the device is rewritten, not added to. */
  function nextEdits({ state, key, change }: RecordWrite, basedOn?: string[]) {
    if (change && !isOverruled(change)) {
      const { edits, sentEdits } = change;
      return { edits: sentEdits < edits.length ? edits : [...edits, context.newId()], sentEdits };
    }
    const latest = state.confirmed.items[key]?.record.edits ?? [];
    // Building on what the form saw lets the server notice a change made elsewhere since.
    const base = basedOn && compareEdits(basedOn, latest) !== 'known' ? basedOn : latest;
    return { edits: [...base, context.newId()], sentEdits: base.length };
  }

  function buildRecord(
    write: RecordWrite,
    kind: RecordKind,
    id: string,
    edits: string[],
    input: unknown,
  ) {
    const { state, author, shown, original = shown } = write;
    const fields = validate(RECORDS[kind].fields, input) as RecordFields<RecordKind>;
    const record = recordAfterSave(kind, { id, edits, fields }, shown, {
      author,
      now: new Date(context.clock.now()),
      serviceBox: guide().settings.serviceBox,
      areas: () => guide().areas,
      // The device knows neither unpublished species nor past classes, so the server judges these.
      hasSpecies: () => true,
      belongedTo: () => true,
      teaches: (classId) =>
        author.role === 'teacher' && viewOf(state, recordKey('classes', classId)) !== null,
      newJoinCode: () => null,
      lineToAgree: () => null,
    });
    const whole = withUnknownFields(RECORDS[kind].record, record, original);
    return withLocalAttachments(state.confirmed, whole);
  }

  /** A second tap on Submit, for one. */
  function changesNothing(
    { state, change, shown }: RecordWrite,
    kind: RecordKind,
    record: AnyRecord,
  ) {
    if (!shown || change?.failed || change?.deleting) return false;
    if ('state' in shown && shown.state === 'rejected') return false;
    const before = fieldsOf(kind, withLocalAttachments(state.confirmed, shown));
    return JSON.stringify(before) === JSON.stringify(fieldsOf(kind, record));
  }

  async function put(
    write: RecordWrite,
    kind: RecordKind,
    id: string,
    input: unknown,
    basedOn?: string[],
  ) {
    const { edits, sentEdits } = nextEdits(write, basedOn);
    const { state, key, shown } = write;
    // It would replace a version that nobody here has seen.
    const isBuiltOnUnseen = !write.change || isOverruled(write.change);
    if (isBuiltOnUnseen && isUnreadable(state.confirmed.items[key])) throw needsNewerApp();
    if (shown && 'state' in shown && shown.state === 'approved') shouldApply('put', edits, shown);
    const record = buildRecord(write, kind, id, edits, input);
    if (changesNothing(write, kind, record)) return shown!;
    const stamp = context.newId();
    const change = { kind, id, record, deleting: false, edits, sentEdits, stamp, ...UNTRIED };
    const { confirmed } = state;
    const origin = originOf(kind, record, { shown, earlier: write.change, confirmed });
    await write.writer.queue({ ...change, ...origin, builtOn: versionBuiltOn(state, key, edits) });
    return record;
  }

  async function erase(write: RecordWrite, kind: RecordKind, id: string) {
    const { writer, state, key, change, shown } = write;
    if (!shown) return;
    if ('state' in shown && !canDeleteSighting(shown.state)) {
      const message = `This sighting has been ${shown.state}, so it can no longer be deleted.`;
      throw new Refusal(409, shown.state, message);
    }
    const item = state.confirmed.items[key];
    const serverHasNone = item ? isDeletion(item.record) : change?.sentEdits === 0;
    if (serverHasNone) return writer.dequeue(key);
    const deletion = { kind, id, record: shown, deleting: true, stamp: context.newId() };
    const next = nextEdits(write);
    // Saves past the limit were refused, so the server has none of them.
    const saves = next.edits.slice(0, -1).slice(0, LIMITS.editsPerRecord);
    const edits = [...saves, next.edits.at(-1)!];
    const sentEdits = Math.min(next.sentEdits, saves.length);
    await writer.queue({ ...deletion, edits, sentEdits, ...UNTRIED });
  }

  async function copyAsNew(write: RecordWrite, kind: RecordKind) {
    const { change, writer, key } = write;
    if (!change?.failed || change.deleting) {
      throw new Refusal(404, 'not_found', 'There is no unsent version to save.');
    }
    // The stamp as the id makes this safe to repeat if the app is killed before the dequeue.
    const newId = change.stamp;
    const newKey = recordKey(kind, newId);
    if (!viewOf(write.state, newKey)) {
      const original = change.record!;
      const fresh = { ...write, key: newKey, change: undefined, shown: undefined, original };
      await put(fresh, kind, newId, fieldsOf(kind, original));
    }
    await writer.dequeue(key);
    return newId;
  }

  return {
    /** Resolves once it is stored. `basedOn` is the record's `edits` when its form was opened. */
    save: <Kind extends RecordKind>(
      kind: Kind,
      id: string,
      input: RecordInput<Kind>,
      { basedOn }: { basedOn?: string[] } = {},
    ) => act(kind, id, (write) => put(write, kind, id, input, basedOn)) as Promise<RecordOf<Kind>>,

    /** Saves a change to the record as it stands when its turn comes, whatever a sync has brought. */
    update: <Kind extends RecordKind>(
      kind: Kind,
      id: string,
      change: (stored: RecordOf<Kind> | undefined) => RecordInput<Kind>,
    ) =>
      act(kind, id, (write) =>
        put(write, kind, id, change(write.shown as RecordOf<Kind> | undefined)),
      ),

    remove: (kind: RecordKind, id: string) => act(kind, id, (write) => erase(write, kind, id)),

    retry: (kind: RecordKind, id: string) =>
      act(kind, id, async ({ writer, change }) => {
        if (change) await writer.queue({ ...change, ...UNTRIED });
      }),

    /** Gives up a failed change, which leaves the server's version, if it has one. */
    discard: (kind: RecordKind, id: string) =>
      act(kind, id, async ({ writer, key, change }) => {
        if (change?.failed) await writer.dequeue(key);
      }),

    /** Ends a conflict by putting this device's changes over the server's version, or a draft beside it. */
    keepMine: (kind: RecordKind, id: string) =>
      act(kind, id, async (write) => {
        const { change, shown } = write;
        if (!change?.failed || !shown) return;
        if (change.deleting) await erase(write, kind, id);
        else if (wouldSubmitDraft(change.record, shown)) await copyAsNew(write, kind);
        else await put(write, kind, id, mineOverTheirs(change, shown));
      }),

    /** Rescues a failed change as a record of its own, and gives the new id. */
    saveAsNew: (kind: RecordKind, id: string) => act(kind, id, (write) => copyAsNew(write, kind)),
  };
}
