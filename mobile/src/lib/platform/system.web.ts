import { createLocalLock, type Lock } from '@field-guide/core/tasks';

import type { Peers, Signal } from '~/db/ports';

import { hexOf } from './hex';
import type { System } from './types';

// A page served over plain HTTP gets no Web Locks, `crypto.subtle` or `crypto.randomUUID`.

const webLock: Lock = async (name, task) => navigator.locks.request(`field-guide/${name}`, task);

function createPeers(): Peers {
  const channel = new BroadcastChannel('field-guide');
  return {
    announce: (topic) => channel.postMessage(topic),
    listen(listener) {
      const onMessage = (event: MessageEvent<string>) => listener(event.data);
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
  };
}

function signalOf(target: EventTarget, events: string[], read: () => boolean): Signal {
  return {
    read: async () => read(),
    watch(listener) {
      const notify = () => listener(read());
      events.forEach((event) => target.addEventListener(event, notify));
      return () => events.forEach((event) => target.removeEventListener(event, notify));
    },
  };
}

function randomUuid(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  bytes[6] = (bytes[6]! & 0x0f) | 0x40;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return hexOf(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export const system: System = {
  defaultServer: location.origin,
  lock: navigator.locks ? webLock : createLocalLock(),
  peers: createPeers(),
  hasNetwork: signalOf(window, ['online', 'offline'], () => navigator.onLine),
  inForeground: signalOf(document, ['visibilitychange'], () => !document.hidden),
  newId: randomUuid,

  async sha256(bytes) {
    if (!crypto.subtle) return hexOf((await import('@noble/hashes/sha2.js')).sha256(bytes));
    return hexOf(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource)));
  },
};
