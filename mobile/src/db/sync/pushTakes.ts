import { Refusal } from '@field-guide/core';
import { mediaApi } from '@field-guide/core/api/media';
import { contentApi } from '@field-guide/core/api/resources';
import type { Route } from '@field-guide/core/api/route';

import { expectShape } from '~/lib/api/answers';
import { ApiError, isNoConnection, isRefused, isUnauthorized } from '~/lib/api/ApiError';
import { call, requestOf } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';
import { logAs, logError } from '~/lib/errors/errorLog';
import { baseNameOf } from '~/lib/platform/mediaTypes';

import type { Context } from '../context';
import { removeTake } from '../names/nameTakes';
import { oldestFirst, SLOTS, type NameTake } from '../names/take';
import type { AccountData } from '../records/accountData';
import { attachmentFile } from '../records/attachmentFiles';
import { sentRecordSchema } from '../records/items';
import { problemOf } from './push';
import { isDue, retryDelay } from './retries';
import { UPLOAD_TIMEOUT_MS } from './uploadAttachments';

/** The next try uploads the file again, and reads the species again. */
const MENDED_BY_RETRYING = ['media_missing', 'conflict'];

class SpellingClash extends Refusal {
  constructor(readonly theirs: string) {
    super(409, 'spelling_changed', 'Another reviewer has changed this spelling meanwhile.');
  }
}

const isFinal = (error: unknown) =>
  error instanceof SpellingClash || (isRefused(error) && !MENDED_BY_RETRYING.includes(error.code));

async function sendRecording(
  { files }: Context,
  accountData: AccountData,
  send: Send,
  { id, file, slot, subjectId, speaker, spelling }: NameTake,
) {
  const upload = await files.asUpload(attachmentFile(accountData, file));
  if (!upload) throw new ApiError(410, 'file_lost', 'Its sound is no longer on this device.');
  const { url } = await call(send, mediaApi.upload, { file: upload, timeoutMs: UPLOAD_TIMEOUT_MS });
  const { owner, clip } = SLOTS[slot];
  const subject = owner === 'species' ? { speciesId: subjectId } : { areaId: subjectId };
  const body = { ...subject, ...clip, ...speaker, url, caption: spelling?.text, edits: [id] };
  try {
    const request = requestOf(contentApi('media-assets').save, { params: { id }, body });
    expectShape(sentRecordSchema, await send(request));
  } catch (error) {
    const params = { name: baseNameOf(url) };
    if (isFinal(error)) await call(send, mediaApi.release, { params }).catch(logAs('sync.send'));
    throw error;
  }
}

/** Changes that one field of the newest version, so that other reviewers' changes stand. */
async function sendSpelling(send: Send, { id, slot, subjectId, spelling }: NameTake) {
  if (!spelling?.goesOnPage || spelling.text === spelling.was) return;
  const { owner, field } = SLOTS[slot];
  const { read, save } = contentApi(owner);
  const params = { id: subjectId };
  const stored = expectShape(sentRecordSchema, await send(requestOf(read, { params })));
  const theirs = String(stored[field]);
  if (stored.edits.includes(id) || theirs === spelling.text) return;
  if (theirs !== spelling.was) throw new SpellingClash(theirs);
  const body = { ...stored, [field]: spelling.text, edits: [...stored.edits, id] };
  expectShape(sentRecordSchema, await send(requestOf<Route>(save, { params, body } as object)));
}

async function pushTake(context: Context, accountData: AccountData, send: Send, take: NameTake) {
  const note = (changes: Partial<NameTake>) =>
    accountData.write(async (writer, { takes }) => {
      const stored = takes.get(take.id);
      if (stored) await writer.putTake({ ...stored, ...changes });
    });

  try {
    if (!take.isUploaded) {
      await sendRecording(context, accountData, send, take);
      await note({ isUploaded: true });
    }
    await sendSpelling(send, take);
    await removeTake(context, accountData, take);
  } catch (error) {
    logError('sync.send', error);
    if (isUnauthorized(error)) throw error;
    const failed = isFinal(error);
    const tries = take.tries + 1;
    await note({
      failed,
      tries,
      problem: problemOf(error),
      theirSpelling: error instanceof SpellingClash ? error.theirs : undefined,
      nextTryAt: failed ? null : context.clock.now() + retryDelay(tries),
    });
    if (isNoConnection(error)) throw error;
  }
}

/** Sends the kept takes that are due, in the order that they were recorded. */
export async function pushTakes(
  context: Context,
  accountData: AccountData,
  send: Send,
  ignoreTimers: boolean,
) {
  for (const take of oldestFirst(accountData.store.getState().takes)) {
    const isReady = take.isKept && !take.failed;
    if (isReady && (ignoreTimers || isDue(take, context.clock.now()))) {
      await pushTake(context, accountData, send, take);
    }
  }
}
