import { mediaApi } from '@field-guide/core/api/media';

import { isRefused } from '~/lib/api/ApiError';
import { call, fetchFile } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { Context } from '../context';
import type { AccountData } from '../records/accountData';
import {
  localNameOf,
  isLocalAttachment,
  isLocalSound,
  attachmentFile,
} from '../records/attachmentFiles';
import type { Receipts } from './receipts';

export const UPLOAD_TIMEOUT_MS = 120_000;

/** All that one push works with. */
export interface Pushing {
  context: Context;
  accountData: AccountData;
  send: Send;
  receipts: Receipts;
}

/**
 * Gives the server's URL for each file, uploading those that it has not been sent. A file that is
 * gone from both sides gets none. With `distrust`, earlier uploads are not counted on.
 */
export async function uploadAttachments(
  { context: { files }, accountData, send, receipts }: Pushing,
  names: string[],
  distrust: boolean,
): Promise<Map<string, string>> {
  async function serverHas(url: string): Promise<boolean> {
    try {
      await fetchFile(send, url, UPLOAD_TIMEOUT_MS);
      return true;
    } catch (error) {
      if (isRefused(error)) return false;
      throw error;
    }
  }

  async function urlOf(name: string): Promise<string | undefined> {
    const { confirmed } = accountData.store.getState();
    const known = isLocalAttachment(name) ? confirmed.photoUrls[name] : name;
    if (known && !distrust) return known;

    const nameHere = localNameOf(confirmed, name);
    const upload =
      isLocalAttachment(nameHere) && (await files.asUpload(attachmentFile(accountData, nameHere)));
    if (!upload) return known && (await serverHas(known)) ? known : undefined;

    const { url } = await call(send, mediaApi.upload, {
      query: isLocalSound(nameHere) ? { for: 'record' } : undefined,
      file: upload,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
    receipts.noteUpload(nameHere, url);
    return url;
  }

  // Each file gets its try even when another fails, so that only the failed one is sent again.
  const results = await Promise.allSettled(names.map(urlOf));
  const urls = new Map<string, string>();
  results.forEach((result, index) => {
    if (result.status === 'rejected') throw result.reason;
    if (result.value) urls.set(names[index]!, result.value);
  });
  return urls;
}
