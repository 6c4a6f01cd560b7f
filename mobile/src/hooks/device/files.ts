import type { FileRef } from '@field-guide/core';
import { useEffect, useEffectEvent, useState } from 'react';

import type { OpenFile } from '~/db/ports';

import { useDevice } from './DeviceProvider';
import { useOnline } from './state';

export type LoadState = 'loading' | 'ready' | 'missing';

/** Loads a value for each key. One that was missing is asked for again on reconnecting. */
function useLoaded<Value>(
  key: string | null | undefined,
  load: () => Promise<Value | null>,
  release?: (value: Value) => void,
): { value: Value | null; state: LoadState } {
  const [loaded, setLoaded] = useState<{ key: string; value: Value | null }>();
  const current = loaded?.key === key ? loaded : undefined;
  const isMissing = current?.value === null;

  const online = useOnline();
  const [link, setLink] = useState({ online, retries: 0 });
  if (link.online !== online) {
    setLink({ online, retries: link.retries + Number(online && isMissing) });
  }

  const loadNow = useEffectEvent(load);
  const releaseNow = useEffectEvent((value: Value | null) => value && release?.(value));
  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    const loading = loadNow();
    void loading.then((value) => isWanted && setLoaded({ key, value }));
    return () => {
      isWanted = false;
      void loading.then((value) => releaseNow(value));
    };
  }, [key, link.retries]);

  if (!key || isMissing) return { value: null, state: 'missing' };
  return current ? { value: current.value, state: 'ready' } : { value: null, state: 'loading' };
}

export function useOpenFile(key: string | null | undefined, open: () => Promise<OpenFile | null>) {
  const { value, state } = useLoaded(key, open, (opened) => opened.release());
  return { uri: value?.uri ?? null, state };
}

export function useGuideFile(ref: FileRef | null | undefined) {
  const { guide } = useDevice();
  return useOpenFile(ref?.sha256, () => guide.open(ref!));
}

export function useGuideJson<Data>(ref: FileRef | null | undefined) {
  const { guide } = useDevice();
  const { value, state } = useLoaded(ref?.sha256, () => guide.readJson<Data>(ref!));
  return { data: value, state };
}

/** Several files, in their order. They are missing if any one is. */
export function useGuideJsons<Data>(refs: FileRef[] = []) {
  const { guide } = useDevice();
  const { value, state } = useLoaded(refs.map(({ sha256 }) => sha256).join(), async () => {
    const read = await Promise.all(refs.map((ref) => guide.readJson<Data>(ref)));
    return read.includes(null) ? null : (read as Data[]);
  });
  return { data: value, state };
}

/** Takes a photo's URL on the server, or the name that `device.photos.add` gave. */
export function usePhotoSource(name: string | null | undefined) {
  const { photos } = useDevice();
  return useOpenFile(name, () => photos.open(name!));
}
