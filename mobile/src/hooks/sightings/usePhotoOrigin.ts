import { pointOf } from '@field-guide/core';
import {
  originProblem,
  photoOriginOf,
  type ExifTags,
  type OriginProblem,
  type PhotoOrigin,
} from '@field-guide/core/rules/photoOrigin';

import { useGuide } from '~/hooks/device';
import type { FormAutosave } from '~/hooks/useAutosavedForm';

import type { useGpsPlace } from './useGpsPlace';
import type { SightingValues } from './values';

type TimeAndPlace = Pick<
  SightingValues,
  'observedAt' | 'reading' | 'lat' | 'lng' | 'accuracyM' | 'pinUncertaintyM' | 'placeFromPhoto'
>;

/** What a library photo told the form. It is kept with the form, so that it outlasts a restart. */
export interface PhotoNews {
  url: string;
  origin: PhotoOrigin;
  problem: OriginProblem | null;
  /** What the photo's time and place replaced. Null while they are not in use. */
  replaced: TimeAndPlace | null;
  /** To "Was it here and now?" */
  answer: 'yes' | 'no' | null;
}

const isPinned = (values: SightingValues) =>
  pointOf(values) !== null && values.accuracyM === null && !values.placeFromPhoto;

/**
 * Files a report when and where its library photo was taken. What the student has set by hand, or
 * saved before, stays until they ask for the photo's.
 */
export function usePhotoOrigin(
  autosave: FormAutosave<SightingValues>,
  gps: ReturnType<typeof useGpsPlace>,
  isStored: boolean,
) {
  const settings = useGuide((guide) => guide.settings);

  function adopt(news: PhotoNews) {
    const { takenAt, place } = news.origin;
    const { observedAt, reading, lat, lng, accuracyM, pinUncertaintyM, placeFromPhoto } =
      autosave.latest();
    const replaced = { observedAt, reading, lat, lng, accuracyM, pinUncertaintyM, placeFromPhoto };
    if (place) gps.reuse({ ...place, pinUncertaintyM: null, placeFromPhoto: true });
    void autosave.change({
      ...(takenAt && { observedAt: takenAt, reading: null }),
      photoNews: { ...news, replaced },
    });
  }

  /** Puts back whatever is still the photo's. */
  function putBack() {
    const { photoNews, reading, placeFromPhoto } = autosave.latest();
    if (!photoNews?.replaced) return;
    const { observedAt, reading: readingBefore, ...place } = photoNews.replaced;
    const point = pointOf(place);
    const hasItsPlace = photoNews.origin.place && placeFromPhoto;
    void autosave.change({
      ...(reading === null && { observedAt, reading: readingBefore }),
      ...(hasItsPlace && place),
      photoNews: { ...photoNews, replaced: null },
    });
    if (hasItsPlace && point) gps.reuse({ ...place, ...point });
    if (hasItsPlace && !point) gps.follow();
  }

  function onLibraryPhoto(url: string, tags: ExifTags) {
    const origin = photoOriginOf(tags, settings.timeZone);
    const problem = originProblem(origin, settings, new Date());
    const earlier = autosave.latest().photoNews;
    if (earlier && !earlier.problem) {
      // The first photo stands, unless this one has the place that it lacked.
      if (problem || earlier.origin.place || !origin.place) return;
      putBack();
    }
    const values = autosave.latest();
    const news = { url, origin, problem, replaced: null, answer: null };
    if (problem) {
      const isPlaceChosen = isStored || (values.reading !== null && isPinned(values));
      if (!isPlaceChosen) void autosave.change({ photoNews: news });
      return;
    }
    const wouldOverrule =
      isStored || (origin.takenAt && values.reading !== null) || (origin.place && isPinned(values));
    if (wouldOverrule) void autosave.change({ photoNews: news });
    else adopt(news);
  }

  function onRemoved() {
    const { photoNews, photoUrls } = autosave.latest();
    if (!photoNews || photoUrls.includes(photoNews.url)) return;
    putBack();
    void autosave.change({ photoNews: null });
  }

  return {
    onLibraryPhoto,
    onRemoved,
    adopt,
    putBack,
    answer: (news: PhotoNews, answer: PhotoNews['answer']) =>
      autosave.change({ photoNews: { ...news, answer } }),
  };
}
