import { attachmentsOf, renameAttachments } from '@field-guide/core';

import type { Context } from '../context';
import type { Confirmed, AccountData } from './accountData';

// A photo on this device is named `local:TIME-UUID`, and a sound the same with its extension. The file
// outlives the upload, so that it opens offline and can be sent again to a server that has lost it.

const LOCAL = 'local:';
const PHOTO_ENDING = '.jpg';

/** How long a file may wait for its form to be kept or saved. */
const UNCLAIMED_MS = 24 * 60 * 60_000;

export const isLocalAttachment = (name: string) => name.startsWith(LOCAL);

export const isLocalSound = (local: string) => local.includes('.');

export function newLocalAttachment({ clock, newId }: Context, soundExtension?: string): string {
  const name = `${LOCAL}${clock.now()}-${newId()}`;
  return soundExtension ? `${name}.${soundExtension}` : name;
}

export const attachmentFile = (accountData: AccountData, local: string) =>
  `${accountData.photoFolder}/${local.slice(LOCAL.length)}${isLocalSound(local) ? '' : PHOTO_ENDING}`;

/** The name under which this device holds a file, or the given one if it holds no copy. */
export function localNameOf({ photoUrls }: Confirmed, name: string): string {
  if (isLocalAttachment(name)) return name;
  return Object.keys(photoUrls).find((local) => photoUrls[local] === name) ?? name;
}

export function withLocalAttachments<Fields extends object>(confirmed: Confirmed, record: Fields) {
  return renameAttachments(record, (name) => localNameOf(confirmed, name));
}

/** Removes the files that nothing names. `released` ones need not wait to be claimed. */
export function sweepAttachments(
  context: Context,
  accountData: AccountData,
  released: string[] = [],
) {
  return accountData.write(async (writer, { confirmed, changes }) => {
    const stored = await context.files.list(accountData.photoFolder);
    const records = [...Object.values(confirmed.items), ...changes.values()];
    const named = new Set(records.flatMap(({ record }) => (record ? attachmentsOf(record) : [])));

    const here = stored.map(
      (file) => LOCAL + file.slice(accountData.photoFolder.length + 1).replace(PHOTO_ENDING, ''),
    );
    // One that was deleted during its upload has a URL and no file.
    const unnamed = [...new Set([...here, ...Object.keys(confirmed.photoUrls)])].filter((local) => {
      const url = confirmed.photoUrls[local];
      if (named.has(local) || (url && named.has(url))) return false;
      const age = context.clock.now() - parseInt(local.slice(LOCAL.length), 10);
      return url !== undefined || released.includes(local) || age > UNCLAIMED_MS;
    });
    if (unnamed.length === 0) return;

    const looseText = (await accountData.looseTexts()).join('\n');
    const photoUrls = { ...confirmed.photoUrls };
    const droppedUrls = [...(confirmed.droppedUrls ?? [])];
    for (const local of unnamed) {
      if (looseText.includes(local) || looseText.includes(photoUrls[local] ?? local)) continue;
      if (here.includes(local)) await context.files.remove(attachmentFile(accountData, local));
      if (photoUrls[local]) droppedUrls.push(photoUrls[local]);
      delete photoUrls[local];
    }
    await writer.confirm({ photoUrls, droppedUrls });
  });
}
