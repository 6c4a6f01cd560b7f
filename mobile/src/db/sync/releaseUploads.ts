import { mediaApi } from '@field-guide/core/api/media';

import { isRefused } from '~/lib/api/ApiError';
import { call } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';

import type { AccountData } from '../records/accountData';

/** Has the server remove the uploads that this device dropped, as no record may have named them. */
export async function releaseUploads(accountData: AccountData, send: Send): Promise<void> {
  const urls = accountData.store.getState().confirmed.droppedUrls ?? [];
  if (urls.length === 0) return;
  for (const url of urls) {
    const name = url.slice(url.lastIndexOf('/') + 1);
    await call(send, mediaApi.release, { params: { name } }).catch((error: unknown) => {
      if (!isRefused(error)) throw error;
    });
  }
  await accountData.write((writer, { confirmed }) =>
    writer.confirm({ droppedUrls: confirmed.droppedUrls?.filter((url) => !urls.includes(url)) }),
  );
}
