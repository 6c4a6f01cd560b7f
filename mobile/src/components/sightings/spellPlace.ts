import type { Sighting } from '@field-guide/core';
import { t } from 'i18next';

type Placed = Pick<Sighting, 'accuracyM' | 'pinUncertaintyM' | 'placeFromPhoto'>;

function spellSource({ accuracyM, pinUncertaintyM, placeFromPhoto }: Placed): string {
  if (accuracyM !== null) {
    const metres = Math.round(accuracyM);
    return t(placeFromPhoto ? 'report.place.photoWithin' : 'sightings.place.gps', { metres });
  }
  if (placeFromPhoto) return t('report.place.photo');
  return pinUncertaintyM
    ? t('sightings.place.pinnedWithin', { metres: Math.round(pinUncertaintyM) })
    : t('sightings.place.pinned');
}

/** The area that a place is in, and how it was found. */
export const spellPlace = (place: Placed, area?: { name: string } | null) =>
  `${area?.name ?? t('sightings.place.noArea')} · ${spellSource(place)}`;
