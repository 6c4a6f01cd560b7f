import { Refusal } from '@field-guide/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { PICKING_FOR } from '~/hooks/useInterruptedForm';
import type { FormAutosave } from '~/hooks/useAutosavedForm';
import { logAs, logError } from '~/lib/errors/errorLog';
import { pickPhotos, recoverPhotos, type PhotoSource, type Picked } from '~/lib/photos/picker';
import { shrinkPhoto } from '~/lib/photos/shrink';
import { discardCopy } from '~/lib/platform/cache';

/** Takes and chooses a form's photos, and stores each one shrunk. */
export function usePhotoPicker<Values extends { photoUrls: string[] }>(
  autosave: FormAutosave<Values>,
  most: number,
) {
  const { t } = useTranslation();
  const { photos, screenState } = useDevice();
  const [working, setWorking] = useState(0);
  const [isDenied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string>();
  const queue = useRef(Promise.resolve(true));

  const urls = () => autosave.latest().photoUrls;
  const setUrls = (photoUrls: string[]) => autosave.change({ photoUrls } as Partial<Values>);

  async function store({ uri, fileName }: Picked[number]): Promise<boolean> {
    if (urls().length >= most) {
      setProblem(t('sightings.photos.tooMany', { count: most }));
      return false;
    }
    const name = fileName ?? t('sightings.photos.thatOne');
    const url = await shrinkPhoto(uri, photos.add).catch((error: unknown) => {
      logError('photo.add', error);
      setProblem(
        error instanceof Refusal ? error.message : t('sightings.photos.unreadable', { name }),
      );
    });
    if (url) await setUrls([...urls(), url]);
    return Boolean(url);
  }

  function add(picked: Picked) {
    setWorking((count) => count + picked.length);
    for (const photo of picked) {
      queue.current = queue.current.then(async () => {
        const wentWell = await store(photo).finally(() => discardCopy(photo.uri));
        setWorking((count) => count - 1);
        return wentWell;
      });
    }
  }

  async function pick(source: PhotoSource) {
    setProblem(undefined);
    // Not awaited: a browser opens its picker only straight after a tap.
    void setUrls(urls());
    screenState.set(PICKING_FOR, autosave.href).catch(logAs('storage.write'));
    const picked = await pickPhotos(source, most - urls().length - working).catch(
      (error: unknown) => {
        logError('photo.pick', error);
        setProblem(
          source === 'camera'
            ? t('sightings.photos.noCamera')
            : t('sightings.photos.unreadable', { name: t('sightings.photos.thatOne') }),
        );
        return [];
      },
    );
    setDenied(picked === 'denied');
    if (picked !== 'denied') add(picked);
    await screenState.remove(PICKING_FOR);
  }

  const recover = useEffectEvent(async () => {
    if (screenState.get(PICKING_FOR) !== autosave.href) return;
    await screenState.remove(PICKING_FOR);
    add(await recoverPhotos());
  });
  useEffect(() => void recover(), []);

  return {
    most,
    working,
    isDenied,
    problem,
    pick,
    /** By position, as the same picture added twice has one name. */
    remove: (index: number) => setUrls(urls().filter((_, at) => at !== index)),
    /** Waits for photos that are being shrunk. False if the last could not be added. */
    whenAdded: () => (working > 0 ? queue.current : Promise.resolve(true)),
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
