import { DEFAULT_SETTINGS, type ContentContext } from '@field-guide/core';

import type { Store } from './store';

/** The stand-in decodes nothing: it knows a recording by its name, and says it lasts a second. */
const isRecording = (url: string) => /\.(mp3|m4a|wav)$/.test(url);

export function contentContextOf(store: Store): ContentContext {
  const media = store.live('media-assets');
  return {
    now: new Date(),
    serviceBox: DEFAULT_SETTINGS.serviceBox,
    groupOf: (id) => store.find('species', id)?.group,
    mediaOf: (id) => media.filter(({ speciesId }) => speciesId === id),
    hasSightings: (id) => store.live('sightings').some(({ speciesId }) => speciesId === id),
    hasArea: (id) => Boolean(store.find('areas', id)),
    findFile(url) {
      const file = store.files.get(url);
      return (
        file && {
          ownerId: file.ownerId,
          durationSec: isRecording(url) ? 1 : null,
          hasThumbnail: !isRecording(url),
          isInGuide: media.some((asset) => asset.url === url),
        }
      );
    },
  };
}
