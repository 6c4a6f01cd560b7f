import { create } from 'zustand';

import type { OpenFile } from '~/db/ports';
import { playFile } from '~/lib/audio/playFile';
import { logAs, logError } from '~/lib/errors/errorLog';

interface Playback {
  /** The button that was last pressed, while it plays or once it has failed. */
  owner: string | null;
  failed: boolean;
  share: number;
}

const SILENT: Playback = { owner: null, failed: false, share: 0 };

export const usePlayback = create<Playback>(() => SILENT);

let interrupt: (() => void) | null = null;

export function stopPlaying(): void {
  interrupt?.();
  interrupt = null;
  usePlayback.setState(SILENT);
}

/** Plays the files one after another, and stops whatever was playing. */
export async function playClips<File>(
  owner: string,
  files: File[],
  open: (file: File) => Promise<OpenFile | null>,
) {
  stopPlaying();
  let isStopped = false;
  let stopClip = () => {};
  interrupt = () => {
    isStopped = true;
    stopClip();
  };
  usePlayback.setState({ owner });

  /** A promise resolves once, so a second or late "finished" starts nothing. */
  const play = (opened: OpenFile, index: number) =>
    new Promise<boolean>((resolve) => {
      let isOver = false;
      const end = (wentWell: boolean) => {
        if (isOver) return;
        isOver = true;
        stop();
        resolve(wentWell);
      };
      const stop = playFile(opened.uri, {
        onProgress: (share) =>
          !isOver && usePlayback.setState({ share: (index + share) / files.length }),
        onEnd: () => end(true),
        onFailure(cause) {
          if (!isOver) logError('audio.play', cause);
          end(false);
        },
      });
      stopClip = () => end(false);
    });

  let wentWell = files.length > 0;
  for (const [index, file] of files.entries()) {
    const opened = await open(file);
    wentWell =
      opened !== null &&
      !isStopped &&
      (await play(opened, index).catch(logAs('audio.play', false)));
    opened?.release();
    if (!wentWell) break;
  }
  if (!isStopped) usePlayback.setState(wentWell ? SILENT : { owner, failed: true, share: 0 });
}
