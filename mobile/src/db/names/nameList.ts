import type { FileRef } from '@field-guide/core';
import { forEachInParallel, ignore } from '@field-guide/core/tasks';

import { fetchFile } from '~/lib/api/calls';
import type { Send } from '~/lib/api/types';
import { baseNameOf } from '~/lib/platform/mediaTypes';

import type { Context } from '../context';
import type { OpenFile } from '../ports';
import type { AccountData } from '../records/accountData';
import { storing } from '../storage/writeFailures';
import type { NameToRecord } from './take';

const PICTURES_AT_ONCE = 3;

export interface ListedName extends NameToRecord {
  scientificName: string;
  isPublished: boolean;
  spelling: string;
  isRecorded: boolean;
  picture: FileRef | null;
}

/**
 * Every name that could be recorded, for a sitting with no signal. The device's guide lacks what is
 * unpublished, so this reviewer's own folder holds the list, and those species' pictures.
 */
export function createNameList(
  { storage, files, lock }: Context,
  { formFolder }: AccountData,
  send: Send,
) {
  const listFile = `${formFolder}/names.json`;
  const picturePrefix = `${formFolder}/names.picture.`;
  const fileOf = ({ url }: FileRef) => picturePrefix + baseNameOf(url);

  async function copyPictures(names: ListedName[]) {
    const pictures = names.flatMap(({ isPublished, picture }) =>
      picture && !isPublished ? [picture] : [],
    );
    const missing = new Map(pictures.map((picture) => [fileOf(picture), picture]));
    for (const name of await files.list(formFolder)) {
      if (name.startsWith(picturePrefix) && !missing.delete(name)) await files.remove(name);
    }
    await forEachInParallel([...missing], PICTURES_AT_ONCE, async ([name, { url }]) => {
      const bytes = await fetchFile(send, url);
      await storing(files.write(name, bytes));
    });
  }

  return {
    read: () => storage.readFile<ListedName[]>(listFile, Array.isArray),

    write: (names: ListedName[]) =>
      lock(listFile, async () => {
        await storage.writeFile(listFile, names);
        await copyPictures(names);
      }),

    async openPicture(picture: FileRef): Promise<OpenFile | null> {
      const uri = await files.uriOf(fileOf(picture));
      return uri ? { uri, release: ignore } : null;
    },
  };
}
