import {
  getDocumentAsync,
  type DocumentPickerAsset,
  type DocumentPickerOptions,
} from 'expo-document-picker';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '~/hooks/useAttempt';
import { discardCopy } from '~/lib/platform/cache';

import { FileWork } from './fileWork';

type Picked = [DocumentPickerAsset, ...DocumentPickerAsset[]];

/** Lets staff choose files for `send`. Too much is refused at once, as sending may take minutes. */
export function useFileChoice(
  { limitBytes, ...options }: DocumentPickerOptions & { limitBytes: number },
  send: (files: Picked) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { attempt, busy, problem } = useAttempt();
  const whileSending = useContext(FileWork);

  async function choose() {
    // On the web the default reads each whole file into a string first.
    const { assets } = await getDocumentAsync({ ...options, base64: false });
    await take(assets ?? []);
  }

  async function take([first, ...others]: DocumentPickerAsset[]) {
    if (!first) return;
    const files: Picked = [first, ...others];
    await attempt(async () => {
      if (files.reduce((sum, { size = 0 }) => sum + size, 0) <= limitBytes)
        return whileSending(send(files));
      const name = others.length === 0 ? first.name : t('imports.theseFiles');
      throw new Error(t('imports.tooLarge', { name, megabytes: limitBytes / 1_000_000 }));
    });
    for (const { uri } of files) discardCopy(uri);
  }

  return { choose, take, busy, problem };
}
