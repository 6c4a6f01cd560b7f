import type { GuideMedia } from '@field-guide/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';

import { GuideImage } from './GuideImage';

/** The guide's convention: a print's length takes this share of its picture's height. */
const PRINT_SHARE = 0.8;
const MM_AN_INCH = 25.4;

export const isTrail = ({ kind, trackPart }: GuideMedia) =>
  kind === 'track' && trackPart === 'trail';
export const isPrint = (media: GuideMedia) => media.kind === 'track' && !isTrail(media);

export const spellTrackPart = ({ trackPart }: GuideMedia) =>
  trackPart ? t(`speciesPage.trackParts.${trackPart}`) : '';

export const spellTrackSize = (mm: number) =>
  t('species.tracks.size', { mm, inches: (mm / MM_AN_INCH).toFixed(1) });

export function TrackBar({ side }: { side: number }) {
  return (
    <View
      testID="track-bar"
      className="w-2 border-2 border-l-0 border-body"
      style={{ height: side * PRINT_SHARE }}
    />
  );
}

/**
 * A track beside a bar as long as the print. The picture is always `side` high, which keeps the bar
 * true: a wide one gets a wider frame, and loses its margins where there is no room for that.
 */
export function TrackPicture({
  track,
  side,
  label,
}: {
  track: GuideMedia;
  side: number;
  label?: string;
}) {
  const [aspect, setAspect] = useState(1);
  const isWide = aspect > 1;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View
        className="shrink overflow-hidden rounded-lg bg-paper"
        style={{ width: isWide ? side * aspect : side, height: side }}
      >
        <GuideImage
          file={track.file}
          thumbnail={track.thumbnail}
          label={label}
          fit={isWide ? 'cover' : 'contain'}
          onAspect={setAspect}
        />
      </View>
      {track.trackSizeMm !== null && <TrackBar side={side} />}
    </View>
  );
}
