import { Refusal } from '@field-guide/core';
import type { ExifTags } from '@field-guide/core/rules/photoOrigin';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { PICKING_FOR } from '~/hooks/useInterruptedForm';
import type { FormAutosave } from '~/hooks/useAutosavedForm';
import { logAs, logError } from '~/lib/errors/errorLog';
import { pickPhotos, recoverPhotos, type PhotoSource, type Picked } from '~/lib/photos/picker';
import { readExif } from '~/lib/photos/readExif';
import { shrinkPhoto } from '~/lib/photos/shrink';
import { discardCopy } from '~/lib/platform/cache';

/** For a form that wants to know when and where a library photo was taken. */
interface OriginListener {
  onLibraryPhoto: (url: string, tags: ExifTags) => void;
  onRemoved: () => void;
}

/** A photo whose tags cannot be read is still a photo. */
const tagsOf = (photo: Picked[number]) =>
  readExif(photo).catch((error: unknown) => {
    logError('photo.add', error);
    return {};
  });

/** Takes and chooses a form's photos, and stores each one shrunk. */
export function usePhotoPicker<Values extends { photoUrls: string[] }>(
  autosave: FormAutosave<Values>,
  most: number,
  listener?: OriginListener,
) {
  const { t } = useTranslation();
  const { photos, screenState } = useDevice();
  const [working, setWorking] = useState(0);
  const [isDenied, setDenied] = useState(false);
  const [problem, setProblem] = useState<string>();
  const queue = useRef(Promise.resolve(true));

  const urls = () => autosave.latest().photoUrls;
  const setUrls = (photoUrls: string[]) => autosave.change({ photoUrls } as Partial<Values>);

  async function store(photo: Picked[number], source: PhotoSource): Promise<boolean> {
    const { uri, fileName } = photo;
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
    if (!url) return false;
    if (listener && source === 'library') listener.onLibraryPhoto(url, await tagsOf(photo));
    await setUrls([...urls(), url]);
    return true;
  }

  function add(picked: Picked, source: PhotoSource) {
    setWorking((count) => count + picked.length);
    for (const photo of picked) {
      queue.current = queue.current.then(async () => {
        const wentWell = await store(photo, source).finally(() => discardCopy(photo.uri));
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
    const room = most - urls().length - working;
    const picked = await pickPhotos(source, room, Boolean(listener)).catch((error: unknown) => {
      logError('photo.pick', error);
      setProblem(
        source === 'camera'
          ? t('sightings.photos.noCamera')
          : t('sightings.photos.unreadable', { name: t('sightings.photos.thatOne') }),
      );
      return [];
    });
    setDenied(picked === 'denied');
    if (picked !== 'denied') add(picked, source);
    await screenState.remove(PICKING_FOR);
  }

  const recover = useEffectEvent(async () => {
    if (screenState.get(PICKING_FOR) !== autosave.href) return;
    await screenState.remove(PICKING_FOR);
    const recovered = await recoverPhotos();
    // Only the library is asked for tags.
    add(recovered, recovered[0]?.exif ? 'library' : 'camera');
  });
  useEffect(() => void recover(), []);

  return {
    most,
    working,
    isDenied,
    problem,
    pick,
    /** By position, as the same picture added twice has one name. */
    remove(index: number) {
      void setUrls(urls().filter((_, at) => at !== index));
      listener?.onRemoved();
    },
    /** Waits for photos that are being shrunk. False if the last could not be added. */
    whenAdded: () => (working > 0 ? queue.current : Promise.resolve(true)),
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
