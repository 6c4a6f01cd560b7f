import { useEffect, useId } from 'react';

import type { OpenFile } from '~/db/ports';
import { playClips, stopPlaying, usePlayback } from '~/stores/playback';

/** What a play button needs. Its sound stops when it goes, or when `isInView` turns false. */
export function useClips<File>(
  files: File[],
  open: (file: File) => Promise<OpenFile | null>,
  isInView = true,
) {
  const id = useId();
  const playback = usePlayback((state) => (state.owner === id ? state : null));
  const isPlaying = playback !== null && !playback.failed;

  useEffect(() => {
    if (!isInView) return;
    return () => {
      if (usePlayback.getState().owner === id) stopPlaying();
    };
  }, [isInView, id]);

  return {
    isPlaying,
    hasFailed: playback?.failed ?? false,
    share: playback?.share || 0,
    toggle: () => (isPlaying ? stopPlaying() : void playClips(id, files, open)),
  };
}
