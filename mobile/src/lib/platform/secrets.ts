import { createLocalLock } from '@field-guide/core/tasks';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from '~/db/ports';
import { logAs, logError } from '~/lib/errors/errorLog';

import { bytesOfHex, hexOf } from './hex';

const KEY_NAME = 'sign-in-key';

/** By default iOS withholds it while the screen is locked, which is when background sync runs. */
const KEY_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const lock = createLocalLock();

/** A damaged Android keystore throws at every read, so that counts as a lost key too. */
async function readKey(): Promise<AESEncryptionKey | null> {
  const stored = await getItemAsync(KEY_NAME, KEY_OPTIONS).catch(logAs('storage.read', null));
  return stored ? AESEncryptionKey.import(stored, 'hex') : null;
}

async function makeKey(): Promise<AESEncryptionKey> {
  const key = await AESEncryptionKey.generate();
  await setItemAsync(KEY_NAME, await key.encoded('hex'), KEY_OPTIONS);
  return key;
}

export const secrets: Secrets | null = {
  async encrypt(text) {
    const key = await lock(KEY_NAME, async () => (await readKey()) ?? makeKey());
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
    return hexOf(await sealed.combined());
  },

  async decrypt(encrypted) {
    const key = await readKey();
    if (!key) return null;
    try {
      const sealed = AESSealedData.fromCombined(bytesOfHex(encrypted));
      const bytes = await aesDecryptAsync(sealed, key);
      // Android hands back its whole buffer, which may be longer than the text.
      return new TextDecoder().decode(bytes.filter((byte) => byte !== 0));
    } catch (error) {
      logError('storage.read', error);
      return null;
    }
  },
};
