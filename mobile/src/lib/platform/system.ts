import { createLocalLock } from '@field-guide/core/tasks';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { logAs } from '~/lib/errors/errorLog';

import { hexOf } from './hex';
import type { System } from './types';

/** Whether the internet is reachable is beside the point: the server may be in the school. */
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const system: System = {
  defaultServer: null,
  lock: createLocalLock(),
  peers: null,

  hasNetwork: {
    read: () => getNetworkStateAsync().then(isConnected, logAs('network.read', true)),
    watch(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  },

  inForeground: {
    read: async () => AppState.currentState !== 'background',
    watch(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  },

  newId: () => randomUUID(),

  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return hexOf(new Uint8Array(hash));
  },
};
