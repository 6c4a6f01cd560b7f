import { attachmentsOf } from '@field-guide/core';

import { isRefused } from '~/lib/api/ApiError';
import { fetchFile } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { Context } from '../context';
import type { AccountData, Confirmed } from './accountData';
import { isLocalPhoto, localNameOf, newLocalPhoto, photoFile } from './photoFiles';

/** The record's photos of which this device has no copy. */
export const photosNotHeld = (confirmed: Confirmed, record: object) =>
  attachmentsOf(record).filter((name) => !isLocalPhoto(localNameOf(confirmed, name)));

/** Keeps a photo that the user took on another device. */
export function adoptPhoto(
  context: Context,
  accountData: AccountData,
  url: string,
  bytes: Uint8Array,
) {
  return accountData.write(async (writer, { confirmed }) => {
    const nameHere = localNameOf(confirmed, url);
    // The server keeps every sound as an MP3.
    const soundExtension = url.endsWith('.mp3') ? 'mp3' : undefined;
    const local = isLocalPhoto(nameHere) ? nameHere : newLocalPhoto(context, soundExtension);
    await context.files.write(photoFile(accountData, local), bytes);
    await writer.confirm({ photoUrls: { ...confirmed.photoUrls, [local]: url } });
  });
}

/**
 * Fetches the photos of the records that can still be edited here. A delete elsewhere takes the
 * server's copies, and an offline edit could then not be saved as new with them.
 */
export async function copyEditablePhotos(context: Context, accountData: AccountData, send: Send) {
  const { confirmed } = accountData.store.getState();
  const urls = Object.values(confirmed.items)
    .filter(({ record }) => !('state' in record && record.state === 'approved'))
    .flatMap(({ record }) => photosNotHeld(confirmed, record));
  for (const url of new Set(urls)) {
    try {
      await adoptPhoto(context, accountData, url, await fetchFile(send, url));
    } catch (error) {
      if (!isRefused(error)) throw error;
    }
  }
}
