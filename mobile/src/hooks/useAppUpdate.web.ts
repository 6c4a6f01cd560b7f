import { useEffect, useState } from 'react';

import { logAs } from '~/lib/errors/errorLog';

import type * as Native from './useAppUpdate';

const CHECK_EVERY_MS = 30 * 60_000;

const activate = (worker: ServiceWorker) => worker.postMessage({ type: 'SKIP_WAITING' });

/**
 * Installs the service worker and watches for a new release. A release waits until it is asked
 * for or the app is next opened, since the open page may still need the old one's files.
 */
async function watchForRelease(onWaiting: (worker: ServiceWorker) => void) {
  const { serviceWorker } = navigator;
  let controlled = Boolean(serviceWorker.controller);
  serviceWorker.addEventListener('controllerchange', () => {
    if (controlled) location.reload();
    controlled = true;
  });

  const registration = await serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  if (registration.waiting) activate(registration.waiting);

  const follow = () => {
    const worker = registration.installing;
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && controlled) onWaiting(worker);
    });
  };
  follow();
  registration.addEventListener('updatefound', follow);

  const check = () => {
    // A check that fails is simply made again later.
    if (navigator.onLine && !document.hidden)
      registration.update().catch(logAs('app.checkForUpdate'));
  };
  setInterval(check, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
}

export const useAppUpdate: typeof Native.useAppUpdate = () => {
  const [waiting, setWaiting] = useState<ServiceWorker | null>(null);
  useEffect(() => {
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    // Without a worker the app still runs, and the readiness line says that it is not cached.
    watchForRelease(setWaiting).catch(logAs('app.checkForUpdate'));
  }, []);
  return waiting && (() => activate(waiting));
};
