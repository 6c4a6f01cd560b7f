import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createRecorder, type KeepTake } from '~/lib/audio/recorder';
import { stopPlaying } from '~/stores/playback';

/** What a `RecordTile` needs. Leaving the screen ends the take, and keeps it. */
export function useRecorder(mostSeconds: number, keep: KeepTake) {
  const [recorder] = useState(() => createRecorder(mostSeconds));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) return () => void recorder.finish();
  }, [isFocused, recorder]);

  return {
    ...useStore(recorder.store),
    mostSeconds,
    finish: recorder.finish,
    start() {
      stopPlaying();
      return recorder.start(keep);
    },
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
