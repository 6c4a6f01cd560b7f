const PLAYABLE_SUFFIX = '.play.mp3';

/** Where the small copy of a recording is, which plays everywhere. `url` is the original's. */
export const playableUrlOf = (url: string) => url + PLAYABLE_SUFFIX;

/** The reverse. Any other URL stays as it is. */
export const originalUrlOf = (url: string) =>
  url.endsWith(PLAYABLE_SUFFIX) ? url.slice(0, -PLAYABLE_SUFFIX.length) : url;
