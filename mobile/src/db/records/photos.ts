import { photosOf } from '@field-guide/core';
import { ignore } from '@field-guide/core/tasks';

import type { Register, SignedInAccount } from '../accounts/register';
import type { Context } from '../context';
import type { Loan } from '../ports';
import { storing } from '../storage/storage';
import type { Ledger } from './ledger';
import type { Ledgers } from './ledgers';
import { heldNameOf, isLocalPhoto, newLocalPhoto, photoFile } from './photoFiles';

export function createPhotos(context: Context, register: Register, ledgers: Ledgers) {
  const { files } = context;

  /** Keeps a photo that the user took on another device. */
  function adopt(ledger: Ledger, url: string, bytes: Uint8Array) {
    return ledger.write(async (writer, { confirmed }) => {
      const held = heldNameOf(confirmed, url);
      const local = isLocalPhoto(held) ? held : newLocalPhoto(context);
      await files.write(photoFile(ledger, local), bytes);
      await writer.confirm({ photoUrls: { ...confirmed.photoUrls, [local]: url } });
    });
  }

  async function open(account: SignedInAccount, name: string): Promise<Loan | null> {
    const ledger = ledgers.of(account.key);
    const { confirmed } = ledger.store.getState();
    const held = heldNameOf(confirmed, name);
    const uri = isLocalPhoto(held) && (await files.uriOf(photoFile(ledger, held)));
    if (uri) return { uri, release: ignore };

    const url = isLocalPhoto(name) ? confirmed.photoUrls[name] : name;
    if (!url) return null;
    const send = register.senderFor(account);
    const bytes = (await send({ method: 'GET', path: url, wantsBytes: true })) as Uint8Array;
    const isOwn = Object.values(confirmed.items).some(({ record }) =>
      photosOf(record).includes(url),
    );
    if (isOwn) await adopt(ledger, url, bytes).catch(ignore);
    return files.lend('photo.jpg', bytes);
  }

  return {
    /** Copies a compressed JPEG into the account's storage, and gives the name for a record. */
    async add(uri: string): Promise<string> {
      const ledger = ledgers.of(register.requireActive().key);
      const local = newLocalPhoto(context);
      await storing(files.copyIn(uri, photoFile(ledger, local)));
      return local;
    },

    /** Null when it is neither here nor to be had from the server. */
    async open(name: string): Promise<Loan | null> {
      const account = register.active();
      return account ? open(account, name).catch(() => null) : null;
    },
  };
}
