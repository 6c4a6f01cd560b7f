import { attachmentsOf, Refusal, renameAttachments } from '@field-guide/core';
import { recordApi } from '@field-guide/core/api/resources';
import { forEachInParallel } from '@field-guide/core/tasks';

import { expectShape } from '~/lib/api/answers';
import { isNoConnection, isRefused, isUnauthorized } from '~/lib/api/ApiError';
import { requestOf } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';
import { logError } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import { fieldsOf, recordKey, stillQueued, type Change, type Problem } from '../records/change';
import type { AccountData, AccountDataState } from '../records/accountData';
import { readItem, sentRecordSchema } from '../records/items';
import { mergeTwins } from '../records/mergeTwins';
import { createReceipts } from './receipts';
import { isDue, retryDelay } from './retries';
import { uploadAttachments, type Pushing } from './uploadAttachments';

const RECORDS_AT_ONCE = 4;

const isMediaMissing = (error: unknown) => isRefused(error) && error.code === 'media_missing';

export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  return { code: 'unexpected', message: 'This could not be sent. It will be tried again.' };
}

/** The server would refuse a trip of a class that it has not heard of. */
function waitsForItsClass({ record }: Change, { confirmed, changes }: AccountDataState): boolean {
  if (!record || !('classId' in record) || !record.classId) return false;
  const key = recordKey('classes', record.classId);
  return !confirmed.items[key] && changes.get(key)?.failed === false;
}

async function pushChange(pushing: Pushing, change: Change) {
  const { context, accountData, send, receipts } = pushing;
  const { kind, id, edits, record } = change;
  const key = recordKey(kind, id);
  const { save, remove } = recordApi(kind);
  const params = { id };

  /** Stored before the request leaves: from here on, a save has to add an edit of its own. */
  const markSent = () =>
    accountData.write(async (writer, state) => {
      const queued = stillQueued(change, state.changes);
      if (queued && queued.sentEdits < edits.length) {
        await writer.queue({ ...queued, sentEdits: edits.length });
      }
      return queued !== undefined;
    });

  async function deliver(distrustUploads: boolean) {
    const attached = change.deleting ? [] : attachmentsOf(record!);
    const urls = await uploadAttachments(pushing, attached, distrustUploads);
    if (!(await markSent())) return;
    const fields =
      record && renameAttachments(fieldsOf(kind, record), (name) => urls.get(name) ?? null);
    const answer = await send(
      change.deleting
        ? requestOf(remove, { params, query: { edits: edits.join(',') } })
        : requestOf(save, {
            params,
            body: { ...fields!, seenRejection: change.seenRejection, edits },
          }),
    );
    receipts.noteAnswer(change, expectShape(sentRecordSchema, answer));
  }

  const noteFailure = (error: unknown) =>
    accountData.write(async (writer, state) => {
      const failed = isRefused(error) && !isMediaMissing(error);
      const current = failed && sentRecordSchema.safeParse(error.current).data;
      if (current) {
        const item = readItem({ kind, record: current });
        await writer.confirm({ items: { ...state.confirmed.items, [key]: item } });
      }
      const queued = stillQueued(change, state.changes);
      if (!queued) return;
      const tries = queued.tries + 1;
      const nextTryAt = failed ? null : context.clock.now() + retryDelay(tries);
      await writer.queue({ ...queued, failed, problem: problemOf(error), tries, nextTryAt });
    });

  if (!stillQueued(change, accountData.store.getState().changes)) return;
  try {
    await deliver(false).catch((error: unknown) => {
      if (!isMediaMissing(error)) throw error;
      return deliver(true);
    });
  } catch (error) {
    logError('sync.send', error);
    if (isUnauthorized(error)) throw error;
    await noteFailure(error);
    if (isNoConnection(error)) throw error;
  }
}

/** Sends the changes that are due, or all that have not failed. Tells whether there were any. */
export async function push(
  context: Context,
  accountData: AccountData,
  send: Send,
  ignoreTimers: boolean,
) {
  await mergeTwins(context, accountData);
  const now = context.clock.now();
  const due = [...accountData.store.getState().changes.values()].filter(
    (change) => !change.failed && (ignoreTimers || isDue(change, now)),
  );
  const receipts = createReceipts(context, accountData);
  const sendAll = (changes: Change[]) =>
    forEachInParallel(changes, RECORDS_AT_ONCE, (change) =>
      pushChange({ context, accountData, send, receipts }, change),
    ).finally(receipts.save);

  const isNewsOfClass = ({ kind, deleting }: Change) => kind === 'classes' && !deleting;
  await sendAll(due.filter(isNewsOfClass));
  const state = accountData.store.getState();
  await sendAll(due.filter((change) => !isNewsOfClass(change) && !waitsForItsClass(change, state)));
  // Another device may have got there first.
  await mergeTwins(context, accountData);
  return due.length > 0;
}
