import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { logAs } from '~/lib/errors/errorLog';

export interface Listener {
  /** `share` runs from 0 to 1. */
  onProgress: (share: number) => void;
  /** May be called twice, or late. */
  onEnd: () => void;
  onFailure: (cause: unknown) => void;
}

/** The player's status has no error, so a file that will not load shows only as silence. */
const LOAD_TIMEOUT_MS = 5000;

/** Gives the function that stops it. */
export function playFile(uri: string, { onProgress, onEnd, onFailure }: Listener): () => void {
  // School iPads are kept on mute.
  setAudioModeAsync({ playsInSilentMode: true }).catch(logAs('audio.play'));
  const player = createAudioPlayer({ uri }, { updateInterval: 200 });
  const timer = setTimeout(
    () => !player.isLoaded && onFailure(new Error('The audio did not load.')),
    LOAD_TIMEOUT_MS,
  );
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) onEnd();
    else if (status.duration > 0) onProgress(status.currentTime / status.duration);
  });
  player.play();
  return () => {
    clearTimeout(timer);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
