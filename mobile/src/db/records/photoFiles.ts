import { photosOf, renamePhotos } from '@field-guide/core';

import type { Context } from '../context';
import type { Confirmed, Ledger } from './ledger';

// A photo on this device is named `local:TIME-UUID`. Its file outlives the upload, so that it shows
// offline and can be sent again to a server that has lost it.

const LOCAL = 'local:';

/** How long a photo may wait for its form to be kept or saved. */
const UNCLAIMED_MS = 24 * 60 * 60_000;

export const isLocalPhoto = (name: string) => name.startsWith(LOCAL);

export const newLocalPhoto = ({ clock, newId }: Context) => `${LOCAL}${clock.now()}-${newId()}`;

export const photoFile = (ledger: Ledger, local: string) =>
  `${ledger.photoFolder}/${local.slice(LOCAL.length)}.jpg`;

/** The name under which this device holds a photo, or the given one if it holds no copy. */
export function heldNameOf({ photoUrls }: Confirmed, name: string): string {
  if (isLocalPhoto(name)) return name;
  return Object.keys(photoUrls).find((local) => photoUrls[local] === name) ?? name;
}

export function withHeldPhotos<Fields extends object>(confirmed: Confirmed, record: Fields) {
  return renamePhotos(record, (name) => heldNameOf(confirmed, name));
}

/** Removes the photos that nothing names. `released` ones need not wait to be claimed. */
export function sweepPhotos(context: Context, ledger: Ledger, released: string[] = []) {
  return ledger.write(async (writer, { confirmed, changes }) => {
    const stored = await context.files.list(ledger.photoFolder);
    const records = [...Object.values(confirmed.items), ...changes.values()];
    const named = new Set(records.flatMap(({ record }) => (record ? photosOf(record) : [])));

    const unnamed = stored
      .map((file) => LOCAL + file.slice(ledger.photoFolder.length + 1, -'.jpg'.length))
      .filter((local) => {
        const url = confirmed.photoUrls[local];
        if (named.has(local) || (url && named.has(url))) return false;
        const age = context.clock.now() - parseInt(local.slice(LOCAL.length), 10);
        return url !== undefined || released.includes(local) || age > UNCLAIMED_MS;
      });
    if (unnamed.length === 0) return;

    const looseText = (await ledger.looseTexts()).join('\n');
    const photoUrls = { ...confirmed.photoUrls };
    for (const local of unnamed) {
      if (looseText.includes(local) || looseText.includes(photoUrls[local] ?? local)) continue;
      await context.files.remove(photoFile(ledger, local));
      delete photoUrls[local];
    }
    await writer.confirm({ photoUrls });
  });
}
