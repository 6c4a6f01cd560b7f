import { attachmentsOf } from '@field-guide/core';

import { isRefused } from '~/lib/api/ApiError';
import { fetchFile } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { Context } from '../context';
import type { AccountData, Confirmed } from './accountData';
import {
  isLocalAttachment,
  localNameOf,
  newLocalAttachment,
  attachmentFile,
} from './attachmentFiles';

/** The record's files of which this device has no copy. */
export const attachmentsNotHeld = (confirmed: Confirmed, record: object) =>
  attachmentsOf(record).filter((name) => !isLocalAttachment(localNameOf(confirmed, name)));

/** Keeps a file that the user took on another device. */
export function adoptAttachment(
  context: Context,
  accountData: AccountData,
  url: string,
  bytes: Uint8Array,
) {
  return accountData.write(async (writer, { confirmed }) => {
    const nameHere = localNameOf(confirmed, url);
    // The server keeps every sound as an MP3.
    const soundExtension = url.endsWith('.mp3') ? 'mp3' : undefined;
    const local = isLocalAttachment(nameHere)
      ? nameHere
      : newLocalAttachment(context, soundExtension);
    await context.files.write(attachmentFile(accountData, local), bytes);
    await writer.confirm({ photoUrls: { ...confirmed.photoUrls, [local]: url } });
  });
}

/**
 * Fetches the files of the records that can still be edited here. A delete elsewhere takes the
 * server's copies, and an offline edit could then not be saved as new with them.
 */
export async function copyEditableAttachments(
  context: Context,
  accountData: AccountData,
  send: Send,
) {
  const { confirmed } = accountData.store.getState();
  const urls = Object.values(confirmed.items)
    .filter(({ record }) => !('state' in record && record.state === 'approved'))
    .flatMap(({ record }) => attachmentsNotHeld(confirmed, record));
  for (const url of new Set(urls)) {
    try {
      await adoptAttachment(context, accountData, url, await fetchFile(send, url));
    } catch (error) {
      if (!isRefused(error)) throw error;
    }
  }
}
