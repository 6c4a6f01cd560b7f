import { Refusal } from '@field-guide/core';

import { logAs } from '~/lib/errors/errorLog';

import type { Context } from '../context';
import type { AccountData } from '../records/accountData';
import { attachmentFile, newLocalAttachment, sweepAttachments } from '../records/attachmentFiles';
import { storing } from '../storage/writeFailures';
import {
  isSameName,
  UNTRIED,
  type NameTake,
  type NameToRecord,
  type Speaker,
  type Spelling,
} from './take';

const gone = () => new Refusal(404, 'not_found', 'This take is no longer on this device.');

export async function removeTake(context: Context, accountData: AccountData, take: NameTake) {
  await accountData.write((writer) => writer.removeTake(take.id));
  await sweepAttachments(context, accountData, [take.file]).catch(logAs('photo.sweep'));
}

/** One reviewer's takes. They stay that reviewer's, whoever has the device by the time of a write. */
export function createNameTakes(
  context: Context,
  accountData: AccountData,
  requestSync: () => void,
) {
  const { files, clock, newId } = context;

  async function queue(id: string, changes: (take: NameTake) => Partial<NameTake>) {
    await accountData.write(async (writer, { takes }) => {
      const take = takes.get(id);
      if (!take) throw gone();
      await writer.putTake({ ...take, ...UNTRIED, ...changes(take), isKept: true });
    });
    requestSync();
  }

  return {
    /** Stores a take in place of the name's last one that was not kept. That one goes only then. */
    async store(name: NameToRecord, speaker: Speaker, sound: { uri: string; extension: string }) {
      const file = newLocalAttachment(context, sound.extension);
      await storing(files.copyIn(sound.uri, attachmentFile(accountData, file)));
      const replaced = await accountData.write(async (writer, { takes }) => {
        const last = [...takes.values()].find((take) => !take.isKept && isSameName(take, name));
        await writer.putTake({
          ...UNTRIED,
          id: last?.id ?? newId(),
          subjectId: name.subjectId,
          slot: name.slot,
          title: name.title,
          file,
          speaker,
          recordedAt: clock.now(),
          isKept: false,
          spelling: null,
          isUploaded: false,
        });
        return last;
      });
      if (!replaced) return;
      await sweepAttachments(context, accountData, [replaced.file]).catch(logAs('photo.sweep'));
    },

    keep: (id: string, spelling: Spelling | null) => queue(id, () => ({ spelling })),

    /** Tries a refused take again. Its spelling then replaces the one that it clashed with. */
    retry: (id: string) =>
      queue(id, ({ spelling, theirSpelling }) => ({
        spelling: spelling && { ...spelling, was: theirSpelling ?? spelling.was },
        theirSpelling: undefined,
      })),

    discard: (take: NameTake) => removeTake(context, accountData, take),

    async fileOf({ file }: NameTake) {
      const found = await files.asUpload(attachmentFile(accountData, file));
      if (!found) throw gone();
      return found;
    },
  };
}
