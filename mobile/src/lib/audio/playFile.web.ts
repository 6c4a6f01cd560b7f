import type * as Native from './playFile';

let element: HTMLAudioElement | undefined;

// expo-audio's web player drops the promise that tells of a broken file. One element is used for
// every clip, as Safari lets only the element that a tap started go on to a second clip.
export const playFile: typeof Native.playFile = (uri, { onProgress, onEnd, onFailure }) => {
  const audio = (element ??= new Audio());
  audio.src = uri;
  audio.ontimeupdate = () => onProgress(audio.currentTime / audio.duration);
  audio.onended = onEnd;
  audio.onerror = () => onFailure(audio.error);
  audio.play().catch(onFailure);
  return () => audio.pause();
};
