import { attachmentsOf } from '@field-guide/core';
import { ignore } from '@field-guide/core/tasks';

import { fetchFile } from '~/lib/api/calls';
import { logAs } from '~/lib/errors/errorLog';
import { baseNameOf } from '~/lib/platform/mediaTypes';

import type { AccountList, SignedInAccount } from '../accounts/accountList';
import type { Context } from '../context';
import type { OpenFile } from '../ports';
import { storing } from '../storage/writeFailures';
import type { DataByAccount } from './dataByAccount';
import { adoptAttachment, attachmentsNotHeld } from './attachmentCopies';
import {
  localNameOf,
  isLocalAttachment,
  newLocalAttachment,
  attachmentFile,
} from './attachmentFiles';

export function createPhotos(
  context: Context,
  accountList: AccountList,
  dataByAccount: DataByAccount,
) {
  const { files } = context;

  async function open(account: SignedInAccount, name: string): Promise<OpenFile | null> {
    const accountData = dataByAccount.of(account.key);
    const { confirmed } = accountData.store.getState();
    const nameHere = localNameOf(confirmed, name);
    const uri =
      isLocalAttachment(nameHere) && (await files.uriOf(attachmentFile(accountData, nameHere)));
    if (uri) return { uri, release: ignore };

    const url = isLocalAttachment(name) ? confirmed.photoUrls[name] : name;
    if (!url) return null;
    const send = accountList.senderFor(account);
    const bytes = await fetchFile(send, url);
    const isOwn = Object.values(confirmed.items).some(({ record }) =>
      attachmentsOf(record).includes(url),
    );
    if (isOwn) await adoptAttachment(context, accountData, url, bytes).catch(logAs('photo.store'));
    return files.openBytes(baseNameOf(url), bytes);
  }

  return {
    /** Copies a compressed JPEG or a sound into the account's storage, and gives the name for a record. */
    async add(uri: string, soundExtension?: string): Promise<string> {
      const accountData = dataByAccount.of(accountList.requireActive().key);
      const local = newLocalAttachment(context, soundExtension);
      await storing(files.copyIn(uri, attachmentFile(accountData, local)));
      return local;
    },

    notHeld(record: object): string[] {
      const account = accountList.active();
      if (!account) return [];
      return attachmentsNotHeld(dataByAccount.of(account.key).store.getState().confirmed, record);
    },

    /** Null when it is neither here nor to be had from the server. */
    async open(name: string): Promise<OpenFile | null> {
      const account = accountList.active();
      return account ? open(account, name).catch(logAs('photo.open', null)) : null;
    },
  };
}
