import { devicesApi } from '@field-guide/core/api/devices';

import { requestOf } from '~/lib/api/calls';

import type { AccountList, SignedInAccount } from '../accounts/accountList';
import type { Context } from '../context';
import { schemaStamp } from '../storage/schemaStamp';
import { adoptText, applyUpdate, isGuideText, type GuideText } from './contents';
import { readGuideUpdate } from './updates';

const FILE = 'guide/restricted.json';

interface Part extends GuideText {
  /** The `schemaStamp` under which it was fetched. */
  schemas: string;
}

type PartsByAccount = Record<string, Part>;

/**
 * The name recordings and notes that the server gave each person and may keep from others. A part
 * is fetched under its owner's token, and lasts as long as their sign-in.
 */
export function createRestrictedParts(
  context: Context,
  accountList: AccountList,
  onChange: () => void,
) {
  let parts: PartsByAccount = {};

  const section = context.sections.define('restricted', async () => {
    const stored = await context.storage.readFile<PartsByAccount>(FILE, (value) =>
      Object.values(value).every(isGuideText),
    );
    parts = {};
    for (const [key, part] of Object.entries(stored ?? {})) parts[key] = adoptText(part);
    onChange();
  });

  const holders = () => accountList.signedIn().filter(({ isLeaving }) => !isLeaving);
  const isHolder = (key: string) => holders().some((account) => account.key === key);

  /** Leaves out the parts of those who have signed out. */
  function save(changes: Record<string, Part | undefined>) {
    return section.change(async () => {
      const remaining: PartsByAccount = {};
      for (const [key, part] of Object.entries({ ...parts, ...changes })) {
        if (part && isHolder(key)) remaining[key] = part;
      }
      // A removal needs no free space.
      if (Object.keys(remaining).length === 0) await context.files.remove(FILE);
      else await context.storage.writeFile(FILE, remaining);
      parts = remaining;
      onChange();
    });
  }

  /** `version` is what the account's sync named, and undefined if they may have nothing. */
  async function update(account: SignedInAccount, version: string | undefined) {
    await section.refresh();
    const stored = parts[account.key];
    if (version === undefined || account.isLeaving) {
      if (stored) await save({ [account.key]: undefined });
      return;
    }
    const schemas = await schemaStamp(context);
    if (stored?.version === version && stored.schemas === schemas) return;
    const request = requestOf(devicesApi.guide, { query: { restricted: 'true' } });
    const answer = readGuideUpdate(await accountList.senderFor(account)(request));
    await save({ [account.key]: { ...applyUpdate(null, answer), schemas } });
  }

  /** Removes the parts of those who have signed out. Tells whether there were any. */
  async function tidy(): Promise<boolean> {
    if (Object.keys(parts).every(isHolder)) return false;
    // Another tab may have signed someone in.
    await accountList.refresh();
    await save({});
    return true;
  }

  function ofEachHolder(): { account: SignedInAccount; part: GuideText }[] {
    return holders().flatMap((account) => {
      const part = parts[account.key];
      return part ? { account, part } : [];
    });
  }

  /** Someone whom the server gives this file. */
  const holderOf = (url: string) =>
    ofEachHolder().find(({ part }) =>
      part.content['media-assets'].some(({ file }) => file.url === url),
    )?.account;

  return { load: section.refresh, update, tidy, ofEachHolder, holderOf };
}
