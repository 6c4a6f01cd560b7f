// expo-secure-store as the iOS keychain behaves, and expo-crypto's AES-GCM.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const WHEN_UNLOCKED = 'whenUnlocked';

export const keychain = {
  items: new Map<string, { value: string; accessible: string }>(),
  isScreenLocked: false,
  isDamaged: false,

  reset() {
    Object.assign(this, { items: new Map(), isScreenLocked: false, isDamaged: false });
  },
};

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  async getItemAsync(name: string) {
    const item = keychain.items.get(name);
    if (keychain.isDamaged) throw new Error('Could not decrypt the value');
    if (keychain.isScreenLocked && item?.accessible === WHEN_UNLOCKED)
      throw new Error('User interaction is not allowed.');
    return item?.value ?? null;
  },
  async setItemAsync(name: string, value: string, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    keychain.isDamaged = false;
    keychain.items.set(name, { value, accessible: keychainAccessible });
  },
};

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes: Buffer) => ({ bytes, encoded: async (as) => bytes.toString(as) });
const sealedOf = (bytes: Uint8Array) => ({ bytes, combined: async () => bytes });

export const aes = {
  AESEncryptionKey: {
    generate: async () => keyOf(randomBytes(32)),
    import: async (text, as) => keyOf(Buffer.from(text, as)),
  },
  AESSealedData: { fromCombined: sealedOf },
  async aesEncryptAsync(plain: Uint8Array, key) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
    return sealedOf(Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
  },
  async aesDecryptAsync({ bytes }, key) {
    const cipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_BYTES));
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = cipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
    // On Android the result is the cipher's output buffer, with any room that it left unused.
    return Uint8Array.from(Buffer.concat([plain, cipher.final(), Buffer.alloc(TAG_BYTES)]));
  },
};
