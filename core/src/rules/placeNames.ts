import type { MediaAsset } from '../schemas/content';
import { PLACE_NAME_LANGUAGES, type PlaceNameLanguage } from '../vocabulary';

type Placing = Pick<MediaAsset, 'position' | 'language'>;

/**
 * An area's clips in the order that they play, each with its language. One that states none is
 * Salish if it comes first by position, and English otherwise.
 */
export function placeNameClips<Clip extends Placing & { id: string }>(
  clips: Clip[],
): (Clip & { language: PlaceNameLanguage })[] {
  const spoken = [...clips]
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1))
    .map((clip, index) => {
      const implied: PlaceNameLanguage = index === 0 ? 'salish' : 'english';
      return { ...clip, language: clip.language ?? implied };
    });
  return PLACE_NAME_LANGUAGES.flatMap((each) => spoken.filter(({ language }) => language === each));
}

/** A save that states no language keeps the stored one, unless it moves the clip. */
export function languageAfterSave(
  { kind, position, language }: Placing & Pick<MediaAsset, 'kind'>,
  stored: Placing | undefined,
): PlaceNameLanguage | null {
  if (kind !== 'placeName') return null;
  return language ?? (stored?.position === position ? stored.language : null);
}
