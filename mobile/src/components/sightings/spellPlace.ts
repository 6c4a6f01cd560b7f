import type { Sighting } from '@field-guide/core';
import { t } from 'i18next';

/** The area that a place is in, and how it was found. */
export function spellPlace(
  { accuracyM, pinUncertaintyM }: Pick<Sighting, 'accuracyM' | 'pinUncertaintyM'>,
  area?: { name: string } | null,
): string {
  const pinned = pinUncertaintyM
    ? t('sightings.place.pinnedWithin', { metres: Math.round(pinUncertaintyM) })
    : t('sightings.place.pinned');
  const source =
    accuracyM === null ? pinned : t('sightings.place.gps', { metres: Math.round(accuracyM) });
  return `${area?.name ?? t('sightings.place.noArea')} · ${source}`;
}
