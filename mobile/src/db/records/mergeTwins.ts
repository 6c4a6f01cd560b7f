import { compareEdits, isDeletion, type RecordKind } from '@field-guide/core';
import { isMergeable, mergeTwin, twinKey, type Mergeable } from '@field-guide/core/rules/twins';

import type { Context } from '../context';
import type { AccountData, AccountDataState, AccountDataWriter } from './accountData';
import { UNTRIED, type Change } from './change';
import { isUnreadable } from './items';

/** One sheet or list, as the server and this device have it. */
interface Copy {
  key: string;
  kind: RecordKind;
  latest: Mergeable;
  theirs?: Mergeable;
  change?: Change;
  /** The server has merged it into another, while a change to it waited here. */
  isReplaced: boolean;
}

function copyAt({ confirmed, changes }: AccountDataState, key: string): Copy | undefined {
  const item = confirmed.items[key];
  const change = changes.get(key);
  if (isUnreadable(item) || change?.deleting) return;
  const kind = (change ?? item)?.kind;
  const theirs = item && !isDeletion(item.record) ? item.record : undefined;
  const latest = change?.record ?? theirs;
  if (!kind || !latest || !isMergeable(kind, latest)) return;
  const isReplaced = item !== undefined && !theirs;
  return { key, kind, latest, theirs: theirs as Mergeable | undefined, change, isReplaced };
}

/** The server's version of a sheet or a list that these edits build on. */
export function versionBuiltOn(state: AccountDataState, key: string, edits: string[]) {
  const { theirs, change } = copyAt(state, key) ?? {};
  return theirs && compareEdits(theirs.edits, edits) === 'newer' ? theirs : change?.builtOn;
}

const hasDiverged = ({ theirs, change }: Copy) =>
  Boolean(theirs && change && compareEdits(theirs.edits, change.edits) === 'diverged');

/** The one that the server has comes first, and then the oldest. */
const keptFirst = (a: Copy, b: Copy) =>
  Number(!a.theirs) - Number(!b.theirs) ||
  Number(a.isReplaced) - Number(b.isReplaced) ||
  a.latest.createdAt.localeCompare(b.latest.createdAt);

function findTwins(state: AccountDataState) {
  const groups = new Map<string, [Copy, ...Copy[]]>();
  for (const key of new Set([...Object.keys(state.confirmed.items), ...state.changes.keys()])) {
    const copy = copyAt(state, key);
    if (!copy) continue;
    const name = twinKey(copy.latest);
    groups.set(name, [copy, ...(groups.get(name) ?? [])]);
  }
  return [...groups.values()]
    .map((copies) => copies.sort(keptFirst))
    .filter(([survivor, twin]) => !survivor.isReplaced && (twin || hasDiverged(survivor)));
}

const beforeChange = ({ change }: Copy) => change?.builtOn as Mergeable | undefined;

async function merge(context: Context, writer: AccountDataWriter, survivor: Copy, twins: Copy[]) {
  const { kind, theirs, latest } = survivor;
  const waiting = hasDiverged(survivor) ? undefined : survivor.change;
  let record = waiting ? latest : mergeTwin(theirs!, latest, beforeChange(survivor));
  for (const twin of twins) {
    record = mergeTwin(record, twin.latest, twin.isReplaced ? beforeChange(twin) : undefined);
  }
  const earlier = (waiting ?? theirs!).edits;
  const edits = [...earlier, context.newId()];
  await writer.queue({
    kind,
    id: record.id,
    record: { ...record, edits },
    builtOn: theirs,
    deleting: false,
    edits,
    sentEdits: waiting?.sentEdits ?? earlier.length,
    stamp: context.newId(),
    ...UNTRIED,
  });
  await writer.dequeue(...twins.map(({ key }) => key));
}

/** Leaves one sheet a day and one list a hunt. The merge is stored first, so a kill loses nothing. */
export async function mergeTwins(context: Context, accountData: AccountData): Promise<void> {
  if (findTwins(accountData.store.getState()).length === 0) return;
  await accountData.write(async (writer, state) => {
    const items = { ...state.confirmed.items };
    for (const [survivor, ...twins] of findTwins(state)) {
      await merge(context, writer, survivor, twins);
      // The server drops its copies when the merged one arrives.
      for (const { key, theirs } of twins) if (theirs) delete items[key];
    }
    await writer.confirm({ items });
  });
}
